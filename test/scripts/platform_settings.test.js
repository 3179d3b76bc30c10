import {readFileSync} from 'node:fs';
import path from 'node:path';
import {findSettingErrors} from '../../scripts/native_checks/platform_settings';

const PODFILE = 'ios/Podfile';
const XCODE_PROJECT = 'ios/NotebookPages.xcodeproj/project.pbxproj';
const INFO_PLIST = 'ios/NotebookPages/Info.plist';
const PRIVACY_MANIFEST = 'ios/NotebookPages/PrivacyInfo.xcprivacy';
const APP_ICON =
  'ios/NotebookPages/Images.xcassets/AppIcon.appiconset/icon_light.png';
const GRADLE_PROPERTIES = 'android/gradle.properties';
const GRADLE_SCRIPT = 'android/app/build.gradle';
const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const SHARE_PATHS = 'android/app/src/main/res/xml/share_download_paths.xml';
const NOTIFICATION_ICON =
  'android/app/src/main/res/drawable-xxxhdpi/ic_notification.png';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGBA = 6;

function readProjectFile(filePath) {
  return readFileSync(path.join(__dirname, '../..', filePath));
}

function findErrorsWithFile(replacedPath, readReplacement) {
  return findSettingErrors(filePath =>
    filePath === replacedPath ? readReplacement() : readProjectFile(filePath),
  );
}

function findErrorsAfterEdit(filePath, pattern, replacement) {
  const text = readProjectFile(filePath)
    .toString()
    .replace(pattern, replacement);
  return findErrorsWithFile(filePath, () => Buffer.from(text));
}

test('the committed projects have every setting', () => {
  expect(findSettingErrors(readProjectFile)).toEqual([]);
});

test.each([
  [PODFILE, 'SQLITE_ENABLE_FTS5=1', 'enable FTS5 in post_install'],
  [
    PODFILE,
    'platform :ios, deployment_target',
    'set the deployment target to 15.5',
  ],
  [PODFILE, "'Microphone'", 'pass Microphone to setup_permissions'],
  [
    XCODE_PROJECT,
    /IPHONEOS_DEPLOYMENT_TARGET.*/g,
    'set IPHONEOS_DEPLOYMENT_TARGET to 15.5',
  ],
  [
    INFO_PLIST,
    /<key>NSCameraUsage.*\s+.*/,
    'have a text for NSCameraUsageDescription',
  ],
  [
    INFO_PLIST,
    /Notebook Pages uses the microphone[^<]*/,
    'have a text for NSMicrophoneUsageDescription',
  ],
  [
    INFO_PLIST,
    /<key>CFBundleAllowMixed.*\s+.*/,
    'set CFBundleAllowMixedLocalizations',
  ],
  [INFO_PLIST, /.*LandscapeLeft.*/, 'support both landscape orientations'],
  [
    PRIVACY_MANIFEST,
    '<string>E174.1</string>',
    'declare the DiskSpace reason E174.1',
  ],
  [
    'src/native/file_system.js',
    'NSURLIsExcludedFromBackupKey: true',
    'exclude its directories from iCloud backups',
  ],
  [
    GRADLE_PROPERTIES,
    '-DSQLITE_ENABLE_FTS5=1',
    'enable FTS5 in nitroSqliteFlags',
  ],
  [
    GRADLE_SCRIPT,
    'versionName = appVersion',
    'take versionName from package.json',
  ],
  [MAIN_MANIFEST, 'android:allowBackup="false"', 'set allowBackup to false'],
  [MAIN_MANIFEST, /.*SCHEDULE_EXACT_ALARM.*/, 'declare SCHEDULE_EXACT_ALARM'],
  [
    MAIN_MANIFEST,
    /.*WRITE_EXTERNAL_STORAGE.*/,
    'remove WRITE_EXTERNAL_STORAGE',
  ],
  [MAIN_MANIFEST, /.*MetricsOptOut.*/, 'opt the WebView out of metrics'],
  [
    MAIN_MANIFEST,
    /.*EnableSafeBrowsing.*/,
    'opt the WebView out of Safe Browsing',
  ],
  [RELEASE_MANIFEST, 'tools:node="remove"', 'remove INTERNET'],
  [
    SHARE_PATHS,
    'backups/',
    'list exactly the cache and NotebookPages/backups/',
  ],
])('%s without %s is reported', (filePath, pattern, requirement) => {
  expect(findErrorsAfterEdit(filePath, pattern, '')).toEqual([
    `${filePath} must ${requirement}`,
  ]);
});

test.each([
  [PODFILE, 'enable_fts5(installer', '# $&', 'enable FTS5 in post_install'],
  [RELEASE_MANIFEST, /<uses-permission.*/, '<!-- $& -->', 'remove INTERNET'],
])(
  'a commented-out setting in %s is reported',
  (filePath, pattern, comment, requirement) => {
    expect(findErrorsAfterEdit(filePath, pattern, comment)).toEqual([
      `${filePath} must ${requirement}`,
    ]);
  },
);

test('a version that differs from package.json is reported', () => {
  const errors = findErrorsAfterEdit(
    'package.json',
    /"version": ".*"/,
    '"version": "99.0.0"',
  );

  expect(errors).toEqual([
    `${XCODE_PROJECT} must set MARKETING_VERSION to the version in package.json`,
  ]);
});

test('an additional Android permission is reported', () => {
  const errors = findErrorsAfterEdit(
    MAIN_MANIFEST,
    '</manifest>',
    '<uses-permission android:name="android.permission.CAMERA" />$&',
  );

  expect(errors).toEqual([
    `${MAIN_MANIFEST} must declare no permission except RECORD_AUDIO, POST_NOTIFICATIONS, SCHEDULE_EXACT_ALARM`,
  ]);
});

test('a fallback to the debug signing key is reported', () => {
  const errors = findErrorsAfterEdit(
    GRADLE_SCRIPT,
    'findByName("release")',
    '$& ?: signingConfigs.debug',
  );

  expect(errors).toEqual([
    `${GRADLE_SCRIPT} must not refer to the debug signing key`,
  ]);
});

test('an iOS icon with an alpha channel is reported', () => {
  const icon = readProjectFile(APP_ICON);
  icon[PNG_COLOR_TYPE_OFFSET] = PNG_COLOR_TYPE_RGBA;

  expect(findErrorsWithFile(APP_ICON, () => icon)).toEqual([
    `${APP_ICON} must have no alpha channel`,
  ]);
});

test('a missing file is reported', () => {
  const errors = findErrorsWithFile(NOTIFICATION_ICON, () => {
    throw new Error('ENOENT');
  });

  expect(errors).toEqual([`${NOTIFICATION_ICON} cannot be read: ENOENT`]);
});

test('malformed XML is reported', () => {
  expect(findErrorsAfterEdit(MAIN_MANIFEST, '</activity>', '')).toEqual([
    expect.stringContaining(`${MAIN_MANIFEST} cannot be read`),
  ]);
});
