import { renderReadableCopy } from '@/features/backup/html/render-readable-copy';
import { RESERVED_BYTES } from '@/infrastructure/files/file-system';
import {
  createBackupBytes,
  createFullJournal,
  createJournalRuntime,
  listStagedFiles,
  PASSWORD,
  readStoredState,
  restoreBackupBytes,
} from '@test/helpers/backup-journal';
import { readZipFiles, writeZipFiles } from '@test/helpers/zip-files';

import { createReadableCopy } from './create-readable-copy';

const MANIFEST = 'rosemary-backup.json';
const journal = createFullJournal();
const photoName = journal.memoryItems[0].filePath.split('/').at(-1);
let bytes;
let files;

beforeAll(async () => {
  bytes = await createBackupBytes(journal);
  files = await readZipFiles(bytes, PASSWORD);
});

function zipEntries(transformEntries, options) {
  return writeZipFiles(Object.fromEntries(transformEntries(Object.entries(files))), options);
}

function zipWithReplacement(name, pattern, replacement) {
  return writeZipFiles({ ...files, [name]: String(files[name]).replace(pattern, replacement) });
}

function zipWithJsonText(transformText) {
  return zipEntries((entries) =>
    entries.map(([name, data]) => [
      name,
      name.endsWith('.json') ? transformText(String(data)) : data,
    ]),
  );
}

/** zip.js refuses to write an unsafe path, so this replaces a placeholder of the same length. */
async function zipWithPath(path) {
  const placeholder = '@'.repeat(path.length);
  const archive = Buffer.from(await writeZipFiles({ ...files, [placeholder]: 'content' }));
  return Buffer.from(archive.toString('latin1').replaceAll(placeholder, path), 'latin1');
}

async function createReadableCopyBytes() {
  const runtime = await createJournalRuntime(journal);
  const { archive } = await createReadableCopy(runtime, renderReadableCopy);
  return runtime.fileSystem.readBytes(archive.uri);
}

function corruptRecordsFile() {
  const byteIndex = Buffer.from(bytes).indexOf('records.json') + 150;
  return bytes.map((byte, index) => (index === byteIndex ? byte ^ 1 : byte));
}

it.each([
  ['an empty file', 'EmptyFile', () => ''],
  ['a truncated file', 'DamagedBackup', () => bytes.slice(0, bytes.length / 2)],
  ['a flipped bit', 'DamagedBackup', corruptRecordsFile],
  ['a changed photo', 'DamagedBackup', () => zipWithReplacement(photoName, 'media', 'MEDIA')],
  [
    'a missing photo',
    'DamagedBackup',
    () => zipEntries((entries) => entries.filter(([name]) => name !== photoName)),
  ],
  ['edited text', 'DamagedBackup', () => zipWithReplacement('entries-1.json', 'Her', 'His')],
  ['invalid JSON', 'DamagedBackup', () => zipWithReplacement('records.json', /.$/, '')],
  ['symbolic links', 'DamagedBackup', () => writeZipFiles(files, { unixMode: 0o120777 })],
  [
    'a path in the manifest',
    'DamagedBackup',
    () => zipWithReplacement(MANIFEST, photoName, '../journal.db'),
  ],
  ['a file that is no ZIP', 'NotABackup', () => '%PDF-1.7'],
  ['another ZIP', 'NotABackup', () => writeZipFiles({ 'manifest.json': '{}' })],
  ['a backup inside a ZIP', 'NotABackup', () => writeZipFiles({ 'backup.zip': bytes })],
  ['a readable copy', 'ReadableCopySelected', createReadableCopyBytes],
  [
    'a newer format',
    'NewerBackupFormat',
    () => writeZipFiles({ [MANIFEST]: '{"formatVersion":2}' }),
  ],
  [
    'a score of 9',
    'InvalidBackupRecord',
    () => zipWithReplacement('records.json', '"score":3', '"score":9'),
  ],
  [
    'a record outside the media directory',
    'InvalidBackupRecord',
    () => zipWithReplacement('records.json', photoName, '../journal.db'),
  ],
  ['a parent path', 'UnsafeArchivePath', () => zipWithPath('a/../../journal.db')],
  ['a Windows parent path', 'UnsafeArchivePath', () => zipWithPath('..\\journal.db')],
  ['an absolute path', 'UnsafeArchivePath', () => zipWithPath('/app/journal.db')],
])('rejects %s as %s and changes nothing', async (_name, code, createBytes) => {
  const runtime = await createJournalRuntime();
  const expectedState = await readStoredState(runtime);

  await expect(restoreBackupBytes(runtime, await createBytes())).rejects.toMatchObject({ code });

  expect(await readStoredState(runtime)).toEqual(expectedState);
});

