import { startRuntime } from '@/application/runtime/start-runtime';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createBackupBytes, restoreBackupBytes } from '@test/helpers/backup-journal';
import { createLovedOne } from '@test/helpers/records';
import { createSeededRuntime, createSeededServices } from '@test/helpers/seeded-services';

import { getSettings } from './settings';

const LOVED_ONE = createLovedOne({ birthDate: '1951-11-04' });
const PREFERENCES = {
  hiddenPromptIds: ['loss-001'],
  excludedPromptTags: ['person', 'celebrate'],
  anniversaryReminders: [{ lovedOneId: LOVED_ONE.id, notificationEnabled: true }],
  pastMemoryEnabled: true,
  supportRegion: 'IE',
};

async function createRestoredRuntime() {
  const runtime = await createSeededRuntime();
  await restoreBackupBytes(
    runtime,
    await createBackupBytes({ lovedOnes: [LOVED_ONE], settings: PREFERENCES }),
  );
  return runtime;
}

describe('the prompt, anniversary, past memory and region preferences', () => {
  it('are restored from a backup', async () => {
    expect(getSettings(await createRestoredRuntime())).toMatchObject(PREFERENCES);
  });

  it('schedule the anniversary notification after a restore', async () => {
    const { reminderScheduler } = await createRestoredRuntime();

    expect(reminderScheduler.permissionRequestCount).toBe(1);
    expect(reminderScheduler.notifications).toHaveLength(1);
  });

  it('are erased', async () => {
    const services = await createSeededServices({ settings: PREFERENCES });

    const runtime = await startRuntime(services, jest.fn(), { shouldErase: true });

    expect(getSettings(runtime)).toEqual(DEFAULT_SETTINGS);
  });
});
