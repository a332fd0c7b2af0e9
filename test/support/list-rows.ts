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
