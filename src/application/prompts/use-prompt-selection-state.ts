import { useMemo } from 'react';

import { usePlanAccess } from '@/application/plan/plan-access';
import { useSettings } from '@/application/settings/settings';
import { DAILY_PROMPTS } from '@/content/daily-prompts';
import type { PromptSelectionState } from '@/domain/daily-prompt';
import { isFeatureLocked } from '@/domain/plan-access';

import { usePromptHistory } from './use-prompt-history';

/** Returns the input of `selectPromptForDate`. Its identity changes only when a source does. */
export function usePromptSelectionState(): PromptSelectionState | undefined {
  const history = usePromptHistory();
  const settings = useSettings();
  const areProgramsLocked = isFeatureLocked(usePlanAccess(), 'programs');
  return useMemo(
    () =>
      history && {
        prompts: DAILY_PROMPTS,
        lastAnsweredDates: new Map(history.lastAnsweredDates),
        settings,
        startedPrograms: areProgramsLocked ? [] : history.startedPrograms,
      },
    [history, settings, areProgramsLocked],
  );
}
