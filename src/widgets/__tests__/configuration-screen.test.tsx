import { render, screen } from '@testing-library/react-native';

import { SMALL_WIDGET, startAndroidWidgetHost } from '../../../test/support/android-widget-host';
import { advanceTime, pressButton, selectOption } from '../../../test/support/launch-app';
import { getOption } from '../../../test/support/queries';
import { buildWidgetTracker } from '../../../test/support/widget-data';
import { writeChosenTrackerId } from '../android/storage';

let host;

beforeEach(async () => {
  host = await startAndroidWidgetHost();
  await host.updateWidgets([
    buildWidgetTracker('Water ferns', 5),
    buildWidgetTracker('Change sheets', 17),
  ]);
});

async function openScreen() {
  render(<host.ConfigurationRoot widgetInfo={SMALL_WIDGET} />);
  await advanceTime();
}

test('choosing a tracker draws it and accepts the widget', async () => {
  await openScreen();

  await selectOption('Change sheets, 17 days since');

  expect(host.getTexts(SMALL_WIDGET)).toContain('Change sheets');
  expect(host.finishWidgetConfiguration).toHaveBeenCalledWith(SMALL_WIDGET.widgetId, 'ok');
});

test('the current choice is selected', async () => {
  await writeChosenTrackerId(SMALL_WIDGET.widgetId, 'change-sheets');

  await openScreen();

  expect(getOption(/^Change sheets/)).toBeChecked();
});

test('Automatic returns the widget to the first slot', async () => {
  await writeChosenTrackerId(SMALL_WIDGET.widgetId, 'change-sheets');
  await openScreen();

  await selectOption(/^Automatic/);

  expect(host.getTexts(SMALL_WIDGET)).toContain('Water ferns');
});

test('Close cancels the configuration', async () => {
  await openScreen();

  await pressButton('Close');

  expect(host.finishWidgetConfiguration).toHaveBeenCalledWith(SMALL_WIDGET.widgetId, 'cancel');
});

test('a failed write shows an error and keeps the screen open', async () => {
  await openScreen();
  host.storage.setItem.mockRejectedValueOnce(new Error('Disk full'));

  await selectOption(/^Change sheets/);

  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(host.finishWidgetConfiguration).not.toHaveBeenCalled();
});

test('a failed read shows an error', async () => {
  host.storage.getItem.mockRejectedValueOnce(new Error('Database locked'));

  await openScreen();

  expect(screen.getByText(/couldn't be read/)).toBeOnTheScreen();
});
