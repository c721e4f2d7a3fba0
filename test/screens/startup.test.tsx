import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/helpers/fake-services';
import { createDraft } from '@test/helpers/records';
import { launchApp, renderApp } from '@test/helpers/render-app';
import { createSeededServices } from '@test/helpers/seeded-services';
import { openDeepLink, openTab, pressButton } from '@test/helpers/user-actions';

describe('startup', () => {
  it('writes nothing after a failed first read', async () => {
    const services = createFakeServices();
    jest.spyOn(services.keyValueStore, 'getItem').mockRejectedValue(new Error('I/O error'));

    await launchApp(services);

    expect(screen.getByText('Your journal didn’t open')).toBeOnTheScreen();
    expect(await services.keyValueStore.getAllKeys()).toEqual([]);
    expect(await services.sqlConnection.queryRows('SELECT name FROM sqlite_schema')).toEqual([]);
  });

  it('opens Today when a retry succeeds', async () => {
    const services = await createSeededServices();
    jest.spyOn(services, 'openSqlConnection').mockRejectedValueOnce(new Error('I/O error'));
    await launchApp(services);

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('asks for an update when the schema is newer than the app', async () => {
    const services = await createSeededServices();
    await services.sqlConnection.executeScript('PRAGMA user_version = 99');

    await launchApp(services);

    expect(screen.getByText('Rosemary needs an update')).toBeOnTheScreen();
  });

  it('lists the valid drafts when another one does not parse', async () => {
    const services = await createSeededServices({ drafts: [createDraft({ body: 'Valid draft' })] });
    await services.keyValueStore.setItem('draft:corrupt', '{"body":');
    await launchApp(services);

    await openTab('Journal');

    expect(screen.getByText('Valid draft')).toBeOnTheScreen();
  });

  it('opens Today when one draft cannot be read', async () => {
    const services = await createSeededServices({ drafts: [createDraft()] });
    const { keyValueStore } = services;
    keyValueStore.getItem = async (key) => {
      if (key.startsWith('draft:')) throw new Error('Row too big to fit into CursorWindow');
      return keyValueStore.values.get(key) ?? null;
    };

    await launchApp(services);

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('shows the failure screen, not an empty journal, when a later read fails', async () => {
    const { sqlConnection } = await renderApp();
    jest.spyOn(sqlConnection, 'queryRows').mockRejectedValue(new Error('disk I/O error'));
    // React logs each error that a boundary catches.
    console.error.mockImplementation(() => {});

    await openTab('Journal');

    expect(screen.getByText('Your journal didn’t open')).toBeOnTheScreen();
  });

  it('leads from an unknown link back to Today', async () => {
    await renderApp();
    await openDeepLink('/unknown');

    await pressButton('Go to Today');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});
