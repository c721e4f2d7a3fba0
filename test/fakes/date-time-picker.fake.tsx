import { TextInput } from 'react-native';

import { Sheet } from '@/shared/components/sheet';

/** Like a native picker, it ignores a date outside its bounds. */
export function FakeDateTimePicker({ title, minimumDate, maximumDate, onConfirm, onClose }) {
  function selectValue(value) {
    onClose();
    if ((minimumDate && value < minimumDate) || (maximumDate && value > maximumDate)) return;
    onConfirm(value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <TextInput aria-label="Picker value" onChangeText={selectValue} />
    </Sheet>
  );
}
