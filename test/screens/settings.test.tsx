import { screen } from '@testing-library/react-native';

import { LOCK_TITLE } from '@test/helpers/lock-actions';
import { renderApp, restartApp } from '@test/helpers/render-app';
import { pressButton, pressControl } from '@test/helpers/user-actions';

describe('Settings', () => {
  it.each([true, false])('sets the lock and the screen protection to %s', async (isEnabled) => {
    const { screenProtection } = await renderApp({ settings: { lockEnabled: !isEnabled } });
    await pressButton('Settings');

    await pressControl('switch', /Lock the journal/);

    expect(
      screen.getByRole('switch', { name: /Lock the journal/, checked: isEnabled }),
    ).toBeVisible();
    expect(screenProtection.isEnabled).toBe(isEnabled);
  });

  it('stays locked after "Lock now" although a prompt would succeed', async () => {
    await renderApp({ settings: { lockEnabled: true } });
    await pressButton('Settings');

    await pressButton('Lock now');

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  });

  it('keeps the chosen appearance after a restart', async () => {
    const services = await renderApp();
    await pressButton('Settings');
    await pressControl('radio', 'Dark');

    await restartApp(services);

    expect(screen.getByRole('heading', { name: 'Today' })).toHaveStyle({ color: '#ECEEE6' });
  });
});
