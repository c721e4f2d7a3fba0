import { syncNotifications } from '@/application/reminder/reminder-operations';
import { startRuntime } from '@/application/runtime/start-runtime';
import { createMarkedServices, listMarkerLocations } from '@test/helpers/marked-services';

import { eraseAllData } from './erase-all-data';
import { eraseStoredData } from './erase-stored-data';

/** Its `restartApp` does nothing, as if the process had been killed. */
async function createMarkedRuntime() {
  return startRuntime(await createMarkedServices(), jest.fn());
}

describe('eraseStoredData', () => {
  it('deletes every key and every file', async () => {
    const services = await createMarkedServices();

    await eraseStoredData(services);

    expect(await services.keyValueStore.getAllKeys()).toEqual([]);
    expect(services.fileSystem.listFileUris()).toEqual([]);
  });

  it('cancels the reminders', async () => {
    const runtime = await createMarkedRuntime();
    await syncNotifications(runtime);

    await eraseStoredData(runtime);

    expect(runtime.reminderScheduler.notifications).toEqual([]);
  });

  it('clears the widget', async () => {
    const services = await createMarkedServices();
    await services.widgetStore.setPrompt('A program prompt');

    await eraseStoredData(services);

    expect(services.widgetStore.prompt).toBeNull();
  });
});

describe('the next launch', () => {
  it('finishes an erase that was interrupted before its first step', async () => {
    const runtime = await createMarkedRuntime();
    await eraseAllData(runtime);

    await startRuntime(runtime, jest.fn());

    expect(await listMarkerLocations(runtime)).toEqual([]);
  });

  it.each([
    ['fileSystem', 'deleteDirectory'],
    ['fileSystem', 'listDirectory'],
    ['reminderScheduler', 'clearNotifications'],
    ['widgetStore', 'clearPrompts'],
    ['keyValueStore', 'removeItem'],
  ])('finishes an erase that was interrupted in %s.%s', async (serviceName, methodName) => {
    const runtime = await createMarkedRuntime();
    await eraseAllData(runtime);
    jest.spyOn(runtime[serviceName], methodName).mockRejectedValueOnce(new Error('I/O error'));
    await expect(eraseStoredData(runtime)).rejects.toMatchObject({ code: 'EraseIncomplete' });

    await startRuntime(runtime, jest.fn());

    expect(await listMarkerLocations(runtime)).toEqual([]);
  });
});
