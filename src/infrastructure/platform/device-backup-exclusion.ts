import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

interface BackupExclusionModule {
  excludeDirectory(directoryUri: string): Promise<void>;
}

/**
 * Excludes the existing directory at `directoryUri`, with its contents, from iCloud backups.
 * The flag is an attribute of the directory, so a recreated directory needs another call.
 * On Android, plugins/with-android-backup-rules.ts excludes all app data at build time.
 */
export async function excludeFromCloudBackup(directoryUri: string): Promise<void> {
  if (Platform.OS !== 'ios') return;
  const nativeModule = requireNativeModule<BackupExclusionModule>('BackupExclusion');
  await nativeModule.excludeDirectory(directoryUri);
}
