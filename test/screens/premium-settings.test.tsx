import { act, screen } from '@testing-library/react-native';

import { buildEntitlement } from '../../dev/FakeBilling';
import { advanceTime, launchApp, pressButton, restartApp } from '../support/launch-app';
import { grantPremium } from '../support/premium';
import { prepareServices } from '../support/test-services';

const DAY_MS = 24 * 3_600_000;

async function openSettings(source) {
  const services = await prepareServices();
  if (source) await grantPremium(services, source);
  await launchApp({ services });
  await pressButton('Settings');
  return services;
}

async function reopenSettingsAfter(services, dayCount) {
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
  await restartApp(services);
  await pressButton('Settings');
}

const getButton = (name) => screen.getByRole('button', { name });

describe('the current plan', () => {
  test.each([
    [undefined, /^Free plan, Up to 3 active trackers/],
    ['monthly', 'Premium, monthly, Paid through Feb 11'],
    ['yearly', 'Premium, yearly, Paid through Jan 11, 2028'],
    ['lifetime', /^Premium, lifetime/],
    ['family', /^Premium, family, Shared with you/],
  ])('is shown for the source %s', async (source, expectedLabel) => {
    await openSettings(source);

    expect(getButton(expectedLabel)).toBeOnTheScreen();
  });

  test('shows no past date in a billing grace period', async () => {
    await reopenSettingsAfter(await openSettings('monthly'), 35);

    expect(getButton('Premium, monthly, Your subscription is active')).toBeOnTheScreen();
  });

  test('shows a lapse', async () => {
    const { billing } = await openSettings('monthly');

    act(() => billing.setEntitlementSource('none'));
    await advanceTime();

    expect(getButton(/^Premium has ended/)).toBeOnTheScreen();
  });

  test('asks for a connection after 7 days without the store', async () => {
    const services = await openSettings('yearly');
    services.billing.isOffline = true;

    await reopenSettingsAfter(services, 8);

    expect(getButton(/^Premium needs a connection/)).toBeOnTheScreen();
  });

  test('shows a pending purchase', async () => {
    const { billing } = await openSettings();
    billing.isApprovalRequired = true;

    await pressButton(/^Free plan/);
    await pressButton('Continue');
    await pressButton('Close');

    expect(getButton(/^Premium is pending/)).toBeOnTheScreen();
  });

  test('offers a subscriber no second purchase', async () => {
    await openSettings('monthly');

    await pressButton(/^Premium, monthly/);

    expect(screen.getByRole('heading', { name: 'You have Premium' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });
});

test.each([
  [{ entitlement: buildEntitlement('lifetime') }, 'Premium is restored'],
  [{}, /^Nothing to restore/],
  [{ isOffline: true }, 'Store unavailable, check your connection'],
  [{ refusal: 'failed' }, /^Couldn't restore/],
])('Restore purchases with %j shows %s', async (switches, expectedMessage) => {
  const { billing } = await openSettings();
  Object.assign(billing, switches);

  await pressButton('Restore purchases');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("Manage subscription opens the store's management", async () => {
  const { billing } = await openSettings('yearly');
  const manageSubscription = jest.spyOn(billing, 'manageSubscription');

  await pressButton('Manage subscription');

  expect(manageSubscription).toHaveBeenCalledTimes(1);
});

test('a failure of Manage subscription is shown', async () => {
  const { billing } = await openSettings('yearly');
  billing.refusal = 'failed';

  await pressButton('Manage subscription');

  expect(screen.getByText(/^Couldn't open your subscriptions/)).toBeOnTheScreen();
});
