import { listMoodStatistics } from './summary-labels';

it.each([
  [3, '3.0'],
  [11 / 3, '3.7'],
  [41 / 20, '2.1'],
  [23 / 20, '1.2'],
  [null, '–'],
])('formats an average of %s as %s', (averageScore, expectedValue) => {
  const range = { startDate: '2027-03-01', endDate: '2027-03-20' };
  const mood = { range, checkInCount: 20, averageScore };

  const [statistic] = listMoodStatistics({
    range,
    overallMood: mood,
    firstHalfMood: mood,
    secondHalfMood: mood,
  });

  expect(statistic.value).toBe(expectedValue);
});
