const assert = require('node:assert/strict');
const { test } = require('node:test');

const {
  getLinkedPackageNames,
  prebuildTemporaryCopy,
  readLibraryManifests,
} = require('./native-config/prebuild');

const ANDROID_MAIN = 'android/app/src/main';
/** docs/releasing.md says what each is for. */
const ALLOWED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

const { hasFile, readFile } = prebuildTemporaryCopy();
const infoPlist = readFile('ios/Awhile/Info.plist');
const manifest = readFile(`${ANDROID_MAIN}/AndroidManifest.xml`);
const androidPackageNames = getLinkedPackageNames('android');

function findAllMatches(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

function assertContains(filePath, ...expectedTexts) {
  const content = readFile(filePath);
  for (const text of expectedTexts) assert.ok(content.includes(text), `${filePath} lacks ${text}`);
}

function assertResourcesExist(...resourcePaths) {
  for (const resourcePath of resourcePaths) {
    assert.ok(hasFile(`${ANDROID_MAIN}/${resourcePath}`), `${resourcePath} does not exist`);
  }
}

test('iOS: the app embeds the widget extension', () => {
  assertContains(
    'ios/Awhile.xcodeproj/project.pbxproj',
    'ExpoWidgetsTarget.appex',
    'app.awhile.widgets',
  );
  assertContains('ios/ExpoWidgetsTarget/Info.plist', 'com.apple.widgetkit-extension');
});

test('iOS: the extension has every widget family and four slots', () => {
  assertContains(
    'ios/ExpoWidgetsTarget/TrackerWidget.swift',
    '[.systemSmall, .accessoryCircular, .accessoryRectangular, .accessoryInline]',
    'case slot1',
    'case slot4',
  );
  assertContains('ios/ExpoWidgetsTarget/TrackerListWidget.swift', '[.systemMedium]');
});

for (const target of ['Awhile', 'ExpoWidgetsTarget']) {
  test(`iOS: the app group is the only entitlement of ${target}`, () => {
    const entitlements = readFile(`ios/${target}/${target}.entitlements`);
    assert.deepEqual(findAllMatches(entitlements, /<(?:key|string)>(.+?)</g), [
      'com.apple.security.application-groups',
      'group.app.awhile',
    ]);
  });
}

test('iOS: there is no background mode, Live Activity or permission prompt', () => {
  assert.doesNotMatch(infoPlist, /UIBackgroundModes|NSSupportsLiveActivities/);
  // A build phase of expo-dev-client removes this description from release builds.
  assert.deepEqual(findAllMatches(infoPlist, /<key>(\w+UsageDescription)</g), [
    'NSLocalNetworkUsageDescription',
  ]);
});

test('iOS: backups include the stored data', () => {
  assert.match(infoPlist, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
});

test('iOS: the icon and the splash have their appearance variants', () => {
  const assetCatalog = 'ios/Awhile/Images.xcassets';
  assertContains(`${assetCatalog}/AppIcon.appiconset/Contents.json`, '"dark"', '"tinted"');
  assertContains(`${assetCatalog}/SplashScreenLogo.imageset/Contents.json`, '"dark"');
  assertContains(`${assetCatalog}/SplashScreenBackground.colorset/Contents.json`, '"dark"');
});

test('iOS: expo-widgets and @expo/ui are linked', () => {
  const packageNames = getLinkedPackageNames('ios');
  assert.ok(packageNames.includes('expo-widgets') && packageNames.includes('@expo/ui'));
});

test('Android: the only widget library linked is react-native-android-widget', () => {
  const widgetPackageNames = androidPackageNames.filter((name) => /widget|@expo\/ui/.test(name));
  assert.deepEqual(widgetPackageNames, ['react-native-android-widget']);
});

for (const widgetName of ['TrackerWidget', 'TrackerListWidget']) {
  test(`Android: ${widgetName} has a receiver that updates every 30 minutes`, () => {
    const resourceName = widgetName.toLowerCase();
    assert.ok(manifest.includes(`<receiver android:name=".widget.${widgetName}"`));
    assertContains(
      `${ANDROID_MAIN}/res/xml/widgetprovider_${resourceName}.xml`,
      'updatePeriodMillis="1800000"',
    );
    assertResourcesExist(
      `java/app/awhile/widget/${widgetName}.java`,
      `res/drawable/${resourceName}_preview.png`,
    );
  });
}

test('Android: the small widget has a configuration activity', () => {
  assert.match(manifest, /<activity android:name=".WidgetConfigurationActivity"/);
  assertContains(
    `${ANDROID_MAIN}/res/xml/widgetprovider_trackerwidget.xml`,
    'app.awhile.WidgetConfigurationActivity',
  );
});

test('Android: the widgets have their icon font', () => {
  assertResourcesExist('assets/fonts/MaterialIconSubset.ttf');
});

test('Android: every permission of the app and its npm libraries is allowed or blocked', () => {
  const manifests = [manifest, ...readLibraryManifests(androidPackageNames)].join('\n');
  const declaredPermissions = findAllMatches(
    manifests,
    /<uses-permission[^>]*?android:name="(.+?)"/g,
  );
  const blockedPermissions = findAllMatches(manifest, /android:name="(.+?)" tools:node="remove"/g);
  const knownPermissions = [...ALLOWED_PERMISSIONS, ...blockedPermissions];
  assert.deepEqual(
    declaredPermissions.filter((name) => !knownPermissions.includes(name)),
    [],
  );
});

test('Android: storage holds 256 MB and is backed up', () => {
  assert.match(readFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=256$/m);
  assert.match(manifest, /android:allowBackup="true"/);
});

test('Android: the adaptive, monochrome and notification icons and both splashes exist', () => {
  assertContains(
    `${ANDROID_MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`,
    '@mipmap/ic_launcher_background',
    '@mipmap/ic_launcher_foreground',
    '@mipmap/ic_launcher_monochrome',
  );
  assertResourcesExist(
    'res/drawable-xxhdpi/notification_icon.png',
    'res/drawable-xxhdpi/splashscreen_logo.png',
    'res/drawable-night-xxhdpi/splashscreen_logo.png',
  );
});

test('Android: date and time dialogs follow dark mode', () => {
  const styles = readFile(`${ANDROID_MAIN}/res/values/styles.xml`);
  assert.match(styles, /name="AppTheme" parent="Theme.AppCompat.DayNight/);
  assert.match(styles, /@color\/colorAccent/);
  assert.doesNotMatch(styles, /\.Light\./);
  assertContains(`${ANDROID_MAIN}/res/values-night/colors.xml`, 'colorAccent');
});

test('both platforms open awhile:// links', () => {
  assert.match(infoPlist, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>awhile</);
  assert.match(manifest, /android:scheme="awhile"/);
});

test("both platforms follow the phone's locale", () => {
  assert.match(infoPlist, /CFBundleAllowMixedLocalizations<\/key>\s*<true\/>/);
  assert.match(manifest, /android:configChanges="[^"]*\|locale/);
  assert.doesNotMatch(manifest, /android:localeConfig/);
});
