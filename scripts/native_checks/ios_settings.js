const {displayName} = require('../../app.json');
const {parsePlist, parsePngHeader, parseSource} = require('./file_parsers');

const PERMISSION_HANDLERS = ['Camera', 'Microphone', 'Notifications'];

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const REQUIRED_API_REASONS = [
  ['FileTimestamp', 'C617.1'],
  ['FileTimestamp', '3B52.1'],
  ['UserDefaults', 'CA92.1'],
  ['SystemBootTime', '35F9.1'],
  ['DiskSpace', 'E174.1'],
  ['DiskSpace', '85F4.1'],
];

/** True when `name` is set, and has `expectedValue` in every configuration that sets it. */
function hasBuildSetting(project, name, expectedValue) {
  const matches = [
    ...project.matchAll(new RegExp(`\\b${name} = "?(.*?)"?;`, 'g')),
  ];
  return (
    matches.length > 0 && matches.every(([, value]) => value === expectedValue)
  );
}

function hasApiReason(privacyManifest, category, reason) {
  return privacyManifest.NSPrivacyAccessedAPITypes?.some(
    entry =>
      entry.NSPrivacyAccessedAPIType ===
        `NSPrivacyAccessedAPICategory${category}` &&
      entry.NSPrivacyAccessedAPITypeReasons.includes(reason),
  );
}

const IOS_FILES = [
  {
    filePath: 'ios/Podfile',
    parseFile: parseSource,
    requirements: {
      'set the deployment target to 15.5': podfile =>
        podfile.includes("deployment_target = '15.5'") &&
        podfile.includes('platform :ios, deployment_target'),
      'enable FTS5 in post_install': podfile =>
        podfile.includes('SQLITE_ENABLE_FTS5=1') &&
        podfile.includes('enable_fts5(installer.pods_project)'),
      'require the setup script of react-native-permissions': podfile =>
        podfile.includes('react-native-permissions/scripts/setup'),
      ...Object.fromEntries(
        PERMISSION_HANDLERS.map(handler => [
          `pass ${handler} to setup_permissions`,
          podfile =>
            new RegExp(`setup_permissions\\([^)]*'${handler}'`).test(podfile),
        ]),
      ),
    },
  },
  {
    filePath: 'ios/NotebookPages.xcodeproj/project.pbxproj',
    parseFile: parseSource,
    requirements: {
      'set MARKETING_VERSION to the version in package.json': (
        project,
        {version},
      ) => hasBuildSetting(project, 'MARKETING_VERSION', version),
      'set PRODUCT_BUNDLE_IDENTIFIER to com.notebookpages': project =>
        hasBuildSetting(
          project,
          'PRODUCT_BUNDLE_IDENTIFIER',
          'com.notebookpages',
        ),
      'set IPHONEOS_DEPLOYMENT_TARGET to 15.5': project =>
        hasBuildSetting(project, 'IPHONEOS_DEPLOYMENT_TARGET', '15.5'),
    },
  },
  {
    filePath: 'ios/NotebookPages/Info.plist',
    parseFile: parsePlist,
    requirements: {
      [`set CFBundleDisplayName to ${displayName}`]: info =>
        info.CFBundleDisplayName === displayName,
      'take CFBundleShortVersionString from MARKETING_VERSION': info =>
        info.CFBundleShortVersionString === '$(MARKETING_VERSION)',
      'set CFBundleAllowMixedLocalizations': info =>
        info.CFBundleAllowMixedLocalizations === true,
      'declare UIApplicationSceneManifest': info =>
        'UIApplicationSceneManifest' in info,
      'support both landscape orientations': info =>
        ['Left', 'Right'].every(side =>
          info.UISupportedInterfaceOrientations?.includes(
            `UIInterfaceOrientationLandscape${side}`,
          ),
        ),
      'omit NSLocationWhenInUseUsageDescription': info =>
        !('NSLocationWhenInUseUsageDescription' in info),
      ...Object.fromEntries(
        USAGE_DESCRIPTION_KEYS.map(key => [
          `have a text for ${key}`,
          info => Boolean(info[key]),
        ]),
      ),
    },
  },
  {
    filePath: 'ios/NotebookPages/PrivacyInfo.xcprivacy',
    parseFile: parsePlist,
    requirements: {
      'set NSPrivacyTracking to false': manifest =>
        manifest.NSPrivacyTracking === false,
      'have an empty NSPrivacyCollectedDataTypes': manifest =>
        manifest.NSPrivacyCollectedDataTypes?.length === 0,
      ...Object.fromEntries(
        REQUIRED_API_REASONS.map(([category, reason]) => [
          `declare the ${category} reason ${reason}`,
          manifest => hasApiReason(manifest, category, reason),
        ]),
      ),
    },
  },
  {
    filePath: 'src/native/file_system.js',
    parseFile: parseSource,
    requirements: {
      'exclude its directories from iCloud backups': source =>
        source.includes('NSURLIsExcludedFromBackupKey: true'),
    },
  },
  ...['light', 'dark', 'tinted'].map(appearance => ({
    filePath: `ios/NotebookPages/Images.xcassets/AppIcon.appiconset/icon_${appearance}.png`,
    parseFile: parsePngHeader,
    requirements: {
      'be 1024 pixels wide': ({width}) => width === 1024,
      'have no alpha channel': ({isOpaque}) => isOpaque,
    },
  })),
];

module.exports = {IOS_FILES};
