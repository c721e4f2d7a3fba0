import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { DeviceEventEmitter, Platform } from 'react-native';

import {
  backgroundApp,
  LOCK_TITLE,
  renderLockedApp,
  renderUnlockedApp,
} from '@test/helpers/lock-actions';
import { pressButton, runAction, selectOption, startEntry } from '@test/helpers/user-actions';

const SUPPORT_LINK = 'Need to talk to someone now?';

describe('Support on the lock screen', () => {
  it('changes region and calls without an unlock', async () => {
    await renderLockedApp();
    await pressButton(SUPPORT_LINK);

    await selectOption(/Numbers for/, 'Ireland');
    await pressButton('Call 116 123');

    expect(openURL).toHaveBeenLastCalledWith('tel:116123');
  });

  it('returns to the lock with nothing exposed', async () => {
    const services = await renderUnlockedApp();
    await startEntry('Her coat');
    await backgroundApp(services, 60_000);
    await pressButton(SUPPORT_LINK);
    expect(screen.queryByDisplayValue('Her coat')).toBeNull();

    await pressButton('Back');

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
    expect(screen.queryByDisplayValue('Her coat')).toBeNull();
  });

  it('stays open after a long call, without an unlock prompt', async () => {
    const services = await renderLockedApp();
    await pressButton(SUPPORT_LINK);
    services.authenticator.result = 'success';

    await backgroundApp(services, 600_000);

    expect(screen.getByRole('button', { name: 'Call 988' })).toBeVisible();
  });

  if (Platform.OS === 'android') {
    it('returns to the lock on Android Back', async () => {
      await renderLockedApp();
      await pressButton(SUPPORT_LINK);

      await runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(screen.getByText(LOCK_TITLE)).toBeVisible();
    });
  }
});