it('rejects a wrong password', async () => {
  const runtime = await createJournalRuntime();

  await expect(restoreBackupBytes(runtime, bytes, { password: 'another' })).rejects.toMatchObject({
    code: 'WrongPassword',
  });
});

it.each([
  ['the archive', 100],
  ['its contents', RESERVED_BYTES + 100_000],
])('rejects before extraction when the free space is less than %s', async (_name, freeBytes) => {
  const runtime = await createJournalRuntime();
  const largeBytes = await writeZipFiles({ ...files, [photoName]: Buffer.alloc(200_000) });
  runtime.fileSystem.freeBytes = freeBytes;

  await expect(restoreBackupBytes(runtime, largeBytes)).rejects.toMatchObject({
    code: 'BackupTooLarge',
  });

  expect(listStagedFiles(runtime)).toEqual([]);
});

it('deletes the decrypted files of a backup that fails a check', async () => {
  const runtime = await createJournalRuntime();
  const editedBytes = await zipWithReplacement('entries-1.json', 'Her', 'His');

  await expect(restoreBackupBytes(runtime, editedBytes)).rejects.toThrow();

  expect(listStagedFiles(runtime)).toEqual([expect.stringMatching(/backup\.zip$/)]);
});

const wrapAsMacOs = (entries) =>
  entries.flatMap(([name, data]) => [
    [`__MACOSX/Mamá’s 100% copy/._${name}`, 'metadata'],
    [`Mamá’s 100% copy/${name}`, data],
    ['Mamá’s 100% copy/.DS_Store', 'metadata'],
  ]);

it.each([
  ['renamed', () => bytes],
  ['zipped again without a password', () => writeZipFiles(files)],
  ['zipped again by macOS', () => zipEntries(wrapAsMacOs)],
  [
    'zipped again with ZipCrypto',
    () => zipEntries(wrapAsMacOs, { password: PASSWORD, zipCrypto: true }),
  ],
  ['saved with a byte-order mark', () => zipWithJsonText((text) => `\ufeff${text}`)],
  [
    'indented with CRLF',
    () =>
      zipWithJsonText((text) =>
        `${JSON.stringify(JSON.parse(text), null, 2)}\n`.replaceAll('\n', '\r\n'),
      ),
  ],
])('restores a backup that was %s', async (_name, createBytes) => {
  const runtime = await createJournalRuntime();

  await restoreBackupBytes(runtime, await createBytes(), { name: 'Mom (2)' });

  expect(await readStoredState(runtime)).toEqual(
    await readStoredState(await createJournalRuntime(journal)),
  );
});

it.each([
  ['a decomposed accent', "Rene\u0301e's garden -- 1951"],
  ['a trailing space', "Ren\u00e9e's garden -- 1951 "],
  ['typographic punctuation', 'Ren\u00e9e’s garden — 1951'],
])('accepts the password typed with %s', async (_name, password) => {
  const runtime = await createJournalRuntime();
  const accentedBytes = await createBackupBytes(journal, "Ren\u00e9e's garden -- 1951");

  await restoreBackupBytes(runtime, accentedBytes, { password });

  expect((await readStoredState(runtime)).tables.entries).toHaveLength(1);
});
