import { buildSummary } from '@test/helpers/summary-journal';

import { listMoodStatistics } from './summary-labels';

it('shows a dash, not a zero, for a half without check-ins', () => {
  const summary = buildSummary({ moodPoints: [{ date: '2027-03-15', score: 2 }] });

  expect(listMoodStatistics(summary)).toMatchObject([
    { label: 'Average mood', value: '2.0', checkInText: '1 check-in' },
    { label: 'First half', value: '–', checkInText: 'No check-ins' },
    { label: 'Second half', value: '2.0', checkInText: '1 check-in' },
  ]);
});
