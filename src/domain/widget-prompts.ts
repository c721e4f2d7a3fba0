import { z } from 'zod';

import { addDays, type CalendarDate, calendarDateSchema } from './calendar-date';
import { type PromptSelectionState, selectPromptForDate } from './daily-prompt';

const UPCOMING_DAY_COUNT = 60;

export const datedPromptSchema = z.object({ date: calendarDateSchema, text: z.string() });

export type DatedPrompt = z.infer<typeof datedPromptSchema>;

interface WidgetPrompts {
  /** The text for the date of the last write, or `null` before the first write. */
  prompt: string | null;
  upcomingPrompts: readonly DatedPrompt[];
}

/** Returns the prompts of the dates after `currentDate`, assuming that `state` does not change. */
export function listUpcomingPrompts(
  state: PromptSelectionState,
  currentDate: CalendarDate,
): DatedPrompt[] {
  return Array.from({ length: UPCOMING_DAY_COUNT }, (_, index) => {
    const date = addDays(currentDate, index + 1);
    return { date, text: selectPromptForDate(state, date).text };
  });
}

/**
 * Returns the text that the widget shows on `date`, or `null` if none is stored for it.
 * targets/prompt-widget/StoredPrompts.swift applies the same rule.
 */
export function findWidgetText(
  { prompt, upcomingPrompts }: WidgetPrompts,
  date: CalendarDate,
): string | null {
  const [firstUpcomingPrompt] = upcomingPrompts;
  if (!firstUpcomingPrompt || date < firstUpcomingPrompt.date) return prompt;
  return upcomingPrompts.find((upcomingPrompt) => upcomingPrompt.date === date)?.text ?? null;
}
