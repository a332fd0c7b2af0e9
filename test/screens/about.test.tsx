import { screen } from '@testing-library/react-native';

import { openSettings, pressButton } from '../support/launch-app';

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: { version: '2.3.4' } },
}));

async function openAbout() {
  await openSettings();
  await pressButton('About');
}

test("shows the app config's version", async () => {
  await openAbout();

  expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
});

test.each([
  ['Privacy', /no account, no server/],
  ['Terms', /renew automatically/],
  ['Licenses', 'IBM Plex Mono'],
])('opens %s', async (title, expectedText) => {
  await openAbout();

  await pressButton(title);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a license expands to its text', async () => {
  await openAbout();
  await pressButton('Licenses');

  await pressButton('MIT license text');

  expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
});
