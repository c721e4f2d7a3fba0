import { useEffect } from 'react';

import { useCurrentDate } from '@/application/date/use-current-date';
import { useRuntime } from '@/application/runtime/runtime';
import { useOperation } from '@/application/runtime/use-operation';
import { useScreenQuery } from '@/application/runtime/use-screen-query';
import { updateSettings, useSettings } from '@/application/settings/settings';
import { DAILY_PROMPTS } from '@/content/daily-prompts';
import { selectDailyPrompt, selectNextPrompt } from '@/domain/daily-prompt';
import type { Prompt } from '@/domain/prompt';

import { readLastAnsweredDates } from './read-last-answered-dates';

export interface TodayPrompt {
  prompt: Prompt;
  isAnswered: boolean;
  pinNextPrompt: () => void;
}

/** Returns the day's prompt and pins it, so that answering it does not replace it. */
export function useTodayPrompt(): TodayPrompt | undefined {
  const runtime = useRuntime();
  const currentDate = useCurrentDate();
  const settings = useSettings();
  const settingsUpdate = useOperation(updateSettings);
  const lastAnsweredDates = useScreenQuery(['lastAnsweredDates'], readLastAnsweredDates);
  const state = lastAnsweredDates && { prompts: DAILY_PROMPTS, lastAnsweredDates, settings };
  const prompt = state && selectDailyPrompt(state, currentDate);
  const isPinned = settings.lastPromptDate === currentDate && settings.todayPromptId === prompt?.id;

  useEffect(() => {
    if (!prompt || isPinned) return;
    // The prompt is derived from the date, so it is still shown if the write fails.
    updateSettings(runtime, { lastPromptDate: currentDate, todayPromptId: prompt.id }).catch(
      () => undefined,
    );
  }, [runtime, currentDate, prompt, isPinned]);

  if (!state || !prompt) return undefined;
  return {
    prompt,
    isAnswered: state.lastAnsweredDates.get(prompt.id) === currentDate,
    pinNextPrompt: () =>
      settingsUpdate.mutate({
        lastPromptDate: currentDate,
        todayPromptId: selectNextPrompt(state, currentDate).id,
      }),
  };
}
