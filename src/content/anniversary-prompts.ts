import type { Anniversary, AnniversaryKind } from '@/domain/anniversary';
import { type CalendarDate, getDayNumber } from '@/domain/calendar-date';
import type { Prompt } from '@/domain/prompt';

/** These prompts bypass the prompt filter, so none may make an assumption. */
function createPrompt(idSuffix: string, text: string): Prompt {
  const id = `anniversary-${idSuffix}`;
  return { id, text, theme: 'loss', assumptions: [], programId: null, programDay: null };
}

/** Keyed by the number of days until the anniversary. */
const ADVANCE_PROMPTS: Record<number, Prompt> = {
  7: createPrompt('7', 'What comes up when you think about that day?'),
  6: createPrompt('6', 'Would you like to mark the day, or let it pass quietly?'),
  5: createPrompt('5', 'Is there anyone you’d like to tell that this date is near?'),
  4: createPrompt('4', 'What could you take off your list that day?'),
  3: createPrompt('3', 'Where would you like to be when the day comes?'),
  2: createPrompt('2', 'What do you wish people understood about this date?'),
  1: createPrompt('1', 'What would make tomorrow a little gentler on you?'),
};

const SAME_DAY_PROMPTS: Record<AnniversaryKind, Prompt> = {
  birth: createPrompt('birth', 'What is their birthday like for you this year?'),
  death: createPrompt('death', 'What would you like to say today, to them or to yourself?'),
};

export const ANNIVERSARY_PROMPTS: readonly Prompt[] = [
  ...Object.values(ADVANCE_PROMPTS),
  ...Object.values(SAME_DAY_PROMPTS),
];

export function selectAnniversaryPrompt(
  { kind, date }: Anniversary,
  currentDate: CalendarDate,
): Prompt {
  const remainingDayCount = getDayNumber(date) - getDayNumber(currentDate);
  return ADVANCE_PROMPTS[remainingDayCount] ?? SAME_DAY_PROMPTS[kind];
}
