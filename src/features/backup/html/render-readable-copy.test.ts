import { createReadableCopy } from '@/application/backup/create-readable-copy';
import { deleteMediaFile } from '@/infrastructure/files/media-files';
import { createFullJournal, createJournalRuntime } from '@test/helpers/backup-journal';
import { createPhotoMemory } from '@test/helpers/memorial-records';
import { createEntry, createLovedOne } from '@test/helpers/records';
import { readZipFiles } from '@test/helpers/zip-files';

import { renderReadableCopy } from './render-readable-copy';

const journal = createFullJournal();

async function exportFiles(runtime) {
  const { archive } = await createReadableCopy(runtime, renderReadableCopy);
  return readZipFiles(runtime.fileSystem.readBytes(archive.uri));
}

it('holds a page for the journal and each memorial, with the media beside them', async () => {
  const files = await exportFiles(await createJournalRuntime(journal));

  expect(Object.keys(files).sort()).toEqual([
    'memorial-1-margaret.html',
    'memorial-1-margaret/cover-001.jpg',
    'memorial-1-margaret/photo-001.jpg',
    'memorial-1-margaret/voice-001.m4a',
    'rosemary-journal.html',
  ]);
});

it('lists entries of any age, oldest first, and then drafts', async () => {
  const entries = [createEntry({ title: 'Spring' }), ...journal.entries];

  const files = await exportFiles(await createJournalRuntime({ ...journal, entries }));

  expect(String(files['rosemary-journal.html'])).toMatch(/Her coat.*Spring.*Draft body/s);
});

it('escapes the writer’s text', async () => {
  const text = '"><script>';
  const lovedOne = createLovedOne({ name: text, relationship: text });
  const runtime = await createJournalRuntime({
    lovedOnes: [lovedOne],
    memoryItems: [createPhotoMemory(lovedOne.id, { caption: text })],
    entries: [createEntry({ title: text, body: text, lovedOneId: lovedOne.id })],
  });

  const markup = Object.values(await exportFiles(runtime)).join('');

  expect(markup).toContain('&quot;&gt;&lt;script&gt;');
  expect(markup).not.toContain('<script');
});

it('gives each memorial a distinct ASCII file name', async () => {
  const lovedOnes = ['../Renée', '妈妈', '妈妈'].map((name) => createLovedOne({ name }));

  const files = await exportFiles(await createJournalRuntime({ lovedOnes }));

  expect(Object.keys(files).sort()).toEqual([
    'memorial-1-renee.html',
    'memorial-2.html',
    'memorial-3.html',
    'rosemary-journal.html',
  ]);
});

it('notes a missing photo and does not link to it', async () => {
  const runtime = await createJournalRuntime(journal);
  await deleteMediaFile(runtime.fileSystem, journal.memoryItems[0].filePath);

  const markup = String((await exportFiles(runtime))['memorial-1-margaret.html']);

  expect(markup).toContain('This file was no longer on the phone');
  expect(markup).not.toContain('photo-001');
});
