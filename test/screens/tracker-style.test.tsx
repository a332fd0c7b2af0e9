import { screen, within } from '@testing-library/react-native';

import { buildDatasetTracker } from '../support/builders';
import {
  enterText,
  fireAccessibilityAction,
  launchApp,
  openDetail,
  pressButton,
  restartApp,
  selectOption,
} from '../support/launch-app';
import { getOption } from '../support/queries';

async function openForm({ isPremium = false, ...fields } = {}) {
  const tracker = buildDatasetTracker('Water ferns', {
    category: 'plants',
    icon: 'leaf',
    ...fields,
  });
  const services = await launchApp({ trackers: [tracker], isPremium });
  await openDetail('water-ferns');
  await pressButton('Edit tracker');
  return services;
}

async function saveAndReopenForm(services) {
  await pressButton('Save');
  await restartApp(services);
  await openDetail('water-ferns');
  await pressButton('Edit tracker');
}

async function enterCustomColor(text) {
  await pressButton('Custom color');
  await enterText('Hex code', text);
  await pressButton('Use this color');
}

const getSuggestionLabels = () =>
  within(screen.getByLabelText('Icon'))
    .getAllByRole('radio')
    .map((option) => option.props.accessibilityLabel);

describe('icon field', () => {
  test('saves a suggested icon', async () => {
    const services = await openForm();

    await selectOption('Tulip');
    await saveAndReopenForm(services);

    expect(getOption('Tulip')).toBeChecked();
  });

  test('suggests the icons of a new category and keeps the selected one', async () => {
    await openForm();

    await selectOption('Pets');

    expect(getSuggestionLabels().slice(0, 3)).toEqual(['Leaf', 'Paw', 'Dog']);
  });

  test('keeps the order of the row when a suggestion is selected', async () => {
    await openForm({ icon: 'dog' });
    const expectedLabels = getSuggestionLabels();

    await selectOption('Tulip');

    expect(getSuggestionLabels()).toEqual(expectedLabels);
  });

  test('shows an unknown stored icon as the default icon', async () => {
    await openForm({ icon: 'no-such-glyph' });

    expect(getOption('Calendar')).toBeChecked();
  });

  test('selects a search result and closes the sheet', async () => {
    await openForm();

    await pressButton('See all icons');
    await enterText('Search icons', 'kettle');
    await selectOption('Kettle');

    expect(screen.queryByText('Choose an icon')).not.toBeOnTheScreen();
    expect(getOption('Kettle')).toBeChecked();
  });

  test('offers all icons again after a search without a match', async () => {
    await openForm();
    await pressButton('See all icons');
    await enterText('Search icons', 'zeppelin');

    await pressButton('Show all icons');

    expect(getOption('Kettle')).toBeOnTheScreen();
  });

  test('applies a locked icon from the sheet after a purchase, with the draft intact', async () => {
    await openForm();
    await enterText('Name', 'Feed the turtle');
    await pressButton('See all icons');

    await selectOption('Turtle, Premium');
    await pressButton('Continue');

    expect(getOption('Turtle')).toBeChecked();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Feed the turtle');
  });

  test('keeps the icon when the Paywall closes without a purchase', async () => {
    await openForm();

    await selectOption('Pine tree, Premium');
    await pressButton('Close');

    expect(getOption('Leaf')).toBeChecked();
  });
});

describe('color field', () => {
  test('saves a free color', async () => {
    const services = await openForm();

    await selectOption('Amber');
    await saveAndReopenForm(services);

    expect(getOption('Amber')).toBeChecked();
  });

  test('applies a locked color after a purchase', async () => {
    await openForm();

    await selectOption('Sage, Premium');
    await pressButton('Continue');

    expect(getOption('Sage')).toBeChecked();
  });

  test('opens the locked picker after a purchase', async () => {
    await openForm();

    await pressButton('Custom color, Premium');
    await pressButton('Continue');

    expect(screen.getByLabelText('Hex code')).toHaveDisplayValue('#4DA3FF');
  });

  test('keeps the picker closed when the Paywall closes without a purchase', async () => {
    await openForm();

    await pressButton('Custom color, Premium');
    await pressButton('Close');

    expect(screen.queryByLabelText('Hex code')).not.toBeOnTheScreen();
  });

  test('saves a typed hex code', async () => {
    const services = await openForm({ isPremium: true });

    await enterCustomColor('c2477e');
    await saveAndReopenForm(services);

    expect(getOption('Custom #C2477E')).toBeChecked();
  });

  test('rejects an incomplete hex code and keeps the text', async () => {
    await openForm({ isPremium: true });

    await enterCustomColor('#C24');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter six digits/);
    expect(screen.getByLabelText('Hex code')).toHaveDisplayValue('#C24');
  });

  test('changes the hex code from the hue slider with a screen reader', async () => {
    await openForm({ isPremium: true, color: '#FF0000' });
    await pressButton('Custom color');

    await fireAccessibilityAction(screen.getByLabelText('Hue'), 'increment');

    expect(screen.getByLabelText('Hex code')).toHaveDisplayValue('#FF0400');
  });
});

describe('after a lapse', () => {
  test('a tracker with a premium icon can be edited and saved', async () => {
    const services = await openForm({ icon: 'turtle' });

    await enterText('Name', 'Feed the turtle');
    await saveAndReopenForm(services);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Feed the turtle');
    expect(getOption('Turtle')).toBeChecked();
  });

  test('the saved premium icon can be selected again', async () => {
    await openForm({ icon: 'turtle' });

    await selectOption('Tulip');
    await selectOption('Turtle');

    expect(getOption('Turtle')).toBeChecked();
  });

  test.each([
    ['#c2477e', 'Custom #C2477E'],
    ['#8fb996', 'Sage'],
  ])('the saved color %s can be selected again and saved', async (color, label) => {
    const services = await openForm({ color });
    await enterText('Name', 'Mist ferns');

    await selectOption('Amber');
    await selectOption(label);
    await saveAndReopenForm(services);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mist ferns');
    expect(getOption(label)).toBeChecked();
  });

  test('other premium icons and colors are locked', async () => {
    await openForm({ icon: 'turtle', color: '#8FB996' });

    expect(getOption('Pine tree, Premium')).toBeOnTheScreen();
    expect(getOption('Teal, Premium')).toBeOnTheScreen();
  });
});
