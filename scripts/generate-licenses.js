// Writes assets/licenses.json: the fonts, the production dependencies and every other package
// that has code in the iOS or Android bundle, grouped by license.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { dependencies } = require('../package.json');

const PROJECT_ROOT = path.join(__dirname, '..');
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/;
const COPYRIGHT_PATTERN = /^Copyright .*/gm;

/** The icon fonts ship in @expo/vector-icons without their license files. */
const FONTS = [
  {
    name: 'IBM Plex Mono',
    license: 'OFL-1.1',
    copyright: 'Copyright © 2017 IBM Corp. with Reserved Font Name "Plex"',
  },
  { name: 'Material Design Icons', license: 'Apache-2.0', copyright: 'By the Pictogrammers' },
  { name: 'Feather icons', license: 'MIT', copyright: 'Copyright (c) Cole Bemis' },
];

/** By SPDX id: a file in node_modules that has the license's text, and the text's first words. */
const LICENSE_TEXT_SOURCES = {
  'OFL-1.1': ['@expo-google-fonts/ibm-plex-mono/LICENSE_FONT', 'PREAMBLE'],
  'Apache-2.0': ['typescript/LICENSE.txt', 'Apache License'],
  'BSD-3-Clause': ['hoist-non-react-statics/LICENSE.md', 'Redistribution and use'],
  '0BSD': ['tslib/LICENSE.txt', 'Permission to use'],
  ISC: ['@ungap/structured-clone/LICENSE', 'Permission to use'],
  MIT: ['react/LICENSE', 'Permission is hereby granted'],
};

function readText(...segments) {
  return fs.readFileSync(path.resolve(PROJECT_ROOT, ...segments), 'utf8');
}

function getBundledPackageDirectories() {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'licenses-'));
  const options = '--platform ios --platform android --no-bytecode --no-minify --source-maps';
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...options.split(' '),
      '--output-dir',
      outputDirectory,
    ],
    { cwd: PROJECT_ROOT, stdio: 'inherit' },
  );
  const sources = fs
    .readdirSync(outputDirectory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readText(outputDirectory, fileName)).sources);
  fs.rmSync(outputDirectory, { recursive: true });
  return sources.flatMap((source) => source.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? []);
}

function readPackage(directory) {
  const { name, license } = JSON.parse(readText(directory, 'package.json'));
  const fileName = fs
    .readdirSync(path.join(PROJECT_ROOT, directory))
    .find((candidate) => /^license(\.\w+)?$/i.test(candidate));
  const copyrightLines = fileName && readText(directory, fileName).match(COPYRIGHT_PATTERN);
  // A font package's license is "MIT AND OFL-1.1": its code's, then that of its entry in FONTS.
  return { name, license: license.split(' AND ')[0], copyright: copyrightLines?.join('\n') };
}

function readLicenseText(license) {
  const [file, firstWords] = LICENSE_TEXT_SOURCES[license];
  const text = readText('node_modules', file);
  return text
    .slice(text.indexOf(firstWords))
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n')
    .trim();
}

const directories = new Set([
  ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
  ...getBundledPackageDirectories(),
]);
const packagesByName = new Map([...directories].map(readPackage).map((item) => [item.name, item]));
const packages = [...packagesByName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));

for (const { name, license } of packages) {
  if (!(license in LICENSE_TEXT_SOURCES))
    throw new Error(`LICENSE_TEXT_SOURCES has no entry for ${license}, the license of ${name}`);
}

const licenses = Object.keys(LICENSE_TEXT_SOURCES)
  .map((id) => ({
    id,
    text: readLicenseText(id),
    packages: [...FONTS, ...packages]
      .filter(({ license }) => license === id)
      .map(({ name, copyright }) => ({ name, copyright })),
  }))
  .filter((license) => license.packages.length > 0);

fs.writeFileSync(
  path.join(PROJECT_ROOT, 'assets/licenses.json'),
  `${JSON.stringify(licenses, null, 2)}\n`,
);
