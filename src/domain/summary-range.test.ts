import { setRangeBound, splitRange } from './summary-range';

function createRange(startDay, endDay) {
  return { startDate: `2027-03-${startDay}`, endDate: `2027-03-${endDay}` };
}

describe('splitRange', () => {
  it('splits an even range equally', () => {
    expect(splitRange(createRange(11, 24))).toEqual({
      firstHalf: createRange(11, 17),
      secondHalf: createRange(18, 24),
    });
  });

  it('assigns the middle day of an odd range to the second half', () => {
    expect(splitRange(createRange(11, 17))).toEqual({
      firstHalf: createRange(11, 13),
      secondHalf: createRange(14, 17),
    });
  });

  it('has no first half for a single day', () => {
    expect(splitRange(createRange(11, 11))).toEqual({
      firstHalf: null,
      secondHalf: createRange(11, 11),
    });
  });
});

describe('setRangeBound', () => {
  it.each([
    ['startDate', '2027-03-10', createRange(10, 20)],
    ['endDate', '2027-03-25', createRange(15, 25)],
    ['startDate', '2027-03-25', createRange(25, 25)],
    ['endDate', '2027-03-10', createRange(10, 10)],
  ])('keeps the bounds in order when %s becomes %s', (bound, date, expectedRange) => {
    expect(setRangeBound(createRange(15, 20), bound, date)).toEqual(expectedRange);
  });
});
