import { formatDuration } from './duration-format';

describe('formatDuration', () => {
  it.each([
    [0, '0:00'],
    [59.9, '0:59'],
    [300, '5:00'],
    [3_723, '1:02:03'],
  ])('formats %d seconds as %s', (durationSec, expectedText) => {
    expect(formatDuration(durationSec)).toBe(expectedText);
  });
});
