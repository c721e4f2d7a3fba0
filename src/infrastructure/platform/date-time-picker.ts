import type { CalendarDate } from '@/domain/calendar-date';

/** The props of a modal picker that is open while mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` in date mode and `HH:mm` in time mode, as is the argument of `onConfirm`. */
  initialValue: string;
  minimumDate?: CalendarDate | null;
  maximumDate?: CalendarDate | null;
  /** Makes the year the first choice, for a date that is decades away. */
  isYearFirst?: boolean;
  onConfirm: (value: string) => void;
  /** Called on cancellation, and before `onConfirm`. */
  onClose: () => void;
}
