import { getMediaFileUri } from '@/infrastructure/files/media-files';
import {
  createVoiceRuntime,
  listPageItems,
  PAGE_LOCATION,
  refuseMemoryInserts,
} from '@test/helpers/voice';

import { importAudioFile } from './import-audio-file';

async function createRuntimeWithSelection(selection, options) {
  const runtime = await createVoiceRuntime(options);
  runtime.documentPicker.selection = { name: 'Call.mp3', content: 'ID3 audio:42', ...selection };
  return runtime;
}

async function importSelection(selection) {
  const runtime = await createRuntimeWithSelection(selection);
  await importAudioFile(runtime, PAGE_LOCATION);
  const [item] = await listPageItems(runtime);
  return { fileSystem: runtime.fileSystem, item };
}

describe('importAudioFile', () => {
  it('stores the bytes unchanged and leaves no other copy', async () => {
    const { fileSystem, item } = await importSelection();

    const uri = getMediaFileUri(fileSystem, item.filePath);
    expect(fileSystem.listFileUris()).toEqual([uri]);
    expect(await fileSystem.readTextFile(uri)).toBe('ID3 audio:42');
  });

  it.each([
    ['longer than five minutes', 'audio:5400.4', 5_400],
    ['shorter than a second', 'audio:0.3', 1],
    ['of unknown duration', 'audio:0', null],
  ])('accepts a file %s', async (_description, content, expectedDurationSec) => {
    const { item } = await importSelection({ content });

    expect(item.durationSec).toBe(expectedDurationSec);
  });

  it.each(['voicemail', 'voicemail.MP3', 'voicemail.amr.txt'])(
    'gives "%s" the extension of its content',
    async (name) => {
      const { item } = await importSelection({ name, content: '#!AMR\naudio:42' });

      expect(item.filePath).toMatch(/\.amr$/);
    },
  );

  it.each([
    ['Mamá’s birthday 🎂.m4a', 'Mamá’s birthday 🎂'],
    ['Call 4.3.2019', 'Call 4.3.2019'],
    ['Call 4.3.2019.3gp', 'Call 4.3.2019'],
    ['.m4a', ''],
  ])('captions "%s" as "%s"', async (name, expectedCaption) => {
    const { item } = await importSelection({ name });

    expect(item.caption).toBe(expectedCaption);
  });

  it.each([
    ['EmptyFile', { content: '' }, {}],
    ['UnplayableAudio', { content: '%PDF-1.7' }, {}],
    ['FileTooLarge', { sizeBytes: 200 * 1024 * 1024 + 1 }, {}],
    ['PremiumRequired', {}, { billingMode: 'lapsed' }],
  ])('rejects with %s and stores nothing', async (code, selection, options) => {
    const runtime = await createRuntimeWithSelection(selection, options);

    await expect(importAudioFile(runtime, PAGE_LOCATION)).rejects.toMatchObject({ code });

    expect(await listPageItems(runtime)).toEqual([]);
    expect(runtime.fileSystem.listFileUris()).toEqual([]);
  });

  it('leaves no file when the row does not fit', async () => {
    const runtime = await createRuntimeWithSelection();
    await refuseMemoryInserts(runtime);

    await expect(importAudioFile(runtime, PAGE_LOCATION)).rejects.toThrow('disk is full');

    expect(runtime.fileSystem.listFileUris()).toEqual([]);
  });

  it('reports a cancelled picker', async () => {
    expect(await importAudioFile(await createVoiceRuntime(), PAGE_LOCATION)).toBe('cancelled');
  });
});
