import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { App } from '@/app';

import { getButton, getOption } from './queries';
import { prepareServices } from './test-services';

/** Lets pending promises, and timers due within `durationMs`, run and render. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Calls the synchronous `change` inside `act`, then lets its effects run and render. */
export async function applyChange(change) {
  act(change);
  await advanceTime();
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
  await pressElement(getButton(name));
}

export async function selectOption(name) {
  await pressElement(getOption(name));
}

/** Calls `launchApp` with `options`, opens Settings and returns the fakes. */
export async function openSettings(options) {
  const services = await launchApp(options);
  await pressButton('Settings');
  return services;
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
  await applyChange(() => {
    onChange(new Date(text));
    onClose();
  });
}

export async function fireGesture(
  testId,
  events = [{ state: State.BEGAN }, { state: State.ACTIVE }, { state: State.END }],
) {
  await applyChange(() => fireGestureHandler(getByGestureTestId(testId), events));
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
