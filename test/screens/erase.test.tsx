import { screen } from '@testing-library/react-native';

import { createMarkedServices, listMarkerLocations, MARKER } from '@test/helpers/marked-services';
import { launchApp } from '@test/helpers/render-app';
import { fillStorage } from '@test/helpers/seeded-services';
import { openDeepLink, pressButton, startEntry, typeText } from '@test/helpers/user-actions';

async function renderMarkedApp() {
  const services = await createMarkedServices();
  await launchApp(services);
  return services;
}

async function submitErase(confirmation = 'DELETE') {
  await openDeepLink('/erase');
  await typeText('Type DELETE to confirm', confirmation);
  await pressButton('Erase everything');
}

describe('erasing all data', () => {
  it('leaves the marker in no store and no file, even from an open editor', async () => {
    const services = await renderMarkedApp();
    await startEntry(MARKER);

    await submitErase();

    expect(await listMarkerLocations(services)).toEqual([]);
  });

  it('leads through onboarding to an empty journal', async () => {
    await renderMarkedApp();
    await submitErase('Delete ');

    await pressButton('Begin');
    await pressButton('Skip for now');
    await pressButton('Not now');

    expect(screen.getByText('20 of 20 left')).toBeVisible();
  });

  it('works when storage is full', async () => {
    const services = await renderMarkedApp();
    await fillStorage(services);

    await submitErase();

    expect(await listMarkerLocations(services)).toEqual([]);
  });

  it('refuses another word', async () => {
    const services = await renderMarkedApp();

    await submitErase('DELET');

    expect(screen.getByText('Type the word DELETE to erase everything.')).toBeOnTheScreen();
    expect(await listMarkerLocations(services)).toContain('database');
  });

  it('says that a subscription is not canceled', async () => {
    await renderMarkedApp();
    await pressButton('Settings');

    await pressButton('Erase all data');

    expect(screen.getByText('A subscription is not canceled')).toBeOnTheScreen();
  });

  it('deletes nothing when the unlock check is canceled', async () => {
    const services = await renderMarkedApp();
    services.authenticator.result = 'cancel';

    await submitErase();

    expect(await listMarkerLocations(services)).toEqual(['database', 'keyValueStore', 'files']);
  });

  it('says when it did not finish, and finishes on a retry', async () => {
    const services = await renderMarkedApp();
    jest.spyOn(services.widgetStore, 'clearPrompts').mockRejectedValueOnce(new Error('I/O error'));
    await submitErase();
    expect(screen.getByText('Erasing didn’t finish')).toBeVisible();

    await pressButton('Try again');

    expect(await listMarkerLocations(services)).toEqual([]);
  });
});
