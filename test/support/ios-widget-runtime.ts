import path from 'node:path';
import vm from 'node:vm';

const BUNDLE_DIRECTORY = path.join(
  path.dirname(require.resolve('expo-widgets/package.json')),
  'bundle',
);

/** The substitutions of expo-widgets' own Metro configuration for the widget extension. */
const STUB_FILES = {
  expo: 'expo-stub',
  react: 'react-stub',
  'react/jsx-runtime': 'jsx-runtime-stub',
  'react/jsx-dev-runtime': 'jsx-runtime-stub',
  'react-native': 'react-native-stub',
};

/**
 * Loads the JavaScript runtime of the widget extension. Returns a function that evaluates a stored
 * `layout` string with only that runtime's globals in scope, and returns the native view tree.
 */
export function loadIosWidgetRuntime() {
  const previousGlobals = { ...globalThis };
  jest.isolateModules(() => {
    for (const [moduleName, stubFile] of Object.entries(STUB_FILES)) {
      jest.doMock(moduleName, () => jest.requireActual(path.join(BUNDLE_DIRECTORY, stubFile)));
    }
    jest.doMock('react-native-worklets', () => ({}));
    jest.doMock('react-native-reanimated', () => ({}));
    jest.requireActual(BUNDLE_DIRECTORY);
  });
  const runtimeGlobals = Object.fromEntries(
    Object.entries(globalThis).filter(([name, value]) => previousGlobals[name] !== value),
  );

  return (layout, props, environment) => {
    globalThis.__expoWidgetLayout = vm.runInNewContext(`(${layout})`, { ...runtimeGlobals });
    return globalThis.__expoWidgetRender(props, environment);
  };
}
