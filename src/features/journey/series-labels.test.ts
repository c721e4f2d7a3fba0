import { buildMoodSeries } from '@/domain/mood-series';

import { describeSeries, formatScore, listAxisTicks } from './series-labels';

const MOOD_POINTS = [
  { date: '2027-03-10', score: 2 },
  { date: '2027-03-15', score: 5 },
];

function buildSeries(startDate) {
  return buildMoodSeries(MOOD_POINTS, { startDate, endDate: '2027-03-15' });
}

describe('describeSeries', () => {
  it.each([
    ['2027-03-09', 'March 9, 2027', 'Wednesday, March 10: Heavy. Monday, March 15: At peace'],
    ['2027-01-01', 'January 1, 2027', 'Mar 9 – Mar 15: 3.5 of 5, from 2 check-ins'],
    ['2020-01-01', 'January 1, 2020', 'March 2027: 3.5 of 5, from 2 check-ins'],
  ])('names every point of the range from %s', (startDate, startText, pointsText) => {
    expect(describeSeries(buildSeries(startDate))).toBe(
      `Mood chart, ${startText} – March 15, 2027. ${pointsText}`,
    );
  });
});

describe('listAxisTicks', () => {
  it.each([
    ['2027-03-05', ['Mar 5', 'Mar 10', 'Mar 15']],
    ['2017-03-15', ['Mar 2017', 'Mar 2022', 'Mar 2027']],
  ])('labels the start, middle and end of the range from %s', (startDate, expectedLabels) => {
    expect(listAxisTicks(buildSeries(startDate)).map(({ label }) => label)).toEqual(expectedLabels);
  });
});

describe('formatScore', () => {
  it.each([
    [3, '3.0'],
    [10 / 3, '3.3'],
    [41 / 20, '2.1'],
    [23 / 20, '1.2'],
  ])('formats %d as %s', (averageScore, expectedText) => {
    expect(formatScore(averageScore)).toBe(expectedText);
  });
});
