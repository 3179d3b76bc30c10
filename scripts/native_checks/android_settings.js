const {displayName} = require('../../app.json');
const {parsePngHeader, parseSource, parseXml} = require('./file_parsers');

const DECLARED_PERMISSIONS = [
  'RECORD_AUDIO',
  'POST_NOTIFICATIONS',
  'SCHEDULE_EXACT_ALARM',
];

const REMOVED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
];

function listElements(xml, tagName) {
  return Array.from(xml.getElementsByTagName(tagName));
}

function hasElement(xml, tagName, attributes) {
  return listElements(xml, tagName).some(element =>
    Object.entries(attributes).every(
      ([name, value]) => element.getAttribute(name) === value,
    ),
  );
}

function listDeclaredPermissions(manifest) {
  return listElements(manifest, 'uses-permission')
    .filter(element => element.getAttribute('tools:node') !== 'remove')
    .map(element =>
      element.getAttribute('android:name').replace('android.permission.', ''),
    );
}

function isPermissionRemoved(manifest, permission) {
  return hasElement(manifest, 'uses-permission', {
    'android:name': `android.permission.${permission}`,
    'tools:node': 'remove',
  });
}

function hasWebViewSetting(manifest, name, value) {
  return hasElement(manifest, 'meta-data', {
    'android:name': `android.webkit.WebView.${name}`,
    'android:value': value,
  });
}

const ANDROID_FILES = [
  {
    filePath: 'android/gradle.properties',
    parseFile: parseSource,
    requirements: {
      'enable FTS5 in nitroSqliteFlags': properties =>
        /^nitroSqliteFlags=.*-DSQLITE_ENABLE_FTS5=1/m.test(properties),
      'set edgeToEdgeEnabled to true': properties =>
        properties.includes('edgeToEdgeEnabled=true'),
      'set react.includeJitpackRepository to true': properties =>
        properties.includes('react.includeJitpackRepository=true'),
    },
  },
  {
    filePath: 'android/app/build.gradle',
    parseFile: parseSource,
    requirements: {
      'set applicationId to com.notebookpages': script =>
        script.includes('applicationId = "com.notebookpages"'),
      'take versionName from package.json': script =>
        /appVersion = .*package\.json/.test(script) &&
        script.includes('versionName = appVersion'),
      'not refer to the debug signing key': script =>
        !/signingConfigs\..*debug/.test(script),
    },
  },
  {
    filePath: 'android/app/src/main/AndroidManifest.xml',
    parseFile: parseXml,
    requirements: {
      'set allowBackup to false': manifest =>
        hasElement(manifest, 'application', {'android:allowBackup': 'false'}),
      'opt the WebView out of metrics': manifest =>
        hasWebViewSetting(manifest, 'MetricsOptOut', 'true'),
      'opt the WebView out of Safe Browsing': manifest =>
        hasWebViewSetting(manifest, 'EnableSafeBrowsing', 'false'),
      [`declare no permission except ${DECLARED_PERMISSIONS.join(', ')}`]:
        manifest =>
          listDeclaredPermissions(manifest).every(permission =>
            DECLARED_PERMISSIONS.includes(permission),
          ),
      ...Object.fromEntries(
        DECLARED_PERMISSIONS.map(permission => [
          `declare ${permission}`,
          manifest => listDeclaredPermissions(manifest).includes(permission),
        ]),
      ),
      ...Object.fromEntries(
        REMOVED_PERMISSIONS.map(permission => [
          `remove ${permission}`,
          manifest => isPermissionRemoved(manifest, permission),
        ]),
      ),
    },
  },
  {
    filePath: 'android/app/src/release/AndroidManifest.xml',
    parseFile: parseXml,
    requirements: {
      'remove INTERNET': manifest => isPermissionRemoved(manifest, 'INTERNET'),
    },
  },
  {
    filePath: 'android/app/src/main/res/xml/share_download_paths.xml',
    parseFile: parseXml,
    requirements: {
      'list exactly the cache and NotebookPages/backups/': xml =>
        listElements(xml.documentElement, '*').length === 2 &&
        hasElement(xml, 'cache-path', {path: '.'}) &&
        hasElement(xml, 'files-path', {path: 'NotebookPages/backups/'}),
    },
  },
  {
    filePath: 'android/app/src/main/res/values/strings.xml',
    parseFile: parseXml,
    requirements: {
      [`set app_name to ${displayName}`]: xml =>
        listElements(xml, 'string').some(
          element =>
            element.getAttribute('name') === 'app_name' &&
            element.textContent === displayName,
        ),
    },
  },
  {
    filePath: 'android/app/src/main/res/drawable-xxxhdpi/ic_notification.png',
    parseFile: parsePngHeader,
    requirements: {'have an alpha channel': ({isOpaque}) => !isOpaque},
  },
];

module.exports = {ANDROID_FILES};
