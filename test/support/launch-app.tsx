import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { App } from '@/app';

import { prepareServices } from './test-services';

/** Lets pending promises, and timers due within `durationMs`, run and render. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderApp(services) {
  render(<App services={services} />);
  await advanceTime();
  await advanceTime();
}

/** Renders the real app on fakes, and returns them. Takes the options of `prepareServices`. */
export async function launchApp(options) {
  const services = await prepareServices(options);
  await renderApp(services);
  return services;
}

export async function restartApp(services) {
  screen.unmount();
  await renderApp(services);
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export async function pressButton(name) {
  await pressElement(screen.getByRole('button', { name }));
}

export async function selectOption(name) {
  await pressElement(screen.getByRole('radio', { name }));
}

export async function openTab(name) {
  await pressElement(screen.getByLabelText(name));
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Answers the open date or time picker with a local ISO 8601 date and time. */
export async function pickDateTime(mode, text) {
  const { onChange, onClose } = screen.getByTestId(`${mode}-picker`).props;
  act(() => {
    onChange(new Date(text));
    onClose();
  });
  await advanceTime();
}

export async function fireGesture(
  testId,
  events = [{ state: State.BEGAN }, { state: State.ACTIVE }, { state: State.END }],
) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime();
}

/** Completes a hold on a tracker's card, or on Detail's button for `log-button`. */
export async function holdToLog(trackerId) {
  await fireGesture(`hold-${trackerId}`);
}

export async function openDetail(trackerId) {
  await fireGesture(`tap-${trackerId}`);
}

export async function fireAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

export function getCard(name) {
  return screen.getByRole('button', { name: new RegExp(`^${name},`) });
}

/** Returns the names on Home's cards, from top to bottom. */
export function getCardNames() {
  const getListIndex = (element) =>
    element ? (element.props.index ?? getListIndex(element.parent)) : 0;
  return screen
    .queryAllByTestId('tracker-card')
    .sort((a, b) => getListIndex(a) - getListIndex(b))
    .map((card) => card.props['aria-label'].split(',')[0]);
}
