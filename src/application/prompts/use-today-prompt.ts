import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useCurrentDate } from '@/application/date/use-current-date';
import { useRuntime } from '@/application/runtime/runtime';
import { useOperation } from '@/application/runtime/use-operation';
import { updateSettings } from '@/application/settings/settings';
import { selectDailyPrompt, selectNextPrompt, selectPromptForDate } from '@/domain/daily-prompt';
import { findCurrentProgram, type StartedProgram } from '@/domain/program-progress';
import type { Prompt } from '@/domain/prompt';

import { usePromptSelectionState } from './use-prompt-selection-state';

export interface TodayPrompt {
  prompt: Prompt;
  /** The program that `prompt` belongs to, if any. */
  currentProgram: StartedProgram | undefined;
  isAnswered: boolean;
  /** False when the prompt filter leaves only one daily prompt. */
  hasNextPrompt: boolean;
  pinNextPrompt: () => void;
  /** Hides the daily prompt and pins the next one. */
  hidePrompt: () => void;
}

/** Pins `promptId` to the current date, so that answering it does not replace it. */
function useDailyPromptPin(promptId: string | undefined): void {
  const runtime = useRuntime();
  const currentDate = useCurrentDate();
  const { settings, isCorrupt } = useStore(runtime.settingsStore);
  const isPinned = settings.lastPromptDate === currentDate && settings.todayPromptId === promptId;

  useEffect(() => {
    if (promptId === undefined || isPinned || isCorrupt) return;
    // The prompt is derived from the date, so it is still shown if the write fails.
    updateSettings(runtime, { lastPromptDate: currentDate, todayPromptId: promptId }).catch(
      () => undefined,
    );
  }, [runtime, currentDate, promptId, isPinned, isCorrupt]);
}

export function useTodayPrompt(): TodayPrompt | undefined {
  const currentDate = useCurrentDate();
  const settingsUpdate = useOperation(updateSettings);
  const state = usePromptSelectionState();
  useDailyPromptPin(state && selectDailyPrompt(state, currentDate).id);

  if (!state) return undefined;
  const prompt = selectPromptForDate(state, currentDate);
  const currentProgram = findCurrentProgram(state.startedPrograms, currentDate);
  // A program's own date applies, because an answer from before a restart does not count.
  const answeredDate = currentProgram
    ? currentProgram.progress.lastAnsweredOn
    : state.lastAnsweredDates.get(prompt.id);
  const nextPrompt = selectNextPrompt(state, currentDate);
  const nextPromptPin = { lastPromptDate: currentDate, todayPromptId: nextPrompt.id };
  return {
    prompt,
    currentProgram,
    isAnswered: answeredDate === currentDate,
    hasNextPrompt: nextPrompt !== prompt,
    pinNextPrompt: () => settingsUpdate.mutate(nextPromptPin),
    hidePrompt: () =>
      settingsUpdate.mutate(({ hiddenPromptIds }) => ({
        ...nextPromptPin,
        hiddenPromptIds: [...hiddenPromptIds, prompt.id],
      })),
  };
}
