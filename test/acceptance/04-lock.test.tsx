import { screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import {
  backgroundApp,
  LOCK_TITLE,
  renderLockedApp,
  renderUnlockedApp,
  unlockApp,
} from '@test/helpers/lock-actions';
import { createEntry } from '@test/helpers/records';
import {
  openDeepLink,
  openTab,
  pressButton,
  runAction,
  startEntry,
} from '@test/helpers/user-actions';

describe('acceptance check 4: lock', () => {
  it('locks after 2 minutes in the background and keeps the content hidden on cancel', async () => {
    const services = await renderUnlockedApp({ entries: [createEntry({ title: 'Her coat' })] });
    await openTab('Journal');
    expect(screen.getByText('Her coat')).toBeVisible();

    await backgroundApp(services, 120_000);

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
    expect(screen.getByText('Her coat', { includeHiddenElements: true })).not.toBeVisible();
  });
});

if (Platform.OS === 'android') {
  const pressAndroidBack = () => runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));

  describe('Android Back after a canceled prompt', () => {
    it('leaves the app, still locked', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp');
      await renderLockedApp();

      await pressAndroidBack();

      expect(exitApp).toHaveBeenCalledTimes(1);
      expect(screen.getByText(LOCK_TITLE)).toBeVisible();
    });

    it('does not pop the covered screen', async () => {
      const services = await renderLockedApp();
      await openDeepLink('/settings');

      await pressAndroidBack();
      await unlockApp(services);

      expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
    });

    it('does not close a covered sheet', async () => {
      const services = await renderUnlockedApp();
      await startEntry('Her coat');
      await pressButton('Stage');
      await backgroundApp(services, 60_000);

      await pressAndroidBack();
      await unlockApp(services);

      expect(screen.getByRole('radio', { name: /Anger/ })).toBeOnTheScreen();
    });
  });
}
