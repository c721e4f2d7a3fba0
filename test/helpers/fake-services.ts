import { FakeAuthenticator } from '@dev/authenticator.fake';
import { FakeBillingService } from '@dev/billing.fake';
import { FakeNetworkMonitor } from '@dev/network-monitor.fake';
import { FakeReminderScheduler } from '@dev/reminder-scheduler.fake';
import { FakeScreenProtection } from '@dev/screen-protection.fake';
import { createZipJsArchiver } from '@dev/stand-ins/zip-js-archiver';
import { FakeAudioPlayer } from '@test/fakes/audio-player.fake';
import { FakeAudioRecorder } from '@test/fakes/audio-recorder.fake';
import { FakeClock } from '@test/fakes/clock.fake';
import { FakeDateTimePicker } from '@test/fakes/date-time-picker.fake';
import { FakeDocumentPicker } from '@test/fakes/document-picker.fake';
import { FakeFileExporter } from '@test/fakes/file-exporter.fake';
import { FakeFileSystem } from '@test/fakes/file-system.fake';
import { FakeKeyValueStore } from '@test/fakes/key-value-store.fake';
import { FakePdfExporter } from '@test/fakes/pdf-exporter.fake';
import { FakePhotoLibrary } from '@test/fakes/photo-library.fake';
import { createMemoryConnection } from '@test/fakes/sql-connection.fake';
import { FakeWidgetStore } from '@test/fakes/widget-store.fake';

/** The services of a fresh install. `sqlConnection` gives a test direct access to the database. */
export function createFakeServices({ now, timeZone, billingMode = 'loaded', unlockResult } = {}) {
  const clock = new FakeClock(now, timeZone);
  const fileSystem = new FakeFileSystem();
  const sqlConnection = createMemoryConnection();
  fileSystem.onJournalDirectoryDeleted = sqlConnection.deleteDatabase;
  return {
    archiver: createZipJsArchiver(fileSystem),
    audioPlayer: new FakeAudioPlayer(fileSystem),
    audioRecorder: new FakeAudioRecorder(clock, fileSystem),
    authenticator: new FakeAuthenticator(unlockResult),
    billing: new FakeBillingService(clock, billingMode),
    clock,
    DateTimePicker: FakeDateTimePicker,
    documentPicker: new FakeDocumentPicker(fileSystem),
    fileExporter: new FakeFileExporter(fileSystem),
    fileSystem,
    keyValueStore: new FakeKeyValueStore(),
    networkMonitor: new FakeNetworkMonitor(billingMode !== 'offline'),
    openSqlConnection: async () => sqlConnection,
    pdfExporter: new FakePdfExporter(fileSystem),
    photoLibrary: new FakePhotoLibrary(fileSystem),
    reminderScheduler: new FakeReminderScheduler(),
    screenProtection: new FakeScreenProtection(),
    sqlConnection,
    widgetStore: new FakeWidgetStore(),
  };
}
