import { randomUUID } from 'node:crypto';

const CREATED_AT = '2027-03-15T08:00:00.000Z';

export function createAlbum(lovedOneId, fields = {}) {
  return { id: randomUUID(), lovedOneId, title: 'The garden', createdAt: CREATED_AT, ...fields };
}

export function createTextMemory(lovedOneId, fields = {}) {
  return {
    id: randomUUID(),
    lovedOneId,
    albumId: null,
    kind: 'text',
    filePath: null,
    durationSec: null,
    text: 'Memory text',
    caption: '',
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function createPhotoMemory(lovedOneId, fields = {}) {
  const filePath = `journal/media/${randomUUID()}.jpg`;
  return createTextMemory(lovedOneId, { kind: 'photo', filePath, text: '', ...fields });
}

export function createVoiceMemory(lovedOneId, fields = {}) {
  const filePath = `journal/media/${randomUUID()}.m4a`;
  return createTextMemory(lovedOneId, {
    kind: 'voice',
    filePath,
    durationSec: 42,
    text: '',
    ...fields,
  });
}

/** The captions are "Photo 1" to "Photo <photoCount>", newest first. */
export function createPhotoMemories(lovedOneId, photoCount, fields = {}) {
  return Array.from({ length: photoCount }, (_, index) =>
    createPhotoMemory(lovedOneId, {
      caption: `Photo ${index + 1}`,
      createdAt: new Date(Date.parse(CREATED_AT) - index * 1_000).toISOString(),
      ...fields,
    }),
  );
}
