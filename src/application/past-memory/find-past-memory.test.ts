import { listDates } from '@/domain/calendar-date';
import { getPlanAccess } from '@/domain/plan-access';
import { createPhotoMemory, createTextMemory } from '@test/helpers/memorial-records';
import { createEntries, createEntry, createLovedOne } from '@test/helpers/records';
import { createSeededRuntime } from '@test/helpers/seeded-services';

import { findPastMemory } from './find-past-memory';

const DATE = '2027-03-15';
const LOVED_ONE = createLovedOne();
const FREE_ACCESS = getPlanAccess(false, DATE);

describe('findPastMemory', () => {
  it.each([
    { entryDate: '2027-03-15', isPremium: true, expected: false },
    { entryDate: '2027-02-14', isPremium: false, expected: true },
    { entryDate: '2027-02-13', isPremium: false, expected: false },
    { entryDate: '2027-02-13', isPremium: true, expected: true },
  ])(
    'selects an entry of $entryDate with isPremium $isPremium: $expected',
    async ({ entryDate, isPremium, expected }) => {
      const runtime = await createSeededRuntime({ entries: [createEntry({ entryDate })] });

      const pastMemory = await findPastMemory(runtime, DATE, getPlanAccess(isPremium, DATE));

      expect(pastMemory !== null).toBe(expected);
    },
  );

  it('selects a memory item of any age on the free plan', async () => {
    const photo = createPhotoMemory(LOVED_ONE.id, { createdAt: '2025-01-01T08:00:00.000Z' });
    const runtime = await createSeededRuntime({ lovedOnes: [LOVED_ONE], memoryItems: [photo] });

    expect(await findPastMemory(runtime, DATE, FREE_ACCESS)).toEqual(photo);
  });

  it('selects every record before it repeats one', async () => {
    const runtime = await createSeededRuntime({
      lovedOnes: [LOVED_ONE],
      entries: createEntries(4, { entryDate: '2027-03-01' }),
      memoryItems: [createTextMemory(LOVED_ONE.id, { createdAt: '2027-03-01T08:00:00.000Z' })],
    });
    const dates = listDates({ startDate: DATE, endDate: '2027-03-19' });

    const records = await Promise.all(
      dates.map((date) => findPastMemory(runtime, date, FREE_ACCESS)),
    );

    expect(new Set(records.map(({ id }) => id)).size).toBe(5);
  });
});
