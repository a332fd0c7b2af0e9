const path = require('node:path');

/** Packages that ship untranspiled source or only ES modules. */
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  '@gorhom',
  '@shopify/flash-list',
  'reanimated-color-picker',
  'standard-navigation',
];

function createBabelTransform(platform, supportsReactCompiler) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler };
  return ['babel-jest', { presets: ['babel-preset-expo'], caller }];
}

function createProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const assetTransforms = Object.entries(preset.transform).filter(([pattern]) =>
    pattern.includes('png'),
  );
  const { watchPlugins, ...projectPreset } = preset;
  return {
    ...projectPreset,
    displayName: platform,
    testEnvironment: '<rootDir>/test/support/environment.js',
    testMatch,
    transform: {
      [`^${path.join(__dirname, 'src')}/(?!.*__tests__).+\\.tsx?$`]: createBabelTransform(
        platform,
        true,
      ),
      '\\.[jt]sx?$': createBabelTransform(platform, false),
      ...Object.fromEntries(assetTransforms),
    },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
    modulePathIgnorePatterns: ['<rootDir>/dev/package.json', '<rootDir>/(dev/)?dist'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

const PLATFORM_TESTS = ['<rootDir>/{test,modules,src/services,src/widgets}/**/*.test.{ts,tsx}'];
/** `lib/` and `store/` import nothing platform-specific, so one preset covers them. */
const LOGIC_TESTS = ['<rootDir>/{dev,src/constants,src/lib,src/store}/**/*.test.ts'];

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('ios', [...PLATFORM_TESTS, ...LOGIC_TESTS]),
    createProject('android', PLATFORM_TESTS),
  ],
};
