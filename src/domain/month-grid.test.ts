import { listMonthWeeks } from './month-grid';

describe('listMonthWeeks', () => {
  it.each([
    ['2027-03-15', 1, 5, '2027-02-28', '2027-04-03'],
    ['2027-03-15', 2, 5, '2027-03-01', '2027-04-04'],
    ['2027-03-15', 7, 5, '2027-02-27', '2027-04-02'],
    ['2027-02-10', 2, 4, '2027-02-01', '2027-02-28'],
    ['2027-01-31', 1, 6, '2026-12-27', '2027-02-06'],
    ['2032-02-01', 1, 5, '2032-02-01', '2032-03-06'],
  ])(
    'covers the month of %s from weekday %i in %i weeks',
    (date, firstWeekday, weekCount, startDate, endDate) => {
      const weeks = listMonthWeeks(date, firstWeekday);

      expect([weeks.length, weeks[0][0], weeks.at(-1)[6]]).toEqual([weekCount, startDate, endDate]);
    },
  );
});
