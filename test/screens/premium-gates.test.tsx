import { screen } from '@testing-library/react-native';

import { buildDatasetTracker } from '../support/builders';
import {
  applyChange,
  enterText,
  holdToLog,
  launchApp,
  openDetail,
  pressButton,
  pressElement,
  restartApp,
  selectOption,
} from '../support/launch-app';
import { buildActiveTrackers } from '../support/premium';
import { getButton, getCard, getCardNames, getHeading } from '../support/queries';

const ARCHIVED_TRACKER = buildDatasetTracker('Mow lawn', { archived: true });

async function reportLapse(billing) {
  await applyChange(() => billing.setEntitlementSource('none'));
}

function queryPaywall() {
  return screen.queryByRole('heading', { name: 'Room for everything' });
}

describe('unarchiving at the limit', () => {
  async function pressUnarchive() {
    await launchApp({ trackers: [...buildActiveTrackers(3), ARCHIVED_TRACKER] });
    await pressElement(screen.getByLabelText('Archived'));
    await pressButton('Unarchive Mow lawn');
  }

  test('continues after a purchase', async () => {
    await pressUnarchive();

    await pressButton('Continue');

    expect(screen.getByText('Unarchived Mow lawn')).toBeOnTheScreen();
  });

  test('leaves the tracker archived if the Paywall is closed', async () => {
    await pressUnarchive();

    await pressButton('Close');

    expect(getButton('Unarchive Mow lawn')).toBeOnTheScreen();
  });
});

describe('after a lapse while adding a fourth tracker', () => {
  async function openTemplates() {
    const { billing } = await launchApp({ trackers: buildActiveTrackers(3), isPremium: true });
    await pressButton('Add tracker');
    await selectOption('Plants');
    return billing;
  }

  async function saveDraftAfterLapse() {
    const billing = await openTemplates();
    await pressButton(/^Water ferns/);
    await enterText('Name', 'Water the big fern');
    await reportLapse(billing);
    await pressButton('Save');
  }

  test('a template opens the Paywall, then its form', async () => {
    await reportLapse(await openTemplates());

    await pressButton(/^Water ferns/);
    await pressButton('Continue');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Water ferns');
  });

  test('Save opens the Paywall, and a purchase saves the draft', async () => {
    await saveDraftAfterLapse();

    await pressButton('Continue');

    expect(getCardNames()).toContain('Water the big fern');
  });

  test('closing the Paywall keeps the draft', async () => {
    await saveDraftAfterLapse();

    await pressButton('Close');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Water the big fern');
  });
});

describe('after a lapse with 5 active trackers', () => {
  const PREMIUM_STYLE = { icon: 'robot-vacuum', color: '#123456' };

  async function launchLapsedApp() {
    const trackers = [...buildActiveTrackers(4), buildDatasetTracker('Vacuum', PREMIUM_STYLE)];
    const services = await launchApp({ trackers, settings: { themeId: 'dusk' }, isPremium: true });
    const storedValues = new Map(services.storage.values);
    await reportLapse(services.billing);
    await restartApp(services);
    return { storage: services.storage, storedValues };
  }

  test('only the cached entitlement changes in storage', async () => {
    const { storage, storedValues } = await launchLapsedApp();

    const changedKeys = [...storedValues.keys()].filter(
      (key) => storage.values.get(key) !== storedValues.get(key),
    );

    expect(changedKeys).toEqual([expect.stringContaining('entitlement')]);
  });

  test('every tracker can be logged', async () => {
    await launchLapsedApp();

    for (const id of ['tracker-1', 'tracker-2', 'tracker-3', 'tracker-4', 'vacuum'])
      await holdToLog(id);

    expect(screen.getAllByRole('button', { name: /^(Tracker \d|Vacuum), Today/ })).toHaveLength(5);
  });

  test('a tracker with a premium icon and color can be renamed, and keeps both', async () => {
    const { storage } = await launchLapsedApp();
    await openDetail('vacuum');
    await pressButton('Edit tracker');

    await enterText('Name', 'Empty the vacuum');
    await pressButton('Save');
    await pressButton('Back');

    expect(getCard('Empty the vacuum')).toBeOnTheScreen();
    expect([...storage.values.values()].map((value) => JSON.parse(value))).toContainEqual(
      expect.objectContaining({ name: 'Empty the vacuum', ...PREMIUM_STYLE }),
    );
  });

  test('Add tracker opens the Paywall, which says that the trackers stay', async () => {
    await launchLapsedApp();

    await pressButton('Add tracker');

    expect(queryPaywall()).toBeOnTheScreen();
    expect(screen.getByText(/^Your 5 trackers stay/)).toBeOnTheScreen();
  });
});

test('a family member is not limited', async () => {
  const { billing } = await launchApp({ trackers: buildActiveTrackers(3) });
  await applyChange(() => billing.setEntitlementSource('family'));

  await pressButton('Add tracker');

  expect(getHeading('Add tracker')).toBeOnTheScreen();
});
