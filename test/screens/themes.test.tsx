import { THEMES } from '@/constants/themes';

import { openSettings, pressButton, restartApp, selectOption } from '../support/launch-app';
import { getOption } from '../support/queries';

test('a free theme changes the colors at once', async () => {
  const services = await openSettings();

  await selectOption('Slate');

  expect(services.appearance.setRootColor).toHaveBeenLastCalledWith(
    THEMES.slate.light.background[0],
  );
});

test('the theme survives a restart', async () => {
  const services = await openSettings();
  await selectOption('Slate');

  await restartApp(services);
  await pressButton('Settings');

  expect(getOption('Slate')).toBeChecked();
});

test('a locked theme stays unselected when the Paywall closes without a purchase', async () => {
  await openSettings();

  await selectOption('Fern, Premium');
  await pressButton('Close');

  expect(getOption('Ocean')).toBeChecked();
});

test('the theme that opened the Paywall is applied after a purchase', async () => {
  await openSettings();

  await selectOption('Fern, Premium');
  await pressButton('Continue');

  expect(getOption('Fern')).toBeChecked();
});

test.each(['Dusk', 'Clay'])('%s is selectable after a yearly purchase', async (label) => {
  await openSettings();
  await selectOption('Fern, Premium');
  await selectOption(/^Yearly/);
  await pressButton('Continue');

  await selectOption(label);

  expect(getOption(label)).toBeChecked();
});

describe('after a lapse', () => {
  const options = { settings: { themeId: 'dusk' } };

  test('the premium theme stays selected and the others are locked', async () => {
    await openSettings(options);

    expect(getOption('Dusk')).toBeChecked();
    expect(getOption('Fern, Premium')).not.toBeChecked();
  });

  test('cancelling the switch to a free theme keeps the premium one', async () => {
    await openSettings(options);

    await selectOption('Ocean');
    await pressButton('Cancel');

    expect(getOption('Dusk')).toBeChecked();
  });

  test('confirming the switch to a free theme locks the premium one', async () => {
    await openSettings(options);

    await selectOption('Ocean');
    await pressButton('Switch');

    expect(getOption('Ocean')).toBeChecked();
    expect(getOption('Dusk, Premium')).toBeOnTheScreen();
  });
});
