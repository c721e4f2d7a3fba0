import { screen } from '@testing-library/react-native';

import { listLovedOnes } from '@/infrastructure/database/loved-one-repository';
import { readSettings } from '@/infrastructure/storage/settings-repository';
import { createFakeServices } from '@test/helpers/fake-services';
import { launchApp, restartApp } from '@test/helpers/render-app';
import { openDeepLink, pressButton, typeText } from '@test/helpers/user-actions';

async function beginOnboarding(options) {
  const services = createFakeServices(options);
  await launchApp(services);
  await pressButton('Begin');
  return services;
}

async function submitName(name) {
  await typeText('Name', name);
  await pressButton('Continue');
}

describe('onboarding', () => {
  it('leads to Today with a loved one and the lock on', async () => {
    const { keyValueStore, sqlConnection } = await beginOnboarding();

    await submitName('Margaret');
    await pressButton('Turn on the lock');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
    expect(await listLovedOnes(sqlConnection)).toMatchObject([{ name: 'Margaret' }]);
    expect((await readSettings(keyValueStore)).value.lockEnabled).toBe(true);
  });

  it('does not return after both choices are skipped', async () => {
    const services = await beginOnboarding({ unlockResult: 'cancel' });
    await pressButton('Skip for now');
    await pressButton('Not now');

    await restartApp(services);

    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  });

  it('says that the journal is only on this phone', async () => {
    await beginOnboarding();

    await pressButton('Skip for now');

    expect(screen.getByText('Your journal is only on this phone')).toBeOnTheScreen();
  });

  it('continues from an empty form without adding anyone', async () => {
    const { sqlConnection } = await beginOnboarding();

    await pressButton('Continue');

    expect(screen.getByRole('button', { name: 'Turn on the lock' })).toBeOnTheScreen();
    expect(await listLovedOnes(sqlConnection)).toEqual([]);
  });

  it('does not discard a relationship that was typed without a name', async () => {
    await beginOnboarding();
    await typeText('Who they are to you', 'Mum');

    await pressButton('Continue');

    expect(screen.getByLabelText('Who they are to you')).toHaveDisplayValue('Mum');
  });

  it('creates no duplicate person after quitting halfway', async () => {
    const services = await beginOnboarding();
    await submitName('Margaret');
    await restartApp(services);
    await pressButton('Begin');

    await submitName('Margaret Ellis');

    expect(await listLovedOnes(services.sqlConnection)).toMatchObject([{ name: 'Margaret Ellis' }]);
  });

  it('keeps a typed name after going back a page', async () => {
    await beginOnboarding();
    await typeText('Name', 'Margaret');

    await pressButton('Back');
    await pressButton('Begin');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Margaret');
  });

  it('explains that the lock needs a passcode', async () => {
    await beginOnboarding({ unlockResult: 'no-passcode' });
    await pressButton('Skip for now');

    await pressButton('Turn on the lock');

    expect(screen.getByText('This phone has no passcode')).toBeOnTheScreen();
  });

  it('is not bypassed by a deep link', async () => {
    await beginOnboarding();

    await openDeepLink('/journal');

    expect(screen.getByText('Who are you writing about?')).toBeOnTheScreen();
  });
});
