const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const PROJECT_ROOT = path.join(__dirname, '../..');
const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'modules', 'package.json', 'plugins'];

/** Generates the native projects in a temporary copy, which is deleted when the process exits. */
function prebuildTemporaryCopy() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'awhile-prebuild-'));
  process.on('exit', () => fs.rmSync(directory, { recursive: true }));
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
  return {
    hasFile: (filePath) => fs.existsSync(path.join(directory, filePath)),
    readFile: (filePath) => fs.readFileSync(path.join(directory, filePath), 'utf8'),
  };
}

function runAutolinking(command, platform) {
  const commandArguments = [
    require.resolve('expo/bin/autolinking'),
    command,
    '--platform',
    platform,
    '--json',
  ];
  return JSON.parse(execFileSync(process.execPath, commandArguments, { cwd: PROJECT_ROOT }));
}

/** Returns the names of the Expo modules and React Native libraries linked on `platform`. */
function getLinkedPackageNames(platform) {
  return [
    ...runAutolinking('resolve', platform).modules.map((module) => module.packageName),
    ...Object.keys(runAutolinking('react-native-config', platform).dependencies),
  ];
}

/** Returns the manifest of each of `packageNames` that has one, which Gradle merges into the app's. */
function readLibraryManifests(packageNames) {
  return packageNames
    .flatMap((name) =>
      ['node_modules', 'modules'].map((parent) => path.join(PROJECT_ROOT, parent, name)),
    )
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((filePath) => fs.existsSync(filePath))
    .map((filePath) => fs.readFileSync(filePath, 'utf8'));
}

module.exports = { getLinkedPackageNames, prebuildTemporaryCopy, readLibraryManifests };
