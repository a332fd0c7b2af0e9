import { screen } from '@testing-library/react-native';

function getListIndex(element) {
  return element ? (element.props.index ?? getListIndex(element.parent)) : 0;
}

/** Returns the labels of a FlashList's rows in list order, which recycling takes out of the tree. */
export function getRowLabels(testId) {
  return screen
    .queryAllByTestId(testId)
    .sort((a, b) => getListIndex(a) - getListIndex(b))
    .map((row) => (row.props['aria-label'] ?? row.props.accessibilityLabel).replace(/\s/g, ' '));
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

export function getOption(name) {
  return screen.getByRole('radio', { name });
}

export function getCard(name) {
  return getButton(new RegExp(`^${name},`));
}

/** Returns the names on Home's cards, from top to bottom. */
export function getCardNames() {
  return getRowLabels('tracker-card').map((label) => label.split(',')[0]);
}
