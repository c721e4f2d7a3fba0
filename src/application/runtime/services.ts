import type { ComponentType } from 'react';

import type { Archiver } from '@/infrastructure/archive/archiver';
import type { AudioPlayer } from '@/infrastructure/audio/audio-player';
import type { AudioRecorder } from '@/infrastructure/audio/audio-recorder';
import type { BillingService } from '@/infrastructure/billing/billing-service';
import type { SqlConnection } from '@/infrastructure/database/sql-database';
import type { DocumentPicker } from '@/infrastructure/files/document-picker';
import type { FileExporter } from '@/infrastructure/files/file-exporter';
import type { FileSystem } from '@/infrastructure/files/file-system';
import type { ReminderScheduler } from '@/infrastructure/notifications/reminder-scheduler';
import type { PdfExporter } from '@/infrastructure/pdf/pdf-exporter';
import type { PhotoLibrary } from '@/infrastructure/photos/photo-library';
import type { Authenticator } from '@/infrastructure/platform/authenticator';
import type { Clock } from '@/infrastructure/platform/clock';
import type { DateTimePickerProps } from '@/infrastructure/platform/date-time-picker';
import type { NetworkMonitor } from '@/infrastructure/platform/network-monitor';
import type { ScreenProtection } from '@/infrastructure/platform/screen-protection';
import type { KeyValueStore } from '@/infrastructure/storage/key-value-store';
import type { WidgetStore } from '@/infrastructure/widget/widget-store';

/** Everything that differs between a phone, the preview and a test. */
export interface Services {
  archiver: Archiver;
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  authenticator: Authenticator;
  billing: BillingService;
  clock: Clock;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  documentPicker: DocumentPicker;
  fileExporter: FileExporter;
  fileSystem: FileSystem;
  keyValueStore: KeyValueStore;
  networkMonitor: NetworkMonitor;
  openSqlConnection: () => Promise<SqlConnection>;
  pdfExporter: PdfExporter;
  photoLibrary: PhotoLibrary;
  reminderScheduler: ReminderScheduler;
  screenProtection: ScreenProtection;
  widgetStore: WidgetStore;
}
