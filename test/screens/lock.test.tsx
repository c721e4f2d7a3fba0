import { screen } from '@testing-library/react-native';

import { SETTINGS_KEY } from '@/infrastructure/storage/settings-repository';
import {
  backgroundApp,
  LOCK_TITLE,
  renderLockedApp,
  renderUnlockedApp,
  unlockApp,
} from '@test/helpers/lock-actions';
import { createEntry } from '@test/helpers/records';
import { launchApp, restartApp } from '@test/helpers/render-app';
import { createSeededServices } from '@test/helpers/seeded-services';
import { pressButton, setAppState } from '@test/helpers/user-actions';
import { appStateMock } from '@test/mocks/app-state.mock';

const queryToday = () => screen.queryByRole('heading', { name: 'Today' });

describe('the timeout', () => {
  it('stays open after 59 s in the background', async () => {
    await backgroundApp(await renderUnlockedApp(), 59_000);

    expect(queryToday()).toBeVisible();
  });

  it('locks after 60 s in the background', async () => {
    await backgroundApp(await renderUnlockedApp(), 60_000);

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
    expect(queryToday()).toBeNull();
  });
});

describe('the prompt', () => {
  it('is automatic only once', async () => {
    const { authenticator } = await renderLockedApp();

    await setAppState('inactive');
    await setAppState('active');

    expect(authenticator.promptCount).toBe(1);
  });

  it('waits until the app is active', async () => {
    appStateMock.currentState = 'background';
    const { authenticator } = await renderLockedApp();
    expect(authenticator.promptCount).toBe(0);

    await setAppState('active');

    expect(authenticator.promptCount).toBe(1);
  });

  it('explains a biometric lockout, which a restart does not bypass', async () => {
    const services = await renderLockedApp({ unlockResult: 'lockout' });

    await restartApp(services);

    expect(screen.getByText('Too many attempts')).toBeVisible();
    expect(queryToday()).toBeNull();
  });
});

describe('a removed passcode', () => {
  it('is explained before the journal opens', async () => {
    await renderLockedApp({ unlockResult: 'no-passcode' });
    expect(screen.getByText('This phone no longer has a passcode')).toBeVisible();

    await pressButton('Open my journal');

    expect(queryToday()).toBeVisible();
  });

  it('is checked again before the journal opens', async () => {
    const { authenticator } = await renderLockedApp({ unlockResult: 'no-passcode' });
    authenticator.result = 'cancel';

    await pressButton('Open my journal');

    expect(queryToday()).toBeNull();
  });
});

describe('missing settings', () => {
  it('lock a journal that has content', async () => {
    const services = await createSeededServices({
      entries: [createEntry()],
      unlockResult: 'cancel',
    });
    await services.keyValueStore.removeItem(SETTINGS_KEY);

    await launchApp(services);

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  });
});

describe('a settings value that does not parse', () => {
  async function launchWithCorruptSettings() {
    const services = await createSeededServices({ unlockResult: 'cancel' });
    await services.keyValueStore.setItem(SETTINGS_KEY, '{"lockEnabled":');
    await launchApp(services);
    return services;
  }

  it('keeps the journal locked across a restart', async () => {
    await restartApp(await launchWithCorruptSettings());

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  });

  it('returns to the defaults, with an explanation, when the unlock succeeds', async () => {
    const services = await launchWithCorruptSettings();

    await unlockApp(services);

    expect(screen.getByText('Your settings were reset')).toBeOnTheScreen();
    expect(JSON.parse(await services.keyValueStore.getItem(SETTINGS_KEY))).toMatchObject({
      lockEnabled: false,
      onboardingCompleted: true,
    });
  });
});
