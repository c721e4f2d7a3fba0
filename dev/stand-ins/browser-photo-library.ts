import { AppError } from '@/domain/app-error';
import { getFileExtension } from '@/infrastructure/files/file-uri';
import { createStagingFileUri } from '@/infrastructure/files/temporary-files';
import {
  getStoredPhotoSize,
  PHOTO_JPEG_QUALITY,
  type PhotoLibrary,
} from '@/infrastructure/photos/photo-library';

import { selectFiles } from './browser-document-picker';
import type { BrowserFileSystem } from './browser-file-system';

export function createBrowserPhotoLibrary(
  fileSystem: BrowserFileSystem,
  permission: 'granted' | 'denied',
): PhotoLibrary {
  async function stageBlob(blob: Blob, extension: string): Promise<string> {
    const uri = await createStagingFileUri(fileSystem, extension);
    await fileSystem.writeBlob(uri, blob);
    return uri;
  }

  return {
    async pickPhotos(maxCount) {
      if (permission === 'denied') throw new AppError('PermissionDenied', 'permission is "denied"');
      const files = await selectFiles(['image/*'], { multiple: maxCount > 1 });
      return Promise.all(
        files.slice(0, maxCount).map(async (file) => ({
          uri: await stageBlob(file, getFileExtension(file.name)),
          name: file.name,
        })),
      );
    },

    getPendingPhotos: async () => [],

    async encodePhoto(uri) {
      const bitmap = await createImageBitmap(fileSystem.readBlob(uri)).catch(() => null);
      if (!bitmap) return null;
      const { width, height } = getStoredPhotoSize(bitmap);
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
      bitmap.close();
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
      return stageBlob(blob, 'jpg');
    },
  };
}
