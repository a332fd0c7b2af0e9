import { screen } from '@testing-library/react-native';

import { buildDatasetTracker } from '../support/builders';
import {
  advanceTime,
  launchApp,
  openDetail,
  openSettings,
  pressButton,
  pressElement,
  selectOption,
} from '../support/launch-app';
import { getButton, getCard, getCardNames } from '../support/queries';
import { createTestServices } from '../support/test-services';
import { CSV_HEADER } from '../support/transfer';

const TRACKERS = [
  buildDatasetTracker('Water ferns', { daysAgo: [8, 4] }),
  buildDatasetTracker('Vacuum', { daysAgo: [3] }),
];

async function openImport(content, options) {
  const services = await openSettings(options);
  services.files.setPickedContent(content);
  await pressButton('Import from a file');
  return services;
}

async function finishImport() {
  await pressElement(screen.getByTestId('import-confirm'));
  await pressButton('Done');
}

describe('export', () => {
  test('Export CSV shares a file with a header and one row per entry', async () => {
    const { files } = await openSettings({ trackers: TRACKERS });

    await pressButton('Export CSV');

    expect(files.sharedFiles[0].content.trim().split('\r\n')).toEqual([
      CSV_HEADER,
      expect.stringMatching(/^Water ferns,other,2027-01-03T08:00:00/),
      expect.stringMatching(/^Water ferns,other,2027-01-07T08:00:00/),
      expect.stringMatching(/^Vacuum,other,2027-01-08T08:00:00/),
    ]);
  });

  test('a failed write shows a message and no share sheet', async () => {
    const { files } = await openSettings();
    files.isWriteFailing = true;

    await pressButton('Export JSON');

    expect(screen.getByText('Export failed, try again')).toBeOnTheScreen();
    expect(files.sharedFiles).toEqual([]);
  });

  test('the crash fallback exports JSON', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const services = createTestServices();
    services.DatePicker = () => {
      throw new Error('Render failure');
    };
    await launchApp({ services, trackers: TRACKERS });
    await openDetail('vacuum');
    await pressButton('Add past entry');
    await pressButton(/^Date,/);

    await pressButton('Export your data');

    expect(JSON.parse(services.files.sharedFiles[0].content).trackers).toHaveLength(2);
    consoleError.mockRestore();
  });

  test('no second export starts while the share sheet is open', async () => {
    const { files } = await openSettings();
    files.shareSheetDismissal = new Promise(() => undefined);

    await pressButton('Export CSV');

    expect(getButton('Export JSON')).toBeDisabled();
  });
});

describe('import', () => {
  test('a file goes from the empty state through preview and result to Home', async () => {
    const { files } = await launchApp();
    files.setPickedContent('Chore,Date\nMop,2027-01-01\nMop,2027-01-06\nMop,2027-01-06');

    await pressButton('Import from a file');
    expect(screen.getByLabelText('New entries, 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Duplicate, 1')).toBeOnTheScreen();
    await pressElement(screen.getByTestId('import-confirm'));
    expect(screen.getByText('Added 1 tracker and 2 entries.')).toBeOnTheScreen();
    await pressButton('Done');

    expect(getCard('Mop')).toHaveTextContent(/5\s*days since/);
  });

  test('a cancelled picker leaves a way to choose again', async () => {
    const { files } = await launchApp();
    await pressButton('Import from a file');
    files.setPickedContent('Chore,Date\nMop,2027-01-01');

    await pressButton('Choose a file');

    expect(screen.getByText('Ready to import')).toBeOnTheScreen();
  });

  test('reading can be cancelled', async () => {
    const { files, billing } = await launchApp();
    billing.latencyMs = 5000;
    files.setPickedContent('Chore,Date\nMop,2027-01-01');
    await pressButton('Import from a file');
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    await pressButton('Cancel');
    await advanceTime(5000);

    expect(getButton('Choose a file')).toBeOnTheScreen();
  });

  test('every skipped row can be listed', async () => {
    await openImport('Chore,Date\nMop,a\nMop,b\nMop,c\n,2027-01-01');

    await pressButton('Show all 4');

    expect(screen.getByText('Row 5')).toBeOnTheScreen();
    expect(screen.getByText('The name is blank.')).toBeOnTheScreen();
  });

  test('unknown columns and ambiguous dates are asked for in turn', async () => {
    await openImport('Wann,Was\n06/01/2027,Saugen');

    await selectOption(/^Tracker name: Was/);
    await pressButton('Continue');
    expect(screen.getByText('Choose the date column')).toBeOnTheScreen();
    await selectOption(/^Date: Wann/);
    await pressButton('Continue');
    await selectOption(/Day first/);
    await pressButton('Continue');
    await finishImport();

    expect(getCard('Saugen')).toHaveTextContent(/5\s*days since/);
  });

  test('the preview can reopen the date order', async () => {
    await openImport('Chore,Date\nMop,01/06/2026\nMop,13/01/2026');

    await pressButton('Dates, Day first');
    await selectOption(/Month first/);
    await pressButton('Continue');

    expect(screen.getByText('1 entry, last on Jan 6, 2026')).toBeOnTheScreen();
  });

  test('a free user chooses which new trackers stay active', async () => {
    await openImport('Chore,Date\nDust,2027-01-01\nMop,2027-01-01', { trackers: TRACKERS });

    await pressElement(screen.getByRole('checkbox', { name: /^Keep Mop active/ }));
    await finishImport();

    expect(getCardNames().sort()).toEqual(['Mop', 'Vacuum', 'Water ferns']);
  });

  test('a file with nothing new cannot be confirmed', async () => {
    await openImport('Chore,Date\nVacuum,2027-01-08', { trackers: TRACKERS });

    expect(screen.getByText('Nothing to import')).toBeOnTheScreen();
    expect(screen.queryByTestId('import-confirm')).toBeNull();
  });

  test('a header without rows has nothing to import', async () => {
    await openImport('Date,Sweep,Mop');

    expect(screen.getByText('This file has no entries.')).toBeOnTheScreen();
  });

  test('a refusal names its cause', async () => {
    await openImport('{"trackers":[');

    expect(screen.getByText('This JSON file is incomplete or damaged')).toBeOnTheScreen();
  });

  test('a failed write is shown and can be retried', async () => {
    const { storage } = await openImport('Chore,Date\nMop,2027-01-01');
    storage.failWriteAfter(1);
    await pressElement(screen.getByTestId('import-confirm'));
    expect(screen.getByText("The import didn't finish")).toBeOnTheScreen();

    await pressButton('Try again');

    expect(screen.getByText('Import complete')).toBeOnTheScreen();
  });
});
