import { getTrailingRange } from './calendar-date';
import { buildMoodSeries, findNearestPoint } from './mood-series';

function buildSeries(scoresByDate, dayCount) {
  const moodPoints = Object.entries(scoresByDate).map(([date, score]) => ({ date, score }));
  return buildMoodSeries(moodPoints, getTrailingRange('2027-03-15', dayCount));
}

function listRunScores({ runs }) {
  return runs.map((run) => run.map(({ averageScore }) => averageScore));
}

describe('buildMoodSeries', () => {
  it.each([
    [45, 'day'],
    [46, 'week'],
    [315, 'week'],
    [316, 'month'],
  ])('plots %i days by %s', (dayCount, expectedInterval) => {
    expect(buildSeries({}, dayCount).interval).toBe(expectedInterval);
  });

  it('positions check-ins in proportion to their dates', () => {
    const { runs } = buildSeries({ '2027-03-05': 1, '2027-03-06': 1, '2027-03-15': 1 }, 11);

    expect(runs.flat().map(({ position }) => position)).toEqual([0, 0.1, 1]);
  });

  it('centers the check-in of a one-day range', () => {
    expect(buildSeries({ '2027-03-15': 4 }, 1).runs).toMatchObject([[{ position: 0.5 }]]);
  });

  it('averages weeks that count back from the last day', () => {
    const series = buildSeries({ '2027-03-08': 1, '2027-03-09': 2, '2027-03-15': 5 }, 90);

    expect(series.runs).toMatchObject([
      [
        { startDate: '2027-03-02', endDate: '2027-03-08', averageScore: 1, checkInCount: 1 },
        { startDate: '2027-03-09', endDate: '2027-03-15', averageScore: 3.5, checkInCount: 2 },
      ],
    ]);
  });

  it('clips the first and last months to the range', () => {
    const series = buildSeries({ '2026-03-20': 1, '2027-03-02': 2 }, 365);

    expect(series.runs.flat()).toMatchObject([
      { startDate: '2026-03-16', endDate: '2026-03-31' },
      { startDate: '2027-03-01', endDate: '2027-03-15' },
    ]);
  });

  it.each([
    ['day', 30, { '2027-02-28': 1, '2027-03-01': 2, '2027-03-03': 3 }],
    ['week', 90, { '2027-02-16': 1, '2027-03-01': 2, '2027-03-09': 3 }],
    ['month', 365, { '2026-12-01': 1, '2027-01-31': 2, '2027-03-01': 3 }],
  ])('ends a run at a %s without a check-in', (_interval, dayCount, scoresByDate) => {
    expect(listRunScores(buildSeries(scoresByDate, dayCount))).toEqual([[1, 2], [3]]);
  });
});

describe('findNearestPoint', () => {
  it.each([
    [-0.1, 0.2],
    [0.49, 0.2],
    [0.51, 0.8],
  ])('for position %d returns the point at %d', (position, expectedPosition) => {
    const points = [{ position: 0.2 }, { position: 0.8 }];

    expect(findNearestPoint(points, position)).toEqual({ position: expectedPosition });
  });
});
