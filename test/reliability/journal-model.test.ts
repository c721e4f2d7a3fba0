import fc from 'fast-check';

import { countEntriesInMonth } from '@/application/entries/count-entries-in-month';
import { deleteJournalEntry } from '@/application/entries/delete-journal-entry';
import { loadEditorDocument } from '@/application/entries/load-editor-document';
import { saveJournalEntry } from '@/application/entries/save-journal-entry';
import { saveMoodScore } from '@/application/mood/mood-operations';
import { getCurrentPlanAccess } from '@/application/plan/plan-access';
import { startRuntime, stopRuntime } from '@/application/runtime/start-runtime';
import { createMoodSelection } from '@/domain/draft';
import { getRemainingEntryCount } from '@/domain/plan-access';
import { findMoodLog } from '@/infrastructure/database/mood-log-repository';
import { countRows } from '@/infrastructure/database/sql-statements';
import { listTimelinePage } from '@/infrastructure/database/timeline-repository';
import { getCurrentDate, getCurrentTimestamp } from '@/infrastructure/platform/clock';
import { createSeededRuntime } from '@test/helpers/seeded-services';

import { JournalModel } from './journal-model';

// At 01:30 in Tokyo the UTC date is still the previous day, and sometimes the previous month.
const LOCAL_TIME = 'T01:30:00+09:00';

async function saveFromEditor(runtime, target, { body, score }) {
  const { initialDraft } = await loadEditorDocument(runtime, target);
  const moodLog = await findMoodLog(runtime.database, initialDraft.entryDate);
  const moodSelection =
    score === null
      ? initialDraft.moodSelection
      : createMoodSelection(score, moodLog, getCurrentTimestamp(runtime.clock));
  const error = await saveJournalEntry(runtime, { ...initialDraft, body, moodSelection }).catch(
    (reason) => reason,
  );
  return { id: initialDraft.id, error };
}

/** Each step applies one command to both the model and the app. */
const STEPS = {
  async saveEntry({ model, runtime }, command) {
    const { id, error } = await saveFromEditor(runtime, {}, command);
    const isAllowed = model.saveEntry(id, command.body, command.score);
    expect(error?.code).toBe(isAllowed ? undefined : 'QuotaExceeded');
  },

  async saveManyEntries(context, command) {
    for (let index = 0; index < 9; index += 1) await STEPS.saveEntry(context, command);
  },

  async editEntry({ model, runtime }, command) {
    const entry = model.listVisibleEntries()[command.entryIndex];
    if (!entry) return;
    model.editEntry(entry, command.body, command.score);
    await saveFromEditor(runtime, { id: entry.id }, command);
  },

  async deleteEntry({ model, runtime }, { entryIndex }) {
    const entry = model.listVisibleEntries()[entryIndex];
    if (!entry) return;
    model.deleteEntry(entry);
    await deleteJournalEntry(runtime, entry.id);
  },

  async logMood({ model, runtime }, { score }) {
    model.logMood(model.currentDate, score ?? 3);
    await saveMoodScore(runtime, { date: getCurrentDate(runtime.clock), score: score ?? 3 });
  },

  async changePlan({ model, runtime }) {
    model.isPremium = !model.isPremium;
    runtime.billing.setMode(model.isPremium ? 'premium' : 'lapsed');
    await runtime.entitlementStore.getState().refreshEntitlement();
  },

  async changeDate({ model, runtime }, { dayOffset }) {
    model.currentDate = model.getRelativeDate(dayOffset);
    runtime.clock.setTime(model.currentDate + LOCAL_TIME);
  },

  async restartApp(context) {
    await stopRuntime(context.runtime);
    context.runtime = await startRuntime(context.runtime, jest.fn());
  },
};

const commandArbitrary = fc.record({
  stepName: fc.constantFrom(...Object.keys(STEPS)),
  body: fc.lorem({ maxCount: 3 }),
  score: fc.option(fc.integer({ min: 1, max: 5 }), { freq: 2 }),
  entryIndex: fc.nat(8),
  dayOffset: fc.constantFrom(-1, 1, 2, 29, 30),
});

async function readObservableState(runtime) {
  const { clock, database } = runtime;
  const access = getCurrentPlanAccess(runtime);
  const visibleEntries = {};
  let cursor = null;
  do {
    const page = await listTimelinePage(
      database,
      { startDate: access.earliestVisibleDate },
      cursor,
    );
    for (const { id, entryDate, excerpt, moodScore } of page.entries)
      visibleEntries[id] = [entryDate, excerpt, moodScore];
    cursor = page.nextCursor;
  } while (cursor);
  const moodLogs = await database.queryRows('SELECT date, score FROM mood_logs');
  const monthEntryCount = await countEntriesInMonth(database, getCurrentDate(clock), clock);
  return {
    remainingEntryCount: getRemainingEntryCount(access, monthEntryCount),
    storedEntryCount: await countRows(database, 'entries'),
    scoresByDate: Object.fromEntries(moodLogs.map(({ date, score }) => [date, score])),
    visibleEntries,
  };
}

it('agrees with the reference model after each step of a random sequence', async () => {
  const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 60, size: 'max' });
  const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
    const context = {
      model: new JournalModel('2027-03-30'),
      runtime: await createSeededRuntime({
        now: `2027-03-30${LOCAL_TIME}`,
        timeZone: 'Asia/Tokyo',
      }),
    };

    for (const command of commands) {
      await STEPS[command.stepName](context, command);

      expect(await readObservableState(context.runtime)).toEqual(
        context.model.getObservableState(),
      );
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 60 });
});
