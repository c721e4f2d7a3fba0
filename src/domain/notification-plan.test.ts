import { FakeClock } from '@test/fakes/clock.fake';

import { planNotifications } from './notification-plan';
import { DEFAULT_SETTINGS } from './settings';

function planReminders(reminderTime, now, timeZoneName = 'UTC') {
  const clock = new FakeClock(now, timeZoneName);
  return planNotifications({
    ...DEFAULT_SETTINGS,
    lovedOnes: [],
    reminderTime,
    nowEpochMs: clock.getEpochMs(),
    timeZone: clock,
  });
}

it('plans nothing while the reminder is off', () => {
  expect(planReminders(null, '2027-03-15T12:00Z')).toEqual([]);
});

it.each([
  ['2027-03-15T20:59Z', '2027-03-15T21:00Z'],
  ['2027-03-15T21:00Z', '2027-03-16T21:00Z'],
])('at %s plans 49 reminders from %s', (now, expectedStart) => {
  const notifications = planReminders('21:00', now);

  expect(notifications).toHaveLength(49);
  expect(notifications[0].epochMs).toBe(Date.parse(expectedStart));
});

it.each([
  ['starts', '2027-03-13T12:00-05:00', ['2027-03-13T21:00-05:00', '2027-03-14T21:00-04:00']],
  ['ends', '2027-11-06T12:00-04:00', ['2027-11-06T21:00-04:00', '2027-11-07T21:00-05:00']],
])('keeps 21:00 when daylight saving %s', (_change, now, expectedTimestamps) => {
  const [first, second] = planReminders('21:00', now, 'America/New_York');

  expect([first.epochMs, second.epochMs]).toEqual(expectedTimestamps.map(Date.parse));
});

it('moves a time that daylight saving skips to after the gap', () => {
  const [first] = planReminders('02:30', '2027-03-13T12:00-05:00', 'America/New_York');

  expect(first.epochMs).toBe(Date.parse('2027-03-14T03:30-04:00'));
});

it('uses the same neutral text for every reminder', () => {
  const bodies = planReminders('21:00', '2027-03-15T12:00Z').map(({ body }) => body);

  expect([...new Set(bodies)]).toEqual(['A few quiet minutes, if you’d like them.']);
});
