import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';

import { FakeClock } from '@test/fakes/clock.fake';

import { createDeviceReminderScheduler } from './device-reminder-scheduler';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const clock = new FakeClock('2027-03-15T12:00:00Z');
const createScheduler = () => createDeviceReminderScheduler(clock);

function createNotification(id, timestamp = '2027-03-15T21:00:00Z') {
  return { id, epochMs: Date.parse(timestamp), body: 'Reminder text' };
}

describe('replaceNotifications', () => {
  it('creates a one-time inexact trigger that opens the app', async () => {
    await createScheduler().replaceNotifications([createNotification('first')]);

    const [[notification, trigger]] = notifee.createTriggerNotification.mock.calls;
    expect(validateNotification(notification)).toMatchObject({
      id: 'first',
      body: 'Reminder text',
    });
    expect(notification.android.pressAction).toEqual({ id: 'default' });
    expect(trigger).toEqual({ type: 0, timestamp: Date.parse('2027-03-15T21:00:00Z') });
  });

  it('changes only the triggers that differ from the plan', async () => {
    notifee.getTriggerNotificationIds.mockResolvedValueOnce(['stale', 'unchanged']);

    await createScheduler().replaceNotifications([
      createNotification('unchanged'),
      createNotification('new'),
    ]);

    expect(notifee.cancelTriggerNotification.mock.calls).toEqual([['stale']]);
    expect(notifee.createTriggerNotification.mock.calls.map(([{ id }]) => id)).toEqual(['new']);
  });

  it('skips a time that has passed', async () => {
    await createScheduler().replaceNotifications([createNotification('past', '2027-03-15T12:00Z')]);

    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });
});

it('clears notifications only after a running replacement has ended', async () => {
  const scheduler = createScheduler();

  await Promise.all([
    scheduler.replaceNotifications([createNotification('first')]),
    scheduler.clearNotifications(),
  ]);

  const [createOrder] = notifee.createTriggerNotification.mock.invocationCallOrder;
  const [cancelOrder] = notifee.cancelAllNotifications.mock.invocationCallOrder;
  expect(cancelOrder).toBeGreaterThan(createOrder);
});

it.each([
  ['AUTHORIZED', false, true],
  ['AUTHORIZED', true, false],
  ['DENIED', false, false],
])('resolves status %s with a blocked channel of %s to %s', async (status, isBlocked, expected) => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });
  notifee.isChannelBlocked.mockResolvedValue(isBlocked);

  expect(await createScheduler().requestPermission()).toBe(expected);
});

it.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports only presses from %s',
  async (methodName) => {
    const listener = jest.fn();
    createScheduler().addPressListener(listener);
    const [[handleEvent]] = notifee[methodName].mock.calls;

    await handleEvent({ type: EventType.DELIVERED });
    await handleEvent({ type: EventType.PRESS });

    expect(listener).toHaveBeenCalledTimes(1);
  },
);
