import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { OverlayHost } from '@/shared/overlay/overlay-host';
import { appStateMock } from '@test/mocks/app-state.mock';

import { DeviceDateTimePicker } from './device-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

jest.useFakeTimers();

function renderPicker(props) {
  const callbacks = { onConfirm: jest.fn(), onClose: jest.fn() };
  render(<DeviceDateTimePicker title="Picker" {...callbacks} {...props} />, {
    wrapper: OverlayHost,
  });
  const nativePicker = Platform.OS === 'ios' ? NativeDateTimePicker : DateTimePickerAndroid.open;
  return { ...callbacks, nativeOptions: nativePicker.mock.lastCall[0] };
}

describe('DeviceDateTimePicker', () => {
  it('passes the date in UTC, with a minimum before 1970', () => {
    const { nativeOptions } = renderPicker({ mode: 'date', initialValue: '1951-03-04' });

    expect(nativeOptions).toMatchObject({
      timeZoneName: 'UTC',
      value: new Date('1951-03-04T12:00:00Z'),
      minimumDate: new Date('1900-01-01T12:00:00Z'),
    });
  });

  it.each([
    ['date', '2027-03-15', '2027-03-10'],
    ['time', '20:00', '21:30'],
  ])('confirms the selected %s', (mode, initialValue, expectedValue) => {
    const { nativeOptions, onConfirm } = renderPicker({ mode, initialValue });

    act(() => nativeOptions.onValueChange({}, new Date('2027-03-10T21:30:00Z')));
    if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm).toHaveBeenCalledWith(expectedValue);
  });

  it('closes in the background only on Android, where the lock cannot cover it', () => {
    const { onClose } = renderPicker({ mode: 'time', initialValue: '20:00' });

    act(() => appStateMock.emitChange('background'));

    expect(onClose).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
  });
});
