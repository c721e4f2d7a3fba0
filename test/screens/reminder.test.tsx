import { screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { backgroundApp, renderUnlockedApp, unlockApp } from '@test/helpers/lock-actions';
import { renderApp } from '@test/helpers/render-app';
import {
  openDeepLink,
  openTab,
  pickDateTime,
  pressButton,
  pressControl,
  runAction,
} from '@test/helpers/user-actions';

const toggleReminder = () => pressControl('switch', /Daily reminder/);

function getNextTimestamp({ reminderScheduler }) {
  return new Date(reminderScheduler.notifications[0].epochMs).toISOString();
}

async function renderSettings(reminderTime) {
  const services = await renderApp({ settings: { reminderTime } });
  await pressButton('Settings');
  return services;
}

describe('the daily reminder', () => {
  it('asks for permission only when it is turned on', async () => {
    const { reminderScheduler } = await renderSettings(null);
    expect(reminderScheduler.permissionRequestCount).toBe(0);

    await toggleReminder();

    expect(reminderScheduler.permissionRequestCount).toBe(1);
  });

  it('is scheduled at the chosen time', async () => {
    const services = await renderSettings(null);
    await toggleReminder();

    await pickDateTime(/Reminder time/, '21:30');

    expect(getNextTimestamp(services)).toBe('2027-03-15T21:30:00.000Z');
  });

  it('is unscheduled when it is turned off', async () => {
    const { reminderScheduler } = await renderSettings('21:00');

    await toggleReminder();

    expect(reminderScheduler.notifications).toEqual([]);
  });

  it('stays off and offers the system settings when permission is denied', async () => {
    const { reminderScheduler } = await renderSettings(null);
    reminderScheduler.isPermissionGranted = false;

    await toggleReminder();
    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('switch', { name: /Daily reminder/ })).not.toBeChecked();
  });

  it('says when permission was withdrawn', async () => {
    const services = await renderSettings('21:00');
    services.reminderScheduler.isPermissionGranted = false;

    await backgroundApp(services, 1_000);

    expect(screen.getByText('Your phone is blocking the reminder')).toBeVisible();
  });

  it('follows a change of time zone on return to the foreground', async () => {
    const services = await renderApp({ settings: { reminderTime: '21:00' } });
    services.clock.timeZone = 'Europe/Berlin';

    await backgroundApp(services, 1_000);

    expect(getNextTimestamp(services)).toBe('2027-03-15T20:00:00.000Z');
  });

  it('opens Today through the lock when it is pressed', async () => {
    const services = await renderUnlockedApp();
    await openTab('Journal');
    await openDeepLink('/settings');
    await backgroundApp(services, 60_000);
    await runAction(() => services.reminderScheduler.emitPress());
    expect(screen.queryByRole('heading', { name: 'Today' })).toBeNull();

    await unlockApp(services);

    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  });

  it('opens Today from another tab when it is pressed', async () => {
    const { reminderScheduler } = await renderApp();
    await openTab('Journal');

    await runAction(() => reminderScheduler.emitPress());

    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  });
});
