import { removeLovedOne } from '@/application/loved-ones/remove-loved-one';
import { saveLovedOne } from '@/application/loved-ones/save-loved-one';
import { createLovedOne } from '@test/helpers/records';
import { createSeededRuntime } from '@test/helpers/seeded-services';

import {
  deleteAnniversaryReminder,
  dismissAnniversaries,
  saveAnniversaryReminder,
} from './anniversary-operations';

const LOVED_ONE = createLovedOne({ birthDate: '1951-11-04' });

async function createNotifyingRuntime({ lovedOnes = [LOVED_ONE], ...options } = {}) {
  const runtime = await createSeededRuntime({ lovedOnes, ...options });
  for (const { id } of lovedOnes) {
    await saveAnniversaryReminder(runtime, { lovedOneId: id, notificationEnabled: true });
  }
  return runtime;
}

function listScheduledTimes({ reminderScheduler }) {
  return reminderScheduler.notifications.map(({ epochMs }) => new Date(epochMs).toISOString());
}

describe('the anniversary notification', () => {
  it('is scheduled three days before, at 10:00 local time', async () => {
    const runtime = await createNotifyingRuntime({ timeZone: 'America/New_York' });

    expect(listScheduledTimes(runtime)).toEqual(['2027-11-01T14:00:00.000Z']);
  });

  it('keeps its slot when daily reminders fill the limit', async () => {
    const runtime = await createNotifyingRuntime({ settings: { reminderTime: '21:00' } });

    expect(listScheduledTimes(runtime)).toHaveLength(49);
    expect(listScheduledTimes(runtime)).toContain('2027-11-01T10:00:00.000Z');
  });

  it('is shared by loved ones with the same date', async () => {
    const runtime = await createNotifyingRuntime({
      lovedOnes: [LOVED_ONE, createLovedOne({ deathDate: '2020-11-04' })],
    });

    expect(listScheduledTimes(runtime)).toEqual(['2027-11-01T10:00:00.000Z']);
  });

  it('follows an edited date', async () => {
    const runtime = await createNotifyingRuntime();

    await saveLovedOne(runtime, { ...LOVED_ONE, birthDate: '1951-01-02' });

    expect(listScheduledTimes(runtime)).toEqual(['2027-12-30T10:00:00.000Z']);
  });

  it.each([removeLovedOne, deleteAnniversaryReminder])('is canceled by %p', async (operation) => {
    const runtime = await createNotifyingRuntime();

    await operation(runtime, LOVED_ONE.id);

    expect(listScheduledTimes(runtime)).toEqual([]);
  });

  it('is canceled when its card is dismissed', async () => {
    const runtime = await createNotifyingRuntime({ now: '2027-10-29T12:00:00Z' });

    await dismissAnniversaries(runtime, '2027-11-04');

    expect(listScheduledTimes(runtime)).toEqual([]);
  });
});
