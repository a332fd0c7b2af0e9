import { millisecondsInHour } from 'date-fns/constants';

import { formatIsoDate } from '@/lib/days';

import { enterForeground, flushTasks, startStore } from '../../../test/support/start-store';
import { parseTime, setTimeZone } from '../../../test/support/time';

test('today advances at the midnight that ends a 23-hour day', async () => {
  setTimeZone('America/New_York');
  const { getState } = await startStore({ now: '2026-03-07T23:00' });

  await flushTasks(24 * millisecondsInHour);

  expect(formatIsoDate(getState().today)).toBe('2026-03-09');
});

test('today is updated on return to the foreground', async () => {
  const { getState, services } = await startStore();
  jest.setSystemTime(parseTime('2027-01-15T07:00'));

  services.lifecycle.enterForeground();

  expect(formatIsoDate(getState().today)).toBe('2027-01-15');
});

test('a time zone change reloads the app after pending writes', async () => {
  setTimeZone('Europe/Berlin');
  const { actions, getState, services } = await startStore();
  services.lifecycle.reloadApp.mockImplementation(async () => getState().settings.appearance);
  setTimeZone('America/New_York');

  void actions.updateSettings({ appearance: 'dark' });
  await enterForeground(services);

  await expect(services.lifecycle.reloadApp.mock.results[0].value).resolves.toBe('dark');
});

test('a return in the same time zone does not reload the app', async () => {
  const { services } = await startStore();

  await enterForeground(services);

  expect(services.lifecycle.reloadApp).not.toHaveBeenCalled();
});
