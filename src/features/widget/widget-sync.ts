import { useCallback, useEffect, useState } from 'react';

import { useCurrentDate } from '@/application/date/use-current-date';
import { usePromptSelectionState } from '@/application/prompts/use-prompt-selection-state';
import { useRuntime } from '@/application/runtime/runtime';
import { selectPromptForDate } from '@/domain/daily-prompt';
import { listUpcomingPrompts } from '@/domain/widget-prompts';
import { createTaskQueue } from '@/shared/async/task-queue';
import { useAppStateListener } from '@/shared/hooks/use-app-state-listener';

/**
 * Writes the widget's prompts at launch, on foreground, at midnight and when their selection
 * changes. It needs no screen and writes no settings, so it also runs while the journal is locked.
 * As a component, its updates do not render the navigator again.
 */
export function WidgetSync(): null {
  const { widgetStore } = useRuntime();
  const currentDate = useCurrentDate();
  const state = usePromptSelectionState();
  // The queue prevents an earlier write from completing after a later one.
  const [enqueueTask] = useState(createTaskQueue);

  const writePrompts = useCallback(() => {
    if (!state) return;
    // A failed write must not interrupt the journal. The next foreground repeats it.
    enqueueTask(async () => {
      await widgetStore.setPrompt(selectPromptForDate(state, currentDate).text);
      await widgetStore.setUpcomingPrompts(listUpcomingPrompts(state, currentDate));
    }).catch(() => undefined);
  }, [enqueueTask, widgetStore, state, currentDate]);

  useEffect(writePrompts, [writePrompts]);

  useAppStateListener((appState) => {
    if (appState === 'active') writePrompts();
  });

  return null;
}
