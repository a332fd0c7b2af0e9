import { buildEntitlement } from '../../../../dev/FakeBilling';
import { enterForeground, flushTasks, startStore } from '../../../../test/support/start-store';

const REQUESTS = {
  purchase: (actions) => actions.purchase('yearly'),
  restorePurchases: (actions) => actions.restorePurchases(),
  manageSubscription: (actions) => actions.manageSubscription(),
};

describe.each(Object.entries(REQUESTS))('%s', (_, sendRequest) => {
  test.each(['unavailable', 'cancelled', 'failed'])(
    'reports %s and leaves the cache unchanged',
    async (refusal) => {
      const { services, actions, getState } = await startStore({ isPremium: true });
      const { entitlement } = getState();
      const storedValues = new Map(services.storage.values);
      services.billing.refusal = refusal;
      await flushTasks(1000);

      expect(await sendRequest(actions)).toEqual({ ok: false, error: refusal });
      expect(getState().entitlement).toBe(entitlement);
      expect(services.storage.values).toEqual(storedValues);
    },
  );

  test('is unavailable while the phone is offline', async () => {
    const { services, actions } = await startStore();
    services.connectivity.isOffline = true;

    expect(await sendRequest(actions)).toEqual({ ok: false, error: 'unavailable' });
  });

  test('is unavailable if the store takes over 10 s', async () => {
    const { services, actions, getState } = await startStore();
    services.billing.latencyMs = 10_001;

    const result = sendRequest(actions);
    await flushTasks(20_000);

    expect(await result).toEqual({ ok: false, error: 'unavailable' });
    expect(getState().entitlement).toBeNull();
  });
});

test('a purchase succeeds if the store takes just under 10 s', async () => {
  const { services, actions } = await startStore();
  services.billing.latencyMs = 9999;

  const result = actions.purchase('monthly');
  await flushTasks(9999);

  expect(await result).toEqual({ ok: true, value: 'purchased' });
});

test.each(['monthly', 'yearly', 'lifetime'])('a %s purchase is cached', async (source) => {
  const app = await startStore();
  await app.actions.purchase(source);
  app.services.billing.isOffline = true;

  const { getState } = await app.restart();

  expect(getState()).toMatchObject({ isPremium: true, entitlement: { source } });
});

describe('when every storage write fails', () => {
  async function purchaseWithFullStorage() {
    const app = await startStore();
    app.services.storage.failWriteAfter(0, { isPersistent: true });
    await app.actions.purchase('yearly');
    await flushTasks();
    return app;
  }

  test('a purchase unlocks Premium', async () => {
    const { getState } = await purchaseWithFullStorage();

    expect(getState().isPremium).toBe(true);
  });

  test('Premium persists through the read of storage that follows a failed action', async () => {
    const { actions, getState } = await purchaseWithFullStorage();

    await actions.updateSettings({ appearance: 'dark' });
    await flushTasks();

    expect(getState().isPremium).toBe(true);
  });
});

test('a pending purchase unlocks Premium only once it is approved', async () => {
  const { services, actions, getState } = await startStore();
  services.billing.isApprovalRequired = true;

  expect(await actions.purchase('yearly')).toEqual({ ok: true, value: 'pending' });
  await enterForeground(services);
  expect(getState()).toMatchObject({ isPremium: false, isPurchasePending: true });

  services.billing.approvePendingPurchase();
  await flushTasks();
  expect(getState()).toMatchObject({ isPremium: true, isPurchasePending: false });
});

test('a restore unlocks an earlier purchase', async () => {
  const { services, actions, getState } = await startStore();
  services.billing.entitlement = buildEntitlement('lifetime');

  expect(await actions.restorePurchases()).toEqual({ ok: true, value: 'restored' });
  expect(getState().isPremium).toBe(true);
});

test('a restore without a purchase reports nothingToRestore', async () => {
  const { actions } = await startStore();

  expect(await actions.restorePurchases()).toEqual({ ok: true, value: 'nothingToRestore' });
});

test('a plan changed in subscription management applies when that closes', async () => {
  const { services, actions, getState } = await startStore({ isPremium: true });
  services.billing.entitlement = buildEntitlement('monthly');

  await actions.manageSubscription();
  await flushTasks();

  expect(getState().entitlement.source).toBe('monthly');
});
