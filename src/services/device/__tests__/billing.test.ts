import { requireNativeModule } from 'expo';

import { createDeviceBilling } from '../billing';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const YEARLY_ID = 'app.awhile.premium.yearly';
const MONTHLY_ID = 'app.awhile.premium.monthly';
const STORE_PRODUCTS = [
  { id: MONTHLY_ID, price: '1,99 €', isFamilyShareable: false },
  { id: YEARLY_ID, price: '14,99 €', isFamilyShareable: true },
];
const PURCHASE = {
  id: 'token',
  productId: YEARLY_ID,
  isPending: false,
  isAcknowledged: true,
  isFamilyShared: false,
};
const YEARLY_ENTITLEMENT = { isPremium: true, source: 'yearly', expiresAt: null };

function createBilling(overrides) {
  const nativeModule = {
    getProducts: async (ids) => STORE_PRODUCTS.filter(({ id }) => ids.includes(id)),
    getPurchases: async () => [],
    purchase: jest.fn(async () => [PURCHASE]),
    acknowledgePurchase: jest.fn(async () => undefined),
    showSubscriptions: async () => undefined,
    ...overrides,
  };
  requireNativeModule.mockReturnValue(nativeModule);
  return { billing: createDeviceBilling(), nativeModule };
}

const createRejecter = (code) => () => Promise.reject(Object.assign(new Error('Native'), { code }));

const createDelayedResolver = (delayMs, value) => () =>
  new Promise((resolve) => setTimeout(resolve, delayMs, value));

beforeEach(() => jest.useFakeTimers());

test("lists the products that the store knows, in the Paywall's order", async () => {
  expect(await createBilling().billing.getProducts()).toEqual([
    { id: 'yearly', price: '14,99 €', isFamilyShareable: true },
    { id: 'monthly', price: '1,99 €', isFamilyShareable: false },
  ]);
});

test('an empty product list is unavailable', async () => {
  const { billing } = createBilling({ getProducts: async () => [] });

  await expect(billing.getProducts()).rejects.toMatchObject({ code: 'unavailable' });
});

test("a purchase uses the store's product id and resolves to the entitlement", async () => {
  const { billing, nativeModule } = createBilling();

  expect(await billing.purchase('yearly')).toEqual(YEARLY_ENTITLEMENT);
  expect(nativeModule.purchase).toHaveBeenCalledWith(YEARLY_ID);
});

test.each([
  ['StoreKit', []],
  ['Google Play', [{ ...PURCHASE, isPending: true, isAcknowledged: false }]],
])('a pending purchase on %s is reported and not acknowledged', async (_, purchases) => {
  const { billing, nativeModule } = createBilling({ purchase: async () => purchases });

  expect(await billing.purchase('yearly')).toBe('pending');
  expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
});

test.each([
  ['userCancelled', 'cancelled'],
  ['USER_CANCELED', 'cancelled'],
  ['networkError', 'unavailable'],
  ['notAvailableInStorefront', 'unavailable'],
  ['NETWORK_ERROR', 'unavailable'],
  ['SERVICE_DISCONNECTED', 'unavailable'],
  ['SERVICE_UNAVAILABLE', 'unavailable'],
  ['unverified', 'failed'],
  ['RESPONSE_CODE_3', 'failed'],
])('the native code %s rejects every method with %s', async (nativeCode, code) => {
  const reject = createRejecter(nativeCode);
  const { billing } = createBilling({
    getPurchases: reject,
    purchase: reject,
    syncPurchases: reject,
    showSubscriptions: reject,
  });

  for (const method of ['getEntitlement', 'purchase', 'restore', 'manageSubscription'])
    await expect(billing[method]('yearly')).rejects.toMatchObject({ code });
});

describe('ITEM_ALREADY_OWNED', () => {
  const purchase = createRejecter('ITEM_ALREADY_OWNED');

  test('resolves to the owned entitlement', async () => {
    const { billing } = createBilling({ purchase, getPurchases: async () => [PURCHASE] });

    expect(await billing.purchase('yearly')).toEqual(YEARLY_ENTITLEMENT);
  });

  test('fails if the owned purchase is not current', async () => {
    const { billing } = createBilling({ purchase });

    await expect(billing.purchase('yearly')).rejects.toMatchObject({ code: 'failed' });
  });
});

describe('acknowledgement', () => {
  const getPurchases = async () => [{ ...PURCHASE, isAcknowledged: false }];

  test.each(['purchase', 'getEntitlement', 'restore'])('follows %s', async (method) => {
    const { billing, nativeModule } = createBilling({ getPurchases, purchase: getPurchases });

    await billing[method]('yearly');

    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  test('is not repeated for an acknowledged purchase', async () => {
    const { billing, nativeModule } = createBilling();

    await billing.purchase('yearly');

    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('can fail without withholding the entitlement', async () => {
    const acknowledgePurchase = createRejecter('NETWORK_ERROR');
    const { billing } = createBilling({ getPurchases, acknowledgePurchase });

    expect(await billing.getEntitlement()).toEqual(YEARLY_ENTITLEMENT);
  });
});

describe('the 10 s timeout', () => {
  test.each([
    ['getProducts', 'getProducts'],
    ['purchase', 'getProducts'],
    ['getEntitlement', 'getPurchases'],
    ['restore', 'getPurchases'],
  ])('rejects %s while the native %s waits on the store', async (method, nativeMethod) => {
    const { billing } = createBilling({
      [nativeMethod]: createDelayedResolver(10_001, STORE_PRODUCTS),
    });

    const outcome = billing[method]('yearly').catch((error) => error.code);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await outcome).toBe('unavailable');
  });

  test.each([
    ['purchase', 'purchase'],
    ['restore', 'syncPurchases'],
    ['manageSubscription', 'showSubscriptions'],
  ])('does not apply to %s while the native %s waits on the user', async (method, nativeMethod) => {
    const { billing } = createBilling({ [nativeMethod]: createDelayedResolver(60_000, []) });
    const onResolve = jest.fn();

    void billing[method]('yearly').then(onResolve);
    await jest.advanceTimersByTimeAsync(59_999);
    expect(onResolve).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onResolve).toHaveBeenCalled();
  });
});

test('a change listener is added to the native event and can be removed', () => {
  const subscription = { remove: jest.fn() };
  const { billing, nativeModule } = createBilling({ addListener: jest.fn(() => subscription) });
  const listener = jest.fn();

  billing.onEntitlementChange(listener)();

  expect(nativeModule.addListener).toHaveBeenCalledWith('onPurchasesChange', listener);
  expect(subscription.remove).toHaveBeenCalled();
});
