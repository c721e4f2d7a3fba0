import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/shared/components/button';
import { Sheet } from '@/shared/components/sheet';
import { useAppStateListener } from '@/shared/hooks/use-app-state-listener';
import { useActiveColorScheme, useColors } from '@/shared/theme/theme';

import type { DateTimePickerProps } from './date-time-picker';

// Android replaces a missing minimum with 1970 when a maximum is set.
const EARLIEST_DATE = '1900-01-01';

interface NativeOptions {
  mode: DateTimePickerProps['mode'];
  value: Date;
  timeZoneName: string;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** The native picker runs in UTC, so neither the phone's zone nor Hermes's copy shifts a value. */
function createNativeOptions({
  mode,
  initialValue,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): NativeOptions {
  if (mode === 'time') {
    return { mode, timeZoneName: 'UTC', value: new Date(`2000-01-01T${initialValue}:00Z`) };
  }
  return {
    mode,
    timeZoneName: 'UTC',
    value: new Date(`${initialValue}T12:00:00Z`),
    minimumDate: new Date(`${minimumDate ?? EARLIEST_DATE}T12:00:00Z`),
    maximumDate: maximumDate ? new Date(`${maximumDate}T12:00:00Z`) : undefined,
  };
}

function confirmSelection({ mode, onClose, onConfirm }: DateTimePickerProps, date: Date): void {
  const isoText = date.toISOString();
  onClose();
  onConfirm(mode === 'date' ? isoText.slice(0, 10) : isoText.slice(11, 16));
}

function AndroidPicker(props: DateTimePickerProps): ReactNode {
  const { mode, isYearFirst, onClose } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...createNativeOptions(props),
      startOnYearSelection: isYearFirst,
      onValueChange: (_event, date) => confirmSelection(props, date),
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  // The dialog is a separate window, which the lock screen cannot cover.
  useAppStateListener((appState) => {
    if (appState === 'background') onClose();
  });
  return null;
}

function IosPicker(props: DateTimePickerProps): ReactNode {
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const options = createNativeOptions(props);
  const [value, setValue] = useState(options.value);
  return (
    // The sheet's swipe gesture would capture drags on the picker's wheels.
    <Sheet title={props.title} isSwipeEnabled={false} onClose={props.onClose}>
      <NativeDateTimePicker
        {...options}
        value={value}
        display={props.mode === 'time' || props.isYearFirst ? 'spinner' : 'inline'}
        accentColor={colors.accent}
        themeVariant={colorScheme}
        style={styles.picker}
        onValueChange={(_event, date) => setValue(date)}
      />
      <Button label="Done" onPress={() => confirmSelection(props, value)} />
    </Sheet>
  );
}

export const DeviceDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
