import { FakeFileSystem } from '@test/fakes/file-system.fake';

import {
  createStagingDirectory,
  createStagingFileUri,
  deleteTemporaryFiles,
} from './temporary-files';

let fileSystem;

beforeEach(() => {
  fileSystem = new FakeFileSystem();
});

it('creates an empty staging directory on each call', async () => {
  await fileSystem.writeTextFile(`${await createStagingDirectory(fileSystem)}/a.json`, '{}');

  const secondUri = await createStagingDirectory(fileSystem);

  expect(await fileSystem.listDirectory(secondUri)).toEqual([]);
});

it('deletes staged files and directories', async () => {
  await fileSystem.writeTextFile(`${await createStagingDirectory(fileSystem)}/a.json`, '{}');
  await fileSystem.writeTextFile(await createStagingFileUri(fileSystem, 'json'), '{}');

  await deleteTemporaryFiles(fileSystem);

  expect(await fileSystem.listDirectory(fileSystem.cacheDirectoryUri)).toEqual([]);
});

it.each([
  'Caches/Audio/recording.m4a',
  'Caches/ExpoAudio/recording.m4a',
  'Caches/ImageManipulator/photo.jpg',
  'Caches/ImagePicker/photo.heic',
  'Caches/Print/summary.pdf',
  'Caches/com.hackemist.SDImageCache/default/photo.jpg',
  'Caches/image_manager_disk_cache/photo.0',
  'tmp/com.example.app-Inbox/voicemail.m4a',
  'tmp/.com.apple.Foundation.NSItemProvider.abc/photo.heic',
  'tmp/.com.apple.Foundation.NSItemProvider.abc.tmp',
])('deletes %s', async (path) => {
  fileSystem.seedFile(`file:///app/${path}`);

  await deleteTemporaryFiles(fileSystem);

  expect(fileSystem.listFileUris()).toEqual([]);
});

it.each(['Documents/journal/journal.db', 'Caches/ExponentAsset-1.ttf', 'tmp/WebKit/state'])(
  'keeps %s',
  async (path) => {
    const uri = fileSystem.seedFile(`file:///app/${path}`);

    await deleteTemporaryFiles(fileSystem);

    expect(fileSystem.listFileUris()).toEqual([uri]);
  },
);
