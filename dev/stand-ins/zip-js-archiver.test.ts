import { FakeFileSystem } from '@test/fakes/file-system.fake';

import { createZipJsArchiver } from './zip-js-archiver';

const ARCHIVE_URI = 'file:///app/Caches/archive.zip';
const PASSWORD = 'correct horse battery';

async function createEncryptedArchive() {
  const fileSystem = new FakeFileSystem();
  const archiver = createZipJsArchiver(fileSystem);
  const sourceUris = [fileSystem.seedFile('file:///app/Documents/note.txt', 'Private text')];
  await archiver.createArchive(ARCHIVE_URI, { sourceUris, password: PASSWORD });
  return { archiver, fileSystem };
}

it('writes the WinZip AES-256 extra field', async () => {
  const { fileSystem } = await createEncryptedArchive();

  expect(Buffer.from(fileSystem.readBytes(ARCHIVE_URI)).toString('hex')).toMatch(
    /019907000[12]00414503/,
  );
});

it('extracts what it archived', async () => {
  const { archiver, fileSystem } = await createEncryptedArchive();

  await archiver.extractArchive(ARCHIVE_URI, {
    outputDirectoryUri: 'file:///app/tmp',
    password: PASSWORD,
  });

  expect(await fileSystem.readTextFile('file:///app/tmp/note.txt')).toBe('Private text');
});
