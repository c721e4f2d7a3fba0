import { randomUUID } from 'node:crypto';

export function createEntry({ entryDate = '2027-03-15', ...fields } = {}) {
  const createdAt = `${entryDate}T09:00:00.000Z`;
  return {
    id: randomUUID(),
    createdAt,
    updatedAt: createdAt,
    entryDate,
    title: '',
    body: 'Entry body',
    promptId: null,
    stage: null,
    lovedOneId: null,
    moodLogId: null,
    isDraft: false,
    ...fields,
  };
}

/** The titles are "Entry 1" to "Entry <entryCount>", newest first. */
export function createEntries(entryCount, { entryDate = '2027-03-15', ...fields } = {}) {
  return Array.from({ length: entryCount }, (_, index) =>
    createEntry({
      entryDate,
      title: `Entry ${index + 1}`,
      createdAt: new Date(Date.parse(`${entryDate}T09:00:00Z`) - index * 1_000).toISOString(),
      ...fields,
    }),
  );
}

export function createDraft(fields = {}) {
  return createEntry({ body: 'Draft body', isDraft: true, moodSelection: null, ...fields });
}

export function createMoodLog({ date = '2027-03-15', ...fields } = {}) {
  return {
    id: randomUUID(),
    date,
    score: 3,
    emotions: [],
    note: '',
    updatedAt: `${date}T08:00:00.000Z`,
    ...fields,
  };
}

export function createLovedOne(fields = {}) {
  return {
    id: randomUUID(),
    name: 'Margaret',
    relationship: '',
    birthDate: null,
    deathDate: null,
    coverPhotoPath: null,
    ...fields,
  };
}

/** By default, every day before `currentDay` is completed. */
export function createProgramProgress({ currentDay = 1, ...fields } = {}) {
  return {
    programId: 'left-unsaid',
    startedOn: '2027-03-01',
    currentDay,
    completedDays: Array.from({ length: currentDay - 1 }, (_, index) => index + 1),
    status: 'active',
    lastAnsweredOn: null,
    ...fields,
  };
}
