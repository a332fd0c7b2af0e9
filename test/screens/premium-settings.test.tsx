import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { buildEntitlement } from '../../dev/FakeBilling';
import { applyChange, openSettings, pressButton, restartApp } from '../support/launch-app';
import { grantPremium } from '../support/premium';
import { getButton, getHeading } from '../support/queries';
import { prepareServices } from '../support/test-services';

async function openSettingsWithPlan(source) {
  const services = await prepareServices();
  if (source) await grantPremium(services, source);
  return openSettings({ services });
}

async function reopenSettingsAfter(services, dayCount) {
  jest.setSystemTime(Date.now() + dayCount * millisecondsInDay);
  await restartApp(services);
  await pressButton('Settings');
}

describe('the current plan', () => {
  test.each([
    [undefined, /^Free plan, Up to 3 active trackers/],
    ['monthly', 'Premium, monthly, Paid through Feb 11'],
    ['yearly', 'Premium, yearly, Paid through Jan 11, 2028'],
    ['lifetime', /^Premium, lifetime/],
    ['family', /^Premium, family, Shared with you/],
  ])('is shown for the source %s', async (source, expectedLabel) => {
    await openSettingsWithPlan(source);

    expect(getButton(expectedLabel)).toBeOnTheScreen();
  });

  test('shows no past date in a billing grace period', async () => {
    await reopenSettingsAfter(await openSettingsWithPlan('monthly'), 35);

    expect(getButton('Premium, monthly, Your subscription is active')).toBeOnTheScreen();
  });

  test('shows a lapse', async () => {
    const { billing } = await openSettingsWithPlan('monthly');

    await applyChange(() => billing.setEntitlementSource('none'));

    expect(getButton(/^Premium has ended/)).toBeOnTheScreen();
  });

  test('asks for a connection after 7 days without the store', async () => {
    const services = await openSettingsWithPlan('yearly');
    services.billing.isOffline = true;

    await reopenSettingsAfter(services, 8);

    expect(getButton(/^Premium needs a connection/)).toBeOnTheScreen();
  });

  test('shows a pending purchase', async () => {
    const { billing } = await openSettingsWithPlan();
    billing.isApprovalRequired = true;

    await pressButton(/^Free plan/);
    await pressButton('Continue');
    await pressButton('Close');

    expect(getButton(/^Premium is pending/)).toBeOnTheScreen();
  });

  test('offers a subscriber no second purchase', async () => {
    await openSettingsWithPlan('monthly');

    await pressButton(/^Premium, monthly/);

    expect(getHeading('You have Premium')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });
});

test.each([
  [{ entitlement: buildEntitlement('lifetime') }, 'Premium is restored'],
  [{}, /^Nothing to restore/],
  [{ isOffline: true }, 'Store unavailable, check your connection'],
  [{ refusal: 'failed' }, /^Couldn't restore/],
])('Restore purchases with %j shows %s', async (switches, expectedMessage) => {
  const { billing } = await openSettingsWithPlan();
  Object.assign(billing, switches);

  await pressButton('Restore purchases');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("Manage subscription opens the store's management", async () => {
  const { billing } = await openSettingsWithPlan('yearly');
  const manageSubscription = jest.spyOn(billing, 'manageSubscription');

  await pressButton('Manage subscription');

  expect(manageSubscription).toHaveBeenCalledTimes(1);
});

test('a failure of Manage subscription is shown', async () => {
  const { billing } = await openSettingsWithPlan('yearly');
  billing.refusal = 'failed';

  await pressButton('Manage subscription');

  expect(screen.getByText(/^Couldn't open your subscriptions/)).toBeOnTheScreen();
});
