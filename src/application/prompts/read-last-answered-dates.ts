import type { Runtime } from '@/application/runtime/runtime';
import type { CalendarDate } from '@/domain/calendar-date';
import { convertToLocalDateTime } from '@/domain/local-time';
import { listLatestPromptAnswers } from '@/infrastructure/database/entry-repository';

/** Returns, by prompt id, the local date on which its latest answer was first saved. */
export async function readLastAnsweredDates({
  database,
  clock,
}: Runtime): Promise<Map<string, CalendarDate>> {
  const answers = await listLatestPromptAnswers(database);
  return new Map(
    answers.map(({ promptId, answeredAt }) => [
      promptId,
      convertToLocalDateTime(Date.parse(answeredAt), clock).date,
    ]),
  );
}
