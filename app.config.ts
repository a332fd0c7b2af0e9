import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

const APP_ID = 'app.awhile';
/** Both stores require a higher number for every upload. */
const BUILD_NUMBER = 1;

/** From the default theme in src/constants/themes.ts. */
const COLORS = {
  light: { background: '#EDF3FD', accent: '#0B6BE6' },
  dark: { background: '#071226', accent: '#7DBCFF' },
};

/** Declared by Expo's template or by a library, for features that the app does not have. */
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Push messages and install attribution, through expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badge counts, through expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Each `name` is also in src/widgets/names.ts. */
const SINGLE_WIDGET = {
  name: 'TrackerWidget',
  description: 'The days since you last did one thing.',
};
const MEDIUM_WIDGET = {
  name: 'TrackerListWidget',
  description: 'The days since, for up to four trackers.',
};

const IOS_WIDGETS = {
  bundleIdentifier: `${APP_ID}.widgets`,
  groupIdentifier: `group.${APP_ID}`,
  widgets: [
    {
      ...SINGLE_WIDGET,
      displayName: 'One tracker',
      ios: {
        supportedFamilies: [
          'systemSmall',
          'accessoryCircular',
          'accessoryRectangular',
          'accessoryInline',
        ],
        configuration: {
          title: 'Tracker',
          parameters: {
            slot: {
              title: 'Slot',
              type: 'enum',
              default: 'slot1',
              values: [1, 2, 3, 4].map((number) => ({
                name: `Slot ${number}`,
                value: `slot${number}`,
              })),
            },
          },
        },
      },
    },
    {
      ...MEDIUM_WIDGET,
      displayName: 'Four trackers',
      ios: { supportedFamilies: ['systemMedium'] },
    },
  ],
};

const ANDROID_WIDGET_DEFAULTS = {
  minHeight: '110dp',
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  /** The shortest period that Android allows. It updates the counts after midnight. */
  updatePeriodMillis: 30 * 60 * 1000,
} as const;

const ANDROID_WIDGETS: WithAndroidWidgetsParams = {
  fonts: ['./assets/fonts/MaterialIconSubset.ttf'],
  widgets: [
    {
      ...ANDROID_WIDGET_DEFAULTS,
      ...SINGLE_WIDGET,
      label: 'One tracker',
      minWidth: '110dp',
      targetCellWidth: 2,
      previewImage: './assets/images/widget-small.png',
      widgetFeatures: 'reconfigurable',
    },
    {
      ...ANDROID_WIDGET_DEFAULTS,
      ...MEDIUM_WIDGET,
      label: 'Four trackers',
      minWidth: '250dp',
      targetCellWidth: 4,
      previewImage: './assets/images/widget-medium.png',
    },
  ],
};

const config: ExpoConfig = {
  name: 'Awhile',
  slug: 'awhile',
  scheme: 'awhile',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    icon: {
      light: './assets/images/icon.png',
      dark: './assets/images/icon-dark.png',
      tinted: './assets/images/icon-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // System views, such as the date picker, use the phone's language instead of the app's.
      CFBundleAllowMixedLocalizations: true,
      RCTAsyncStorageExcludeFromBackup: false,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          // The app's own defaults, and those of the app group that it shares with the widgets.
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      backgroundImage: './assets/images/adaptive-background.png',
      foregroundImage: './assets/images/adaptive-foreground.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
    },
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  plugins: [
    './plugins/without-unused-ios-capabilities',
    ['./plugins/with-android-storage-size', { sizeInMegabytes: 256 }],
    [
      './plugins/with-android-accent-color',
      { light: COLORS.light.accent, dark: COLORS.dark.accent },
    ],
    // The app's text is English, so its layout stays left to right in every locale.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-notifications',
      { icon: './assets/images/notification-icon.png', color: COLORS.light.accent },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 120,
        backgroundColor: COLORS.light.background,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: COLORS.dark.background },
      },
    ],
    ['expo-widgets', IOS_WIDGETS],
    ['react-native-android-widget', ANDROID_WIDGETS],
  ],
};

export default config;
