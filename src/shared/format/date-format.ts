const FORMAT_OPTIONS = {
  weekday: { weekday: 'long' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  shortMonthYear: { month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'long' },
  shortDayMonth: { day: 'numeric', month: 'short' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  shortWeekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  shortWeekday: { weekday: 'short' },
  shortDate: { day: 'numeric', month: 'short', year: 'numeric' },
  longDate: { day: 'numeric', month: 'long', year: 'numeric' },
  fullDate: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMAT_OPTIONS;
export type DateFormatName = Exclude<FormatName, 'time'>;

// Constructing a formatter is slow on Hermes.
const formatters: Partial<Record<FormatName, Intl.DateTimeFormat>> = {};

/** The inputs are already local, so they are formatted as UTC and no zone can shift them. */
function getFormatter(name: FormatName): Intl.DateTimeFormat {
  return (formatters[name] ??= new Intl.DateTimeFormat(undefined, {
    ...FORMAT_OPTIONS[name],
    // Month ranges are Gregorian, so their names must be too, whatever the locale's calendar is.
    calendar: 'gregory',
    timeZone: 'UTC',
  }));
}

/** Formats a `YYYY-MM-DD` date in the phone's locale. */
export function formatDate(date: string, formatName: DateFormatName): string {
  return getFormatter(formatName).format(Date.parse(date));
}

/** Formats an `HH:mm` time in the phone's locale. */
export function formatTime(time: string): string {
  return getFormatter('time').format(Date.parse(`2000-01-01T${time}:00Z`));
}

/** Formats an inclusive range as "start – end", or as one date if both ends format alike. */
export function formatDateRange(
  { startDate, endDate }: { startDate: string; endDate: string },
  formatName: DateFormatName,
): string {
  const startText = formatDate(startDate, formatName);
  const endText = formatDate(endDate, formatName);
  return startText === endText ? startText : `${startText} – ${endText}`;
}
