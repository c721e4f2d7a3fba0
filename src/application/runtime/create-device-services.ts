import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceArchiver } from '@/infrastructure/archive/device-archiver';
import { createDeviceAudioPlayer } from '@/infrastructure/audio/device-audio-player';
import { createDeviceAudioRecorder } from '@/infrastructure/audio/device-audio-recorder';
import { createDeviceBillingService } from '@/infrastructure/billing/device-billing-service';
import { openDeviceSqlConnection } from '@/infrastructure/database/device-sql-connection';
import type { SqlConnection } from '@/infrastructure/database/sql-database';
import { createDeviceDocumentPicker } from '@/infrastructure/files/device-document-picker';
import { createDeviceFileExporter } from '@/infrastructure/files/device-file-exporter';
import { createDeviceFileSystem } from '@/infrastructure/files/device-file-system';
import type { FileSystem } from '@/infrastructure/files/file-system';
import { getJournalDirectoryUri } from '@/infrastructure/files/media-files';
import { createDeviceReminderScheduler } from '@/infrastructure/notifications/device-reminder-scheduler';
import { createDevicePdfExporter } from '@/infrastructure/pdf/device-pdf-exporter';
import { createDevicePhotoLibrary } from '@/infrastructure/photos/device-photo-library';
import { createDeviceAuthenticator } from '@/infrastructure/platform/device-authenticator';
import { excludeFromCloudBackup } from '@/infrastructure/platform/device-backup-exclusion';
import { createDeviceClock } from '@/infrastructure/platform/device-clock';
import { DeviceDateTimePicker } from '@/infrastructure/platform/device-date-time-picker';
import { createDeviceNetworkMonitor } from '@/infrastructure/platform/device-network-monitor';
import { createDeviceScreenProtection } from '@/infrastructure/platform/device-screen-protection';
import { createDeviceWidgetStore } from '@/infrastructure/widget/device-widget-store';

import type { Services } from './services';

/** Runs at each launch and after an erase, so the directory is excluded before it holds data. */
async function openJournalDatabase(fileSystem: FileSystem): Promise<SqlConnection> {
  const directoryUri = getJournalDirectoryUri(fileSystem);
  await fileSystem.createDirectory(directoryUri);
  await excludeFromCloudBackup(directoryUri);
  return openDeviceSqlConnection(directoryUri);
}

export function createDeviceServices(): Services {
  const clock = createDeviceClock();
  const fileSystem = createDeviceFileSystem();
  return {
    archiver: createDeviceArchiver(),
    audioPlayer: createDeviceAudioPlayer(),
    audioRecorder: createDeviceAudioRecorder(),
    authenticator: createDeviceAuthenticator(),
    billing: createDeviceBillingService(clock),
    clock,
    DateTimePicker: DeviceDateTimePicker,
    documentPicker: createDeviceDocumentPicker(),
    fileExporter: createDeviceFileExporter(),
    fileSystem,
    keyValueStore: AsyncStorage,
    networkMonitor: createDeviceNetworkMonitor(),
    openSqlConnection: () => openJournalDatabase(fileSystem),
    pdfExporter: createDevicePdfExporter(),
    photoLibrary: createDevicePhotoLibrary(),
    reminderScheduler: createDeviceReminderScheduler(clock),
    screenProtection: createDeviceScreenProtection(),
    widgetStore: createDeviceWidgetStore({ clock, keyValueStore: AsyncStorage }),
  };
}
