import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceDatePicker } from '../date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDatePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
  getLocales: () => [{ languageTag: 'de-DE' }],
}));

const PICKED_DATE = new Date(2027, 0, 5);

function renderPicker() {
  jest.clearAllMocks();
  const props = {
    mode: 'date',
    value: new Date(2027, 0, 10),
    maximumDate: new Date(2027, 0, 11),
    colorScheme: 'dark',
    accentColor: '#7DBCFF',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  render(<DeviceDatePicker {...props} />);
  return props;
}

if (Platform.OS === 'android') {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.calls[0][0];

  test("the dialog opens once, with the bounds and the phone's clock format", () => {
    const props = renderPicker();

    screen.rerender(<DeviceDatePicker {...props} value={PICKED_DATE} />);

    expect(DateTimePickerAndroid.open.mock.calls).toEqual([
      [expect.objectContaining({ maximumDate: props.maximumDate, is24Hour: true })],
    ]);
  });

  test('confirming the dialog reports the date and closes', () => {
    const { onChange, onClose } = renderPicker();

    getDialogOptions().onValueChange({}, PICKED_DATE);

    expect([onChange.mock.calls, onClose.mock.calls.length]).toEqual([[[PICKED_DATE]], 1]);
  });

  test('dismissing the dialog closes without a date', () => {
    const { onChange, onClose } = renderPicker();

    getDialogOptions().onDismiss();

    expect([onChange.mock.calls, onClose.mock.calls.length]).toEqual([[], 1]);
  });
} else {
  const getNativeProps = () => screen.UNSAFE_getByType('NativeDatePicker').props;

  test("the calendar is inline, in the app's color scheme", () => {
    renderPicker();

    expect(getNativeProps()).toMatchObject({ display: 'inline', themeVariant: 'dark' });
  });

  test('a change reports the date and stays open', () => {
    const { onChange, onClose } = renderPicker();

    getNativeProps().onValueChange({}, PICKED_DATE);

    expect([onChange.mock.calls, onClose.mock.calls.length]).toEqual([[[PICKED_DATE]], 0]);
  });
}
