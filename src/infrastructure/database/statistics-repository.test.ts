import { createEntry, createMoodLog } from '@test/helpers/records';
import { createSeededRuntime } from '@test/helpers/seeded-services';

import {
  getEntryTotals,
  listDayEntryCounts,
  listEmotionCounts,
  listMoodPoints,
  listRecordYears,
  listStageCounts,
} from './statistics-repository';

const RANGE = { startDate: '2027-03-01', endDate: '2027-03-10' };

let database;

beforeAll(async () => {
  ({ database } = await createSeededRuntime({
    moodLogs: [
      createMoodLog({ date: '2027-03-11', emotions: ['Numb'] }),
      createMoodLog({ date: '2027-03-10', score: 5, emotions: ['Tired', 'Numb'] }),
      createMoodLog({ date: '2027-03-01', score: 1, emotions: ['Tired', 'Angry'] }),
      createMoodLog({ date: '2019-02-28', emotions: ['Numb'] }),
    ],
    entries: [
      createEntry({ entryDate: '2021-02-28', stage: 'anger' }),
      createEntry({ entryDate: '2027-03-01', stage: 'unsure' }),
      createEntry({ entryDate: '2027-03-10', stage: 'unsure' }),
      createEntry({ entryDate: '2027-03-10', stage: 'denial' }),
      createEntry({ entryDate: '2027-03-10' }),
      createEntry({ entryDate: '2027-03-11', stage: 'anger' }),
    ],
  }));
});

describe('the statistics repository', () => {
  it('lists the check-ins of an inclusive range in date order', async () => {
    expect(await listMoodPoints(database, RANGE)).toEqual([
      { date: '2027-03-01', score: 1 },
      { date: '2027-03-10', score: 5 },
    ]);
  });

  it('sorts every stage by count, then by name', async () => {
    expect(await listStageCounts(database, RANGE)).toEqual([
      { stage: 'unsure', count: 2 },
      { stage: 'denial', count: 1 },
      { stage: 'acceptance', count: 0 },
      { stage: 'anger', count: 0 },
      { stage: 'bargaining', count: 0 },
      { stage: 'depression', count: 0 },
    ]);
  });

  it('limits the emotions to the most frequent', async () => {
    expect(await listEmotionCounts(database, RANGE, 2)).toEqual([
      { emotion: 'Tired', count: 2 },
      { emotion: 'Angry', count: 1 },
    ]);
  });

  it('counts the entries and the days that have one', async () => {
    expect(await getEntryTotals(database, RANGE)).toEqual({ entryCount: 4, entryDayCount: 2 });
  });

  it('counts the entries of each day', async () => {
    expect(await listDayEntryCounts(database, RANGE)).toEqual([
      { date: '2027-03-01', count: 1 },
      { date: '2027-03-10', count: 3 },
    ]);
  });

  it('lists the years that have a check-in or an entry', async () => {
    expect(await listRecordYears(database)).toEqual(['2019', '2021', '2027']);
  });

  it.each([listMoodPoints, listStageCounts, listEmotionCounts, getEntryTotals, listDayEntryCounts])(
    '%p searches an index by date',
    async (readStatistic) => {
      const executor = { queryRows: jest.fn(async () => []) };
      await readStatistic(executor, RANGE, 1);
      const [sql, parameters] = executor.queryRows.mock.lastCall;

      const plan = await database.queryRows(`EXPLAIN QUERY PLAN ${sql}`, parameters);

      expect(plan.map(({ detail }) => detail).join('\n')).toMatch(/SEARCH .* INDEX .*date>\? AND/);
    },
  );
});
