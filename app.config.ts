import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Awhile',
  slug: 'awhile',
  scheme: 'awhile',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  ios: { bundleIdentifier: 'app.awhile', infoPlist: { RCTAsyncStorageExcludeFromBackup: false } },
  android: { package: 'app.awhile' },
};

export default config;
