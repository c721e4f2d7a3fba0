import { listDates } from './calendar-date';
import { getAxisRange, getJourneyRange } from './journey-range';

describe('getJourneyRange', () => {
  it.each([
    ['week', '2027-03-15', '2027-03-09'],
    ['month', '2027-03-15', '2027-02-14'],
    ['month', '2028-03-15', '2028-02-15'],
    ['quarter', '2027-03-15', '2026-12-16'],
    ['quarter', '2027-05-31', '2027-03-01'],
  ])('starts the %s that ends on %s on %s', (rangeName, endDate, startDate) => {
    expect(getJourneyRange(rangeName, endDate)).toEqual({ startDate, endDate });
  });

  it.each([
    ['starts', '2027-03-17', '11 12 13 14 15 16 17'],
    ['ends', '2027-11-10', '04 05 06 07 08 09 10'],
  ])(
    'has seven distinct days in the week that daylight saving %s',
    (_change, endDate, expectedDays) => {
      const dates = listDates(getJourneyRange('week', endDate));

      expect(dates.map((date) => date.slice(-2)).join(' ')).toBe(expectedDays);
    },
  );
});

describe('getAxisRange', () => {
  it.each([
    ['all', '2019-04-02', '2019-04-02'],
    ['all', undefined, '2027-03-15'],
    ['week', '2027-03-12', '2027-03-09'],
  ])(
    'for range %s and first check-in %s starts on %s',
    (rangeName, firstCheckInDate, expectedDate) => {
      const range = getJourneyRange(rangeName, '2027-03-15');

      expect(getAxisRange(range, firstCheckInDate).startDate).toBe(expectedDate);
    },
  );
});
