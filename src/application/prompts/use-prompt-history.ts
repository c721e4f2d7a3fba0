import { useQuery } from '@tanstack/react-query';

import { readStartedPrograms } from '@/application/programs/read-started-programs';
import { type Runtime, useRuntime } from '@/application/runtime/runtime';
import type { CalendarDate } from '@/domain/calendar-date';
import { convertToLocalDateTime } from '@/domain/local-time';
import type { StartedProgram } from '@/domain/program-progress';
import { listLatestPromptAnswers } from '@/infrastructure/database/entry-repository';

/** Only arrays and plain objects, so that the query keeps its identity when nothing changed. */
interface PromptHistory {
  /** For each answered prompt, the local date on which its latest answer was first saved. */
  lastAnsweredDates: [promptId: string, date: CalendarDate][];
  startedPrograms: StartedProgram[];
}

async function readPromptHistory(runtime: Runtime): Promise<PromptHistory> {
  const [answers, startedPrograms] = await Promise.all([
    listLatestPromptAnswers(runtime.database),
    readStartedPrograms(runtime),
  ]);
  return {
    lastAnsweredDates: answers.map(({ promptId, answeredAt }) => [
      promptId,
      convertToLocalDateTime(Date.parse(answeredAt), runtime.clock).date,
    ]),
    startedPrograms,
  };
}

/** Unlike a screen query, this stays current whichever screen has focus: the widget needs it. */
export function usePromptHistory(): PromptHistory | undefined {
  const runtime = useRuntime();
  return useQuery({ queryKey: ['promptHistory'], queryFn: () => readPromptHistory(runtime) }).data;
}
