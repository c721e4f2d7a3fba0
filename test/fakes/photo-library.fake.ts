import { randomUUID } from 'node:crypto';

import { AppError } from '@/domain/app-error';
import type { PhotoLibrary } from '@/infrastructure/photos/photo-library';

import type { FakeFileSystem } from './file-system.fake';

/** A photo's content is its name. One whose name starts with "corrupt" cannot be decoded. */
export class FakePhotoLibrary implements PhotoLibrary {
  /** The writer's choice in the picker. An empty list is a cancellation. */
  selectedNames: string[] = [];
  /** The choice that Android delivers after it destroyed the activity. */
  pendingNames: string[] = [];
  isPermissionDenied = false;

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async pickPhotos(maxCount: number) {
    if (this.isPermissionDenied)
      throw new AppError('PermissionDenied', 'isPermissionDenied is set');
    return this.selectedNames.slice(0, maxCount).map((name) => this.createCacheCopy(name));
  }

  async getPendingPhotos() {
    return this.pendingNames.splice(0).map((name) => this.createCacheCopy(name));
  }

  async encodePhoto(uri: string) {
    const name = await this.fileSystem.readTextFile(uri);
    if (name.startsWith('corrupt')) return null;
    const directoryUri = `${this.fileSystem.cacheDirectoryUri}/ImageManipulator`;
    const encodedUri = `${directoryUri}/${randomUUID()}.jpg`;
    await this.fileSystem.createDirectory(directoryUri);
    await this.fileSystem.writeTextFile(encodedUri, `encoded ${name}`);
    return encodedUri;
  }

  private createCacheCopy(name: string) {
    const uri = `${this.fileSystem.cacheDirectoryUri}/ImagePicker/${randomUUID()}`;
    return { uri: this.fileSystem.seedFile(uri, name), name };
  }
}
