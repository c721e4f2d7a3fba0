import fc from 'fast-check';

import { GRIEF_STAGES } from '@/domain/entry';

const id = fc.noShrink(fc.noBias(fc.uuid({ version: 4 })));
const timestamp = fc
  .date({ min: new Date('2015-01-01'), max: new Date('2027-03-15'), noInvalidDate: true })
  .map((date) => date.toISOString());
const date = timestamp.map((value) => value.slice(0, 10));
const fragment = fc.oneof(
  fc.string({ unit: 'grapheme', maxLength: 2 }),
  fc.constantFrom('\r\n', '\n', '"', "'", '\\', '</p>', '%', '\u2028', '\ufeff', 'אמא', '妈妈'),
);
const rawText = fc.array(fragment, { maxLength: 6 }).map((fragments) => fragments.join(''));
const trimmedText = rawText.map((text) => text.trim());
const requiredText = trimmedText.map((text) => text || 'Text');

const createOptional = (values) => fc.constantFrom(null, ...values);
const createMediaPath = (extension) => id.map((name) => `journal/media/${name}.${extension}`);
const createList = (fields) =>
  fc.array(fc.record(fields, { noNullPrototype: true }), { maxLength: 4 });

const moodLogs = fc.uniqueArray(
  fc.record({
    id,
    date,
    score: fc.integer({ min: 1, max: 5 }),
    emotions: fc.subarray(['guilt', 'relief', 'anger']),
    note: trimmedText,
    updatedAt: timestamp,
  }),
  { selector: (moodLog) => moodLog.date, maxLength: 4 },
);

const programProgress = fc.subarray(
  ['active', 'paused', 'finished'].map((status, index) => ({
    programId: `program-${index}`,
    startedOn: '2027-01-01',
    currentDay: 2,
    completedDays: [1],
    status,
    lastAnsweredOn: '2027-01-02',
  })),
);

const memorial = fc.tuple(id, id).chain(([lovedOneId, albumId]) => {
  const location = { id, lovedOneId: fc.constant(lovedOneId), albumId: createOptional([albumId]) };
  const createItems = (kind, filePath) =>
    createList({
      ...location,
      kind: fc.constant(kind),
      filePath,
      durationSec: kind === 'voice' ? fc.nat(4_000) : fc.constant(null),
      text: rawText,
      caption: trimmedText,
      createdAt: timestamp,
    });
  return fc.record({
    lovedOnes: fc.record({
      id: location.lovedOneId,
      name: requiredText,
      relationship: trimmedText,
      birthDate: createOptional(['1951-04-02']),
      deathDate: fc.option(date),
      coverPhotoPath: fc.option(createMediaPath('jpg')),
    }),
    albums: fc.record({
      ...location,
      id: fc.constant(albumId),
      title: requiredText,
      createdAt: timestamp,
    }),
    memoryItems: fc
      .tuple(
        createItems('text', fc.constant(null)),
        createItems('photo', createMediaPath('jpg')),
        createItems('voice', createMediaPath('m4a')),
      )
      .map((lists) => lists.flat()),
    memoryDrafts: createList({ ...location, text: rawText, caption: rawText }),
    voiceTakes: createList({
      ...location,
      filePath: createMediaPath('m4a'),
      durationSec: fc.integer({ min: 1, max: 300 }),
      createdAt: timestamp,
    }),
  });
});

/** Generates the argument of `createJournalRuntime`. */
export const journalArbitrary = fc
  .tuple(fc.array(memorial, { maxLength: 2 }), moodLogs)
  .chain(([memorials, logs]) => {
    const collectRecords = (key) => fc.constant(memorials.flatMap((records) => records[key]));
    const entryFields = {
      id,
      createdAt: timestamp,
      updatedAt: timestamp,
      entryDate: date,
      title: trimmedText,
      body: rawText.map((text) => `Body${text}`),
      promptId: createOptional(['loss-001']),
      stage: createOptional(GRIEF_STAGES),
      lovedOneId: createOptional(memorials.map(({ lovedOnes }) => lovedOnes.id)),
    };
    return fc.record({
      lovedOnes: collectRecords('lovedOnes'),
      albums: collectRecords('albums'),
      memoryItems: collectRecords('memoryItems'),
      memoryDrafts: collectRecords('memoryDrafts'),
      voiceTakes: collectRecords('voiceTakes'),
      moodLogs: fc.constant(logs),
      entries: createList({ ...entryFields, moodLog: createOptional(logs) }).map((entries) =>
        entries.map(({ moodLog, ...entry }) => ({
          ...entry,
          entryDate: moodLog?.date ?? entry.entryDate,
          moodLogId: moodLog?.id ?? null,
        })),
      ),
      drafts: createList({
        ...entryFields,
        body: rawText,
        moodLogId: fc.constant(null),
        isDraft: fc.constant(true),
        moodSelection: fc.option(
          fc.record({ score: createOptional([1, 5]), selectedAt: timestamp }),
        ),
      }),
      programProgress,
      summaryNote: rawText,
      settings: fc.record({
        appearance: fc.constantFrom('system', 'light', 'dark'),
        reminderTime: createOptional(['07:15']),
        hiddenPromptIds: fc.subarray(['loss-001', 'loss-002']),
        pastMemoryEnabled: fc.boolean(),
      }),
      mediaBytes: fc.uint8Array({ maxLength: 2_000, size: 'max' }),
    });
  });
