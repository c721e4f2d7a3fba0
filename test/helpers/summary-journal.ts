import { buildTherapistSummary } from '@/domain/therapist-summary';

import { createEntry, createMoodLog } from './records';

/** Five entries and five check-ins in the 14 days that end on 2027-03-15. */
export const SUMMARY_JOURNAL = {
  entries: [
    ['2027-03-15', 'Two taps of the spoon', 'acceptance', 'She tapped the rim twice.'],
    ['2027-03-12', 'Her coat', 'depression', 'A shopping list was in the pocket.'],
    ['2027-03-09', 'The bank again', 'anger', 'They asked to speak to her.'],
    ['2027-03-05', 'Sunday lunch', null, 'I set out one plate too many.'],
    ['2027-03-02', 'The voicemail', 'anger', 'The phone company erased it.'],
  ].map(([entryDate, title, stage, body]) => createEntry({ entryDate, title, stage, body })),
  moodLogs: [
    createMoodLog({ date: '2027-03-02', score: 1, emotions: ['Angry', 'Tired'] }),
    createMoodLog({ date: '2027-03-08', score: 2, emotions: ['Tired'], note: 'Awake until four' }),
    createMoodLog({ date: '2027-03-09', score: 3 }),
    createMoodLog({ date: '2027-03-12', score: 4 }),
    createMoodLog({ date: '2027-03-15', score: 4 }),
  ],
};

export function buildSummary(recordFields, options = {}) {
  const records = {
    range: { startDate: '2027-03-02', endDate: '2027-03-15' },
    hasBodies: true,
    entries: [],
    moodPoints: [],
    emotionCounts: [],
    note: '',
    ...recordFields,
  };
  return buildTherapistSummary(records, {
    includesChart: true,
    excludedEntryIds: new Set(),
    ...options,
  });
}
