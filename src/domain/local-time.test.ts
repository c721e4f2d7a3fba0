import { FakeClock } from '@test/fakes/clock.fake';

import { convertToEpochMs } from './local-time';

describe('convertToEpochMs', () => {
  it.each([
    ['America/New_York', '2027-03-13', '21:00', '2027-03-14T02:00:00Z'],
    ['America/New_York', '2027-03-14', '21:00', '2027-03-15T01:00:00Z'],
    ['America/New_York', '2027-03-14', '04:00', '2027-03-14T08:00:00Z'],
    ['Pacific/Auckland', '2027-04-03', '21:00', '2027-04-03T08:00:00Z'],
    ['Asia/Kathmandu', '2027-03-15', '00:00', '2027-03-14T18:15:00Z'],
  ])('converts %s %s %s', (timeZone, date, time, expectedTimestamp) => {
    expect(convertToEpochMs({ date, time }, new FakeClock(undefined, timeZone))).toBe(
      Date.parse(expectedTimestamp),
    );
  });

  it('moves a midnight that daylight saving skips to the end of the gap', () => {
    const clock = new FakeClock(undefined, 'America/Havana');

    expect(convertToEpochMs({ date: '2027-03-14', time: '00:00' }, clock)).toBe(
      Date.parse('2027-03-14T01:00:00-04:00'),
    );
  });
});
