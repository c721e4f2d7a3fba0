import { randomUUID } from 'expo-crypto';

import { commitMediaFile } from '@/application/memories/commit-media-file';
import { getCurrentPlanAccess } from '@/application/plan/plan-access';
import type { Runtime } from '@/application/runtime/runtime';
import { AppError } from '@/domain/app-error';
import {
  AUDIO_HEADER_BYTE_COUNT,
  detectAudioExtension,
  MAX_AUDIO_FILE_MB,
} from '@/domain/audio-format';
import { MAX_CAPTION_LENGTH, type MemoryLocation } from '@/domain/memory-item';
import { assertFeatureUnlocked } from '@/domain/plan-access';
import type { PickDocumentOptions, PickedDocument } from '@/infrastructure/files/document-picker';
import { getFileExtension } from '@/infrastructure/files/file-uri';
import { createStagingFileUri } from '@/infrastructure/files/temporary-files';

import { insertVoiceMemory } from './insert-voice-memory';
import { readDurationSec } from './read-duration';

const PICK_OPTIONS: PickDocumentOptions = {
  // Pickers report a voicemail with a missing or a container extension as one of the other types.
  mimeTypes: ['audio/*', 'application/octet-stream', 'application/ogg', 'video/3gpp', 'video/mp4'],
  maxSizeBytes: MAX_AUDIO_FILE_MB * 1024 * 1024,
};

/** Returns `fileName` without its extension. The "2019" of "Call 4.3.2019" is not one. */
function createInitialCaption(fileName: string): string {
  const stem = fileName.replace(/\.(?!\d+$)[a-z0-9]{2,4}$/i, '');
  return [...stem].slice(0, MAX_CAPTION_LENGTH).join('');
}

/** iOS and share targets choose a decoder by extension, so it must match the content. */
async function renameByContent({ fileSystem }: Runtime, file: PickedDocument): Promise<string> {
  const header = await fileSystem.readFileHeader(file.uri, AUDIO_HEADER_BYTE_COUNT);
  const extension = detectAudioExtension(header, getFileExtension(file.name));
  const renamedUri = await createStagingFileUri(fileSystem, extension);
  await fileSystem.moveFile(file.uri, renamedUri);
  return renamedUri;
}

/** Adds a picked file with its bytes unchanged. A failure leaves neither a row nor a file. */
export async function importAudioFile(
  runtime: Runtime,
  location: MemoryLocation,
): Promise<'imported' | 'cancelled'> {
  const { documentPicker, fileSystem, playbackStore } = runtime;
  assertFeatureUnlocked(getCurrentPlanAccess(runtime), 'media');
  playbackStore.getState().releasePlayback();
  const file = await documentPicker.pickDocument(PICK_OPTIONS);
  if (file === null) return 'cancelled';

  let stagedUri = file.uri;
  try {
    if (file.sizeBytes === 0) throw new AppError('EmptyFile', 'sizeBytes of the picked file is 0');
    stagedUri = await renameByContent(runtime, file);
    const durationSec = await readDurationSec(runtime, stagedUri);
    const caption = createInitialCaption(file.name);
    await commitMediaFile(runtime, stagedUri, (transaction, filePath) =>
      insertVoiceMemory(runtime, transaction, {
        ...location,
        id: randomUUID(),
        filePath,
        durationSec,
        caption,
      }),
    );
    return 'imported';
  } catch (error) {
    await fileSystem.deleteFile(stagedUri);
    throw error;
  }
}
