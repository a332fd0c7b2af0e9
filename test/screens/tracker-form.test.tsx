import { fireEvent, screen } from '@testing-library/react-native';

import { buildDatasetTracker } from '../support/builders';
import {
  advanceTime,
  enterText,
  launchApp,
  openDetail,
  pickDateTime,
  pressButton,
  restartApp,
  selectOption,
} from '../support/launch-app';
import { getButton, getCard, getCardNames, getHeading, getOption } from '../support/queries';

async function openBlankForm() {
  const services = await launchApp();
  await pressButton('Create your own');
  return services;
}

async function openFernsForm() {
  const services = await launchApp({
    trackers: [buildDatasetTracker('Ferns', { daysAgo: [9, 2] })],
  });
  await openDetail('ferns');
  await pressButton('Edit tracker');
  return services;
}

describe('templates', () => {
  test('one that an active tracker came from is marked', async () => {
    await launchApp({ trackers: [buildDatasetTracker('Ferns', { templateId: 'water-ferns' })] });

    await pressButton('Add tracker');

    expect(getButton(/In use$/)).toHaveTextContent(/Water ferns/);
  });

  test('a search without a match starts a tracker with that name', async () => {
    await launchApp();
    await pressButton('Use a template');
    await enterText('Search templates', 'Tune the piano');

    await pressButton('Create “Tune the piano”');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tune the piano');
  });
});

test('the preview follows the draft', async () => {
  await openBlankForm();

  await enterText('Name', 'Tune the piano');
  await selectOption('A week ago');

  expect(screen.getByTestId('card-preview')).toHaveAccessibleName(/^Tune the piano, 7 days since/);
});

test('"Last done" becomes the first entry', async () => {
  await openBlankForm();
  await enterText('Name', 'Piano');

  await selectOption('2 days ago');
  await pressButton('Save');

  expect(getCard('Piano')).toHaveAccessibleName(/2 days since/);
});

test('a blank name gets a message and the draft stays', async () => {
  await openBlankForm();
  await selectOption('Pets');
  await enterText('Name', '   ');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Give this tracker a name/);
  expect(getOption('Pets')).toBeChecked();
});

test('a future "Last done" gets a message', async () => {
  await openBlankForm();

  await pressButton(/^Date,/);
  await pickDateTime('date', '2027-02-01T12:00');

  expect(screen.getByRole('alert')).toHaveTextContent(/isn't in the future/);
});

test('a double tap on Save creates one tracker', async () => {
  await openBlankForm();
  await enterText('Name', 'Piano');
  const saveButton = getButton('Save');

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();

  expect(getCardNames()).toEqual(['Piano']);
});

test('a failed save keeps the draft and can be repeated', async () => {
  const { storage } = await openBlankForm();
  await enterText('Name', 'Piano');
  storage.failWriteAfter(0);

  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save/);
  await pressButton('Save');

  expect(getCardNames()).toEqual(['Piano']);
});

test('a rename returns to Detail with the new name', async () => {
  await openFernsForm();

  await enterText('Name', 'Boston fern');
  await pressButton('Save');

  expect(getHeading('Boston fern')).toBeOnTheScreen();
});

test('"Keep editing" keeps the draft', async () => {
  await openFernsForm();
  await enterText('Name', 'Boston fern');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Boston fern');
});

test('"Discard" leaves the tracker as it was', async () => {
  await openFernsForm();
  await enterText('Name', 'Boston fern');

  await pressButton('Close');
  await pressButton('Discard');

  expect(getHeading('Ferns')).toBeOnTheScreen();
});

test('the delete confirmation names what it deletes', async () => {
  await openFernsForm();

  await pressButton('Delete tracker');

  expect(screen.getByText('Delete “Ferns”?')).toBeOnTheScreen();
  expect(screen.getByText(/its 2 entries/)).toBeOnTheScreen();
});

test('a deleted tracker stays deleted after a restart', async () => {
  const services = await openFernsForm();

  await pressButton('Delete tracker');
  await pressButton('Delete');
  await restartApp(services);

  expect(screen.getByText('No trackers yet')).toBeOnTheScreen();
});
