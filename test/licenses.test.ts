import licenses from '../assets/licenses.json';
import lockfile from '../package-lock.json';
import { dependencies } from '../package.json';

// `npm run licenses` updates the asset.

const FONT_NAMES = ['IBM Plex Mono', 'Material Design Icons', 'Feather icons'];

const listedPackages = licenses.flatMap(({ id, packages }) =>
  packages.map(({ name }) => ({ name, licenseId: id })),
);

test('every production dependency and font is listed', () => {
  const listedNames = listedPackages.map(({ name }) => name);
  const expectedNames = [...Object.keys(dependencies), ...FONT_NAMES];

  expect(expectedNames.filter((name) => !listedNames.includes(name))).toEqual([]);
});

test('every listed package is installed for production under its listed license', () => {
  const isInstalled = ({ name, licenseId }) =>
    Object.entries(lockfile.packages).some(
      ([directory, { dev, license }]) =>
        directory.endsWith(`node_modules/${name}`) &&
        !dev &&
        license.split(' AND ').includes(licenseId),
    );

  const unknownPackages = listedPackages.filter(
    (listed) => !FONT_NAMES.includes(listed.name) && !isInstalled(listed),
  );

  expect(unknownPackages).toEqual([]);
});

test.each(licenses)('the text of $id includes its disclaimer', ({ text }) => {
  expect(text).toMatch(/AS IS/);
});
