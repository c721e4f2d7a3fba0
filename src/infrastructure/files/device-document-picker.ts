import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { createDeviceFileSystem } from './device-file-system';
import { assertSizeLimit, type DocumentPicker } from './document-picker';
import { getFileExtension } from './file-uri';
import { createStagingFileUri } from './temporary-files';

export function createDeviceDocumentPicker(): DocumentPicker {
  const fileSystem = createDeviceFileSystem();
  // iOS returns the app's own copy in tmp. Android returns the content:// URI of the original,
  // which a move would delete.
  const isAssetCopy = Platform.OS === 'ios';

  return {
    async pickDocument({ mimeTypes, maxSizeBytes }) {
      // The library's copy runs on the main thread, before the size can be checked.
      const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: false });
      const asset = assets?.[0];
      if (!asset) return null;

      let stagedUri: string | undefined;
      try {
        assertSizeLimit(asset.size ?? 0, maxSizeBytes);
        stagedUri = await createStagingFileUri(fileSystem, getFileExtension(asset.name));
        if (isAssetCopy) await fileSystem.moveFile(asset.uri, stagedUri);
        else await fileSystem.copyFile(asset.uri, stagedUri);

        // An Android document provider can omit asset.size.
        const sizeBytes = new File(stagedUri).size;
        assertSizeLimit(sizeBytes, maxSizeBytes);
        return { uri: stagedUri, name: asset.name, sizeBytes };
      } catch (error) {
        if (isAssetCopy) await fileSystem.deleteFile(asset.uri);
        if (stagedUri) await fileSystem.deleteFile(stagedUri);
        throw error;
      }
    },
  };
}
