import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createTextMemory } from '@test/helpers/memorial-records';
import {
  createDraft,
  createEntry,
  createLovedOne,
  createMoodLog,
  createProgramProgress,
} from '@test/helpers/records';

import { assertRecordIntegrity } from './record-integrity';
import { planRestore } from './restore-plan';

const EMPTY_RECORDS = {
  entries: [],
  moodLogs: [],
  lovedOnes: [],
  albums: [],
  memoryItems: [],
  programProgress: [],
  drafts: [],
  memoryDrafts: [],
  voiceTakes: [],
  summaryNote: '',
  preferences: DEFAULT_SETTINGS,
};
const entry = createEntry();
const lovedOne = createLovedOne();

function createPlan(local, backup) {
  return planRestore(
    { ...EMPTY_RECORDS, ...local },
    { ...EMPTY_RECORDS, ...backup },
    () => 'new-id',
  );
}

describe('planRestore', () => {
  it.each(['title', 'body'])('adds an entry whose %s differs under a new id', (field) => {
    const plan = createPlan({ entries: [{ ...entry, [field]: 'Edited' }] }, { entries: [entry] });

    expect(plan.entries).toEqual([{ ...entry, id: 'new-id' }]);
  });

  it('does not add an entry that differs only in its stage', () => {
    const plan = createPlan({ entries: [{ ...entry, stage: 'anger' }] }, { entries: [entry] });

    expect(plan.entries).toEqual([]);
  });

  it('keeps the phone’s version of a loved one', () => {
    const plan = createPlan(
      { lovedOnes: [{ ...lovedOne, name: 'Mom' }] },
      { lovedOnes: [lovedOne] },
    );

    expect(plan.lovedOnes).toEqual([]);
  });

  it('links an entry to the phone’s mood log of the same date', () => {
    const plan = createPlan(
      { moodLogs: [createMoodLog({ id: 'local-log' })] },
      {
        moodLogs: [createMoodLog({ id: 'backup-log' })],
        entries: [{ ...entry, moodLogId: 'backup-log' }],
      },
    );

    expect(plan).toMatchObject({ moodLogs: [], entries: [{ moodLogId: 'local-log' }] });
  });

  it('leaves an entry without a mood unlinked', () => {
    const plan = createPlan({ moodLogs: [createMoodLog()] }, { entries: [entry] });

    expect(plan.entries).toMatchObject([{ moodLogId: null }]);
  });

  it.each([
    ['active', 'paused'],
    ['paused', 'active'],
  ])('beside a program that is %s, adds an active one as %s', (status, expectedStatus) => {
    const plan = createPlan(
      { programProgress: [createProgramProgress({ programId: 'first-days', status })] },
      { programProgress: [createProgramProgress()] },
    );

    expect(plan.programProgress).toMatchObject([{ status: expectedStatus }]);
  });

  it('does not add a draft that has been saved since', () => {
    const plan = createPlan({ entries: [entry] }, { drafts: [createDraft(entry)] });

    expect(plan.drafts).toEqual([]);
  });

  it('detaches an old draft from the entry that has other text', () => {
    const plan = createPlan({ entries: [entry] }, { drafts: [createDraft({ id: entry.id })] });

    expect(plan.drafts).toMatchObject([{ id: 'new-id' }]);
  });

  it.each(['memoryDrafts', 'voiceTakes'])('does not add %s that have been saved since', (key) => {
    const plan = createPlan({ memoryItems: [{ id: 'saved' }] }, { [key]: [{ id: 'saved' }] });

    expect(plan[key]).toEqual([]);
  });

  it('takes only the preferences that are still the default', () => {
    const plan = createPlan(
      { preferences: { ...DEFAULT_SETTINGS, appearance: 'light' } },
      { preferences: { ...DEFAULT_SETTINGS, appearance: 'dark', reminderTime: '21:30' } },
    );

    expect(plan.preferences).toEqual({ reminderTime: '21:30' });
  });

  it.each([
    ['hiddenPromptIds', 'loss-001', 'loss-002'],
    ['excludedPromptTags', 'loss', 'celebrate'],
    ['anniversaryReminders', { lovedOneId: 'first' }, { lovedOneId: 'second' }],
  ])('adds the missing elements of %s', (key, localElement, missingElement) => {
    const plan = createPlan(
      { preferences: { ...DEFAULT_SETTINGS, [key]: [localElement] } },
      { preferences: { ...DEFAULT_SETTINGS, [key]: [missingElement, localElement] } },
    );

    expect(plan.preferences).toEqual({ [key]: [localElement, missingElement] });
  });
});

describe('assertRecordIntegrity', () => {
  it.each([
    ['duplicate id', { entries: [entry, entry] }],
    ['duplicate date', { moodLogs: [createMoodLog(), createMoodLog()] }],
    ['lovedOneId', { memoryItems: [createTextMemory('unknown')] }],
    [
      'albumId',
      {
        lovedOnes: [lovedOne],
        memoryItems: [createTextMemory(lovedOne.id, { albumId: 'unknown' })],
      },
    ],
    ['moodLogId', { entries: [{ ...entry, moodLogId: 'unknown' }] }],
    [
      'active program',
      { programProgress: ['a', 'b'].map((programId) => createProgramProgress({ programId })) },
    ],
  ])('names the %s that the database would refuse', (expectedText, records) => {
    expect(() => assertRecordIntegrity({ ...EMPTY_RECORDS, ...records })).toThrow(expectedText);
  });
});
