import { buildSummary, SUMMARY_JOURNAL } from '@test/helpers/summary-journal';

import { isSummaryEmpty } from './therapist-summary';

const { entries, moodLogs } = SUMMARY_JOURNAL;

describe('buildTherapistSummary', () => {
  it('averages over the days that have a check-in', () => {
    const { overallMood } = buildSummary({ moodPoints: moodLogs });

    expect(overallMood).toMatchObject({ averageScore: 2.8, checkInCount: 5 });
  });

  it('splits the halves by date, not by the number of check-ins', () => {
    const summary = buildSummary({
      moodPoints: [
        { date: '2027-03-08', score: 1 },
        { date: '2027-03-09', score: 3 },
        { date: '2027-03-10', score: 4 },
        { date: '2027-03-11', score: 5 },
      ],
    });

    expect(summary.firstHalfMood).toMatchObject({ averageScore: 1, checkInCount: 1 });
    expect(summary.secondHalfMood).toMatchObject({ averageScore: 4, checkInCount: 3 });
  });

  it('has no average for a half without check-ins', () => {
    const { firstHalfMood } = buildSummary({ moodPoints: [{ date: '2027-03-15', score: 2 }] });

    expect(firstHalfMood).toMatchObject({ averageScore: null, checkInCount: 0 });
  });

  it('has no chart without check-ins', () => {
    expect(buildSummary({ entries }).moodSeries).toBeNull();
  });

  it('counts every stage, highest first', () => {
    expect(buildSummary({ entries }).stageCounts).toEqual([
      { stage: 'anger', count: 2 },
      { stage: 'acceptance', count: 1 },
      { stage: 'depression', count: 1 },
      { stage: 'bargaining', count: 0 },
      { stage: 'denial', count: 0 },
      { stage: 'unsure', count: 0 },
    ]);
  });

  it('does not count the stage of an excluded entry', () => {
    const excludedEntryIds = new Set([entries.find(({ stage }) => stage === 'anger').id]);

    expect(buildSummary({ entries }, { excludedEntryIds }).stageCounts).toContainEqual({
      stage: 'anger',
      count: 1,
    });
  });
});

describe('isSummaryEmpty', () => {
  it.each([
    [true, 'no records', {}],
    [false, 'only entries', { entries }],
    [false, 'only check-ins', { moodPoints: moodLogs }],
    [false, 'only a note', { note: 'Sleep' }],
  ])('is %s with %s', (expected, _name, recordFields) => {
    expect(isSummaryEmpty(buildSummary(recordFields))).toBe(expected);
  });
});
