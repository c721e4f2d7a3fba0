import type { Services } from '@/application/runtime/services';
import { createDeviceAudioPlayer } from '@/infrastructure/audio/device-audio-player';
import type { Clock } from '@/infrastructure/platform/clock';

import { FakeAuthenticator } from './authenticator.fake';
import { FakeNetworkMonitor } from './network-monitor.fake';
import type { PreviewParameters } from './preview-parameters';
import { FakeReminderScheduler } from './reminder-scheduler.fake';
import { FakeScreenProtection } from './screen-protection.fake';
import { createBrowserAudioRecorder } from './stand-ins/browser-audio-recorder';
import { BrowserBillingService } from './stand-ins/browser-billing-service';
import { BrowserDateTimePicker } from './stand-ins/browser-date-time-picker';
import { createBrowserDocumentPicker } from './stand-ins/browser-document-picker';
import { createBrowserFileExporter } from './stand-ins/browser-file-exporter';
import { type BrowserFileSystem, createBrowserFileSystem } from './stand-ins/browser-file-system';
import { createBrowserPdfExporter } from './stand-ins/browser-pdf-exporter';
import { createBrowserPhotoLibrary } from './stand-ins/browser-photo-library';
import {
  createBrowserKeyValueStore,
  openBrowserSqlConnection,
  deleteBrowserDatabase,
} from './stand-ins/browser-storage';
import { createBrowserWidgetStore } from './stand-ins/browser-widget-store';
import { createZipJsArchiver } from './stand-ins/zip-js-archiver';

const clock: Clock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  getUtcOffsetMinutes: (epochMs) => -new Date(epochMs).getTimezoneOffset(),
};

export type PreviewServices = Services & { fileSystem: BrowserFileSystem };

export async function createPreviewServices(
  parameters: PreviewParameters,
): Promise<PreviewServices> {
  const isStorageFull = parameters.storage === 'full';
  const fileSystem = await createBrowserFileSystem({ isStorageFull });
  fileSystem.onJournalDirectoryDeleted = deleteBrowserDatabase;
  return {
    archiver: createZipJsArchiver(fileSystem),
    audioPlayer: createDeviceAudioPlayer(),
    audioRecorder: createBrowserAudioRecorder(fileSystem, parameters.microphone),
    authenticator: new FakeAuthenticator(parameters.unlock),
    billing: new BrowserBillingService(clock, parameters.billing),
    clock,
    DateTimePicker: BrowserDateTimePicker,
    documentPicker: createBrowserDocumentPicker(fileSystem),
    fileExporter: createBrowserFileExporter(fileSystem),
    fileSystem,
    keyValueStore: createBrowserKeyValueStore(isStorageFull),
    networkMonitor: new FakeNetworkMonitor(parameters.billing !== 'offline'),
    openSqlConnection: () => openBrowserSqlConnection(isStorageFull),
    pdfExporter: createBrowserPdfExporter(fileSystem, parameters.printing),
    photoLibrary: createBrowserPhotoLibrary(fileSystem, parameters.photos),
    reminderScheduler: new FakeReminderScheduler(parameters.notifications === 'granted'),
    screenProtection: new FakeScreenProtection(),
    widgetStore: createBrowserWidgetStore(),
  };
}
