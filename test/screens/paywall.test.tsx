import { fireEvent, screen } from '@testing-library/react-native';

import { buildEntitlement } from '../../dev/FakeBilling';
import {
  advanceTime,
  applyChange,
  launchApp,
  pressButton,
  selectOption,
} from '../support/launch-app';
import { buildActiveTrackers } from '../support/premium';
import { getButton, getHeading, getOption } from '../support/queries';

const UNAVAILABLE_MESSAGE = 'Store unavailable, check your connection';

async function openPaywall(switches) {
  const services = await launchApp({ trackers: buildActiveTrackers(3) });
  Object.assign(services.billing, switches);
  await pressButton('Add tracker');
  return services;
}

const queryContinueButton = () => screen.queryByRole('button', { name: 'Continue' });
const queryAddTrackerScreen = () => screen.queryByRole('heading', { name: 'Add tracker' });
const getPlanLabels = () =>
  screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);

describe('plans', () => {
  test("show the store's prices and the family note", async () => {
    await openPaywall();

    expect(getPlanLabels()).toEqual([
      'Yearly, $14.99 a year, Family members get Premium too',
      'Monthly, $1.99 a month, Family members get Premium too',
      'Lifetime, $34.99 once, Pay once, for one person',
    ]);
    expect(screen.getByText(/Family members keep their own trackers/)).toBeOnTheScreen();
  });

  test('mention no family where the store cannot share them', async () => {
    await openPaywall({ products: [{ id: 'monthly', price: '1,99 €', isFamilyShareable: false }] });

    expect(getOption(/^Monthly, 1,99 € a month/)).toBeChecked();
    expect(screen.queryByText(/family/i)).toBeNull();
  });

  test.each([
    ['Yearly', /^\$14\.99 a year, renews until you cancel\./],
    ['Monthly', /^\$1\.99 a month, renews until you cancel\./],
    ['Lifetime', /^\$34\.99 once\. Nothing renews\.$/],
  ])('%s states its terms and is the plan that Continue buys', async (name, expectedTerms) => {
    const { billing } = await openPaywall();

    await selectOption(new RegExp(`^${name}`));
    expect(screen.getByText(expectedTerms)).toBeOnTheScreen();
    await pressButton('Continue');

    expect(billing.entitlement.source).toBe(name.toLowerCase());
    expect(queryAddTrackerScreen()).toBeOnTheScreen();
  });
});

describe('an unavailable store', () => {
  test('shows loading until the 10 s timeout', async () => {
    await openPaywall({ latencyMs: 12_000 });

    await advanceTime(9900);
    expect(screen.getByRole('progressbar', { name: 'Loading plans' })).toBeOnTheScreen();
    await advanceTime(100);

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  });

  test('can be tried again', async () => {
    const { billing } = await openPaywall({ isOffline: true });
    billing.isOffline = false;

    await pressButton('Try again');

    expect(queryContinueButton()).toBeOnTheScreen();
  });

  test('follows the connection while the Paywall is open', async () => {
    const { connectivity } = await openPaywall();

    await applyChange(() => void (connectivity.isOffline = true));
    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    await applyChange(() => void (connectivity.isOffline = false));

    expect(queryContinueButton()).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  test('starts once on a double tap', async () => {
    const { billing } = await openPaywall();
    const purchase = jest.spyOn(billing, 'purchase');
    const button = queryContinueButton();

    await applyChange(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(purchase).toHaveBeenCalledTimes(1);
    expect(queryAddTrackerScreen()).toBeOnTheScreen();
  });

  test('marks Continue as busy and disables the plans while it runs', async () => {
    const { billing } = await openPaywall();
    billing.latencyMs = 2000;

    await pressButton('Continue');

    expect(queryContinueButton()).toBeBusy();
    expect(getOption(/^Monthly/)).toBeDisabled();
  });

  test('shows no error if cancelled', async () => {
    await openPaywall({ refusal: 'cancelled' });

    await pressButton('Continue');

    expect(screen.queryByText(/didn't go through|unavailable/)).toBeNull();
    expect(queryContinueButton()).not.toBeBusy();
  });

  test.each([
    ['failed', "The purchase didn't go through"],
    ['unavailable', UNAVAILABLE_MESSAGE],
  ])('explains the rejection %s and can be repeated', async (refusal, expectedMessage) => {
    const { billing } = await openPaywall({ refusal });

    await pressButton('Continue');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    billing.refusal = null;
    await pressButton('Continue');

    expect(queryAddTrackerScreen()).toBeOnTheScreen();
  });

  test('that completes after Close unlocks Premium and stays on Home', async () => {
    const { billing } = await openPaywall();
    billing.latencyMs = 2000;
    await pressButton('Continue');
    await pressButton('Close');

    await advanceTime(2000);

    expect(screen.getByText('Premium is unlocked')).toBeOnTheScreen();
    expect(getButton('Add tracker')).toBeOnTheScreen();
  });
});

describe('a pending purchase', () => {
  async function startPendingPurchase() {
    const { billing } = await openPaywall({ isApprovalRequired: true });
    await pressButton('Continue');
    return billing;
  }

  test('is still shown when the Paywall opens again', async () => {
    await startPendingPurchase();

    await pressButton('Close');
    await pressButton('Add tracker');

    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  });

  test('continues once it is approved', async () => {
    const billing = await startPendingPurchase();

    await applyChange(() => billing.approvePendingPurchase());

    expect(queryAddTrackerScreen()).toBeOnTheScreen();
  });

  test('approved while Terms is open continues after Back', async () => {
    const billing = await startPendingPurchase();
    await pressButton('Terms');

    await applyChange(() => billing.approvePendingPurchase());
    expect(screen.getByText('Terms of use')).toBeOnTheScreen();
    await pressButton('Back');

    expect(queryAddTrackerScreen()).toBeOnTheScreen();
  });
});

test('Restore with an earlier purchase continues', async () => {
  await openPaywall({ entitlement: buildEntitlement('lifetime') });

  await pressButton('Restore');

  expect(screen.getByText('Premium is restored')).toBeOnTheScreen();
  expect(queryAddTrackerScreen()).toBeOnTheScreen();
});

test('Restore without a purchase says so and stays', async () => {
  await openPaywall();

  await pressButton('Restore');

  expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
  expect(queryContinueButton()).toBeOnTheScreen();
});

test('Privacy opens while the store is unavailable', async () => {
  await openPaywall({ isOffline: true });

  await pressButton('Privacy');

  expect(getHeading('Privacy')).toBeOnTheScreen();
});
