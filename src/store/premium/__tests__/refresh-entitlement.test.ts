import { millisecondsInDay } from 'date-fns/constants';

import { FREE_ENTITLEMENT } from '@/lib/premium/entitlement';

import { grantPremium } from '../../../../test/support/premium';
import { enterForeground, flushTasks, startStore } from '../../../../test/support/start-store';
import { prepareServices } from '../../../../test/support/test-services';

async function startOfflineSubscriber() {
  const services = await prepareServices();
  await grantPremium(services, 'yearly');
  services.billing.isOffline = true;
  services.connectivity.isOffline = true;
  return startStore({ services });
}

describe('while offline', () => {
  test.each([
    [7 * millisecondsInDay, true],
    [7 * millisecondsInDay + 1, false],
  ])('a launch %d ms after the last response has isPremium %s', async (elapsedMs, expected) => {
    const app = await startOfflineSubscriber();
    jest.setSystemTime(Date.now() + elapsedMs);

    expect((await app.restart()).getState().isPremium).toBe(expected);
  });

  test.each([
    [7 * millisecondsInDay, true],
    [7 * millisecondsInDay + 1, false],
  ])('a foreground %d ms after the last response has isPremium %s', async (elapsedMs, expected) => {
    const { services, getState } = await startOfflineSubscriber();
    jest.setSystemTime(Date.now() + elapsedMs);

    await enterForeground(services);

    expect(getState().isPremium).toBe(expected);
  });

  test('the cache expires at a day change in an app that stays open', async () => {
    const { getState } = await startOfflineSubscriber();

    await flushTasks(8 * millisecondsInDay);

    expect(getState().isPremium).toBe(false);
  });

  test('an empty response leaves the cache unchanged', async () => {
    const { services, getState } = await startOfflineSubscriber();
    const { entitlement } = getState();
    Object.assign(services.billing, { isOffline: false, entitlement: FREE_ENTITLEMENT });

    await enterForeground(services);

    expect(getState()).toMatchObject({ isPremium: true, entitlement });
  });

  test('a reconnect restores Premium after the cache expired', async () => {
    const { services, getState } = await startOfflineSubscriber();
    await flushTasks(8 * millisecondsInDay);

    services.billing.isOffline = false;
    services.connectivity.isOffline = false;
    await flushTasks();

    expect(getState()).toMatchObject({ isPremium: true, entitlement: { checkedAt: Date.now() } });
  });
});

test('a launch finds a family entitlement and caches it', async () => {
  const services = await prepareServices();
  services.billing.setEntitlementSource('family');
  const app = await startStore({ services });
  services.billing.isOffline = true;

  const { getState } = await app.restart();

  expect(getState()).toMatchObject({ isPremium: true, entitlement: { source: 'family' } });
});

test('a lapse that the store reports applies at once', async () => {
  const { services, getState } = await startStore({ isPremium: true });

  services.billing.setEntitlementSource('none');
  await flushTasks();

  expect(getState().isPremium).toBe(false);
});

test('a lapse without an event applies on foreground', async () => {
  const { services, getState } = await startStore({ isPremium: true });
  services.billing.entitlement = FREE_ENTITLEMENT;

  await enterForeground(services);

  expect(getState().isPremium).toBe(false);
});

test("a free user's launch writes nothing", async () => {
  const { services } = await startStore();

  expect(services.storage.writtenByteCount).toBe(0);
});

test('a slow store delays neither the launch nor an action', async () => {
  const services = await prepareServices({ isPremium: true });
  services.billing.latencyMs = 9000;
  const { actions, getState } = await startStore({ services });

  await actions.updateSettings({ appearance: 'dark' });

  expect(getState()).toMatchObject({ isPremium: true, settings: { appearance: 'dark' } });
});

test('a slow response from before a purchase does not undo it', async () => {
  const { services, actions, getState } = await startStore();
  services.billing.latencyMs = 5000;
  await enterForeground(services);
  services.billing.latencyMs = 0;
  await flushTasks(1000);
  await actions.purchase('yearly');

  await flushTasks(5000);

  expect(getState().isPremium).toBe(true);
});
