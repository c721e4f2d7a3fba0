import { addDays, type CalendarDate, getDayNumber } from './calendar-date';
import { selectProgramPrompt, type StartedProgram } from './program-progress';
import type { Prompt } from './prompt';
import { filterPromptsByTags, omitHiddenPrompts, type PromptFilter } from './prompt-filter';
import type { Settings } from './settings';

const ANSWER_COOLDOWN_DAY_COUNT = 60;

export interface PromptSelectionState {
  /** The non-program prompts, in bundled order. */
  prompts: readonly Prompt[];
  /** The date of the latest saved entry for each answered prompt id. */
  lastAnsweredDates: ReadonlyMap<string, CalendarDate>;
  settings: Pick<Settings, 'lastPromptDate' | 'todayPromptId'> & PromptFilter;
  /** Empty when the plan locks programs. */
  startedPrograms: readonly StartedProgram[];
}

function rotatePrompts(prompts: readonly Prompt[], startIndex: number): Prompt[] {
  return [...prompts.slice(startIndex), ...prompts.slice(0, startIndex)];
}

/**
 * Lists the selectable prompts from the date's index on. Tags apply before the index is computed:
 * skipping a run of excluded prompts would select the same prompt on consecutive days.
 */
function listCandidates({ prompts, settings }: PromptSelectionState, date: CalendarDate): Prompt[] {
  const allowedPrompts = filterPromptsByTags(prompts, settings.excludedPromptTags);
  const startIndex = getDayNumber(date) % allowedPrompts.length;
  return omitHiddenPrompts(rotatePrompts(allowedPrompts, startIndex), settings.hiddenPromptIds);
}

/** Returns the first candidate outside its cooldown, or else the least recently answered one. */
function findEligiblePrompt(
  candidates: readonly Prompt[],
  { lastAnsweredDates }: PromptSelectionState,
  date: CalendarDate,
): Prompt {
  const latestEligibleDate = addDays(date, -ANSWER_COOLDOWN_DAY_COUNT);
  const getAnsweredDate = (prompt: Prompt): string => lastAnsweredDates.get(prompt.id) ?? '';
  return (
    candidates.find((prompt) => getAnsweredDate(prompt) <= latestEligibleDate) ??
    candidates.reduce((oldest, prompt) =>
      getAnsweredDate(prompt) < getAnsweredDate(oldest) ? prompt : oldest,
    )
  );
}

/** Returns the prompt pinned to `date`, or else the first eligible one from the date's index. */
export function selectDailyPrompt(state: PromptSelectionState, date: CalendarDate): Prompt {
  const { settings } = state;
  const pinnedPromptId = settings.lastPromptDate === date ? settings.todayPromptId : null;
  const candidates = listCandidates(state, date);
  return (
    candidates.find((prompt) => prompt.id === pinnedPromptId) ??
    findEligiblePrompt(candidates, state, date)
  );
}

/** Returns the first eligible prompt after the daily prompt, or the daily prompt if it is the only one. */
export function selectNextPrompt(state: PromptSelectionState, date: CalendarDate): Prompt {
  const candidates = listCandidates(state, date);
  const currentPrompt = selectDailyPrompt(state, date);
  const otherPrompts = rotatePrompts(candidates, candidates.indexOf(currentPrompt)).slice(1);
  return otherPrompts.length > 0 ? findEligiblePrompt(otherPrompts, state, date) : currentPrompt;
}

/** Returns the prompt that Today and the widget show on `date`. */
export function selectPromptForDate(state: PromptSelectionState, date: CalendarDate): Prompt {
  return selectProgramPrompt(state.startedPrograms, date) ?? selectDailyPrompt(state, date);
}
