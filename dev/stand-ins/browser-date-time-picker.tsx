import { type ReactNode, useRef } from 'react';

import type { DateTimePickerProps } from '@/infrastructure/platform/date-time-picker';
import { Button } from '@/shared/components/button';
import { Sheet } from '@/shared/components/sheet';

export function BrowserDateTimePicker({
  mode,
  title,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onClose,
}: DateTimePickerProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmSelection(): void {
    const input = inputRef.current;
    if (!input?.reportValidity()) return;
    onClose();
    onConfirm(input.value);
  }

  return (
    <Sheet title={title} isSwipeEnabled={false} onClose={onClose}>
      <input
        ref={inputRef}
        required
        className="date-input"
        type={mode}
        aria-label={title}
        defaultValue={initialValue}
        min={minimumDate ?? undefined}
        max={maximumDate ?? undefined}
      />
      <Button label="Done" onPress={confirmSelection} />
    </Sheet>
  );
}
