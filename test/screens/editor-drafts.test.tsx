import { screen } from '@testing-library/react-native';

import { listDrafts } from '@/infrastructure/storage/draft-repository';
import { createDraft, createEntry } from '@test/helpers/records';
import { renderApp, restartApp } from '@test/helpers/render-app';
import {
  advanceTime,
  openDeepLink,
  openTab,
  pressButton,
  setAppState,
  startEntry,
  typeText,
} from '@test/helpers/user-actions';

describe('drafts', () => {
  it('stores the draft after 5 seconds', async () => {
    const services = await renderApp();
    await startEntry('First line');

    await advanceTime(services, 5_000);

    expect(screen.getByText('Draft saved')).toBeOnTheScreen();
    expect(await listDrafts(services.keyValueStore)).toMatchObject([{ body: 'First line' }]);
  });

  it('withdraws "Draft saved" when the text changes', async () => {
    const services = await renderApp({ drafts: [createDraft()] });
    await pressButton(/Continue your draft/);
    await advanceTime(services, 5_000);
    expect(screen.getByText('Draft saved')).toBeOnTheScreen();

    await typeText('Entry text', 'Changed text');

    expect(screen.queryByText('Draft saved')).toBeNull();
  });

  it.each(['inactive', 'background'])(
    'restores text typed just before the app became %s',
    async (appState) => {
      const services = await renderApp();
      await startEntry('Last words typed');
      await setAppState(appState);

      await restartApp(services);
      await pressButton(/Continue your draft/);

      expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Last words typed');
    },
  );

  it('does not call a reopened draft saved while it cannot be written', async () => {
    const services = await renderApp({ drafts: [createDraft()] });
    services.keyValueStore.isFull = true;

    await pressButton(/Continue your draft/);
    await advanceTime(services, 5_000);

    expect(screen.queryByText('Draft saved')).toBeNull();
  });

  it('lists the draft in Journal after the editor closes', async () => {
    await renderApp();
    await startEntry('Unfinished');

    await pressButton('Close');
    await openTab('Journal');

    expect(screen.getByText('Unfinished')).toBeOnTheScreen();
  });

  it('leaves no draft after an untouched editor', async () => {
    const services = await renderApp();
    await pressButton('Write');
    await advanceTime(services, 5_000);

    await pressButton('Close');

    expect(await listDrafts(services.keyValueStore)).toEqual([]);
  });

  it('leaves no draft after Save', async () => {
    const services = await renderApp();
    await startEntry('First line');
    await advanceTime(services, 5_000);
    await typeText('Entry text', 'First line, second line');

    await pressButton('Save');

    expect(await listDrafts(services.keyValueStore)).toEqual([]);
  });

  it('drafts an edit without changing the saved entry', async () => {
    const entry = createEntry({ body: 'Original' });
    const { keyValueStore, sqlConnection } = await renderApp({ entries: [entry] });
    await openDeepLink(`/editor?id=${entry.id}`);

    await typeText('Entry text', 'Edited');
    await pressButton('Close');

    expect(await listDrafts(keyValueStore)).toMatchObject([{ id: entry.id, body: 'Edited' }]);
    expect(await sqlConnection.queryRows('SELECT body FROM entries')).toEqual([
      { body: 'Original' },
    ]);
  });

  it('discards a draft after confirmation', async () => {
    const { keyValueStore } = await renderApp({ drafts: [createDraft()] });
    await openTab('Journal');

    await pressButton('Discard draft');
    await pressButton('Discard');

    expect(await listDrafts(keyValueStore)).toEqual([]);
  });

  it('offers the current date for a draft whose date the plan would hide', async () => {
    const { sqlConnection } = await renderApp({
      drafts: [createDraft({ entryDate: '2027-01-02' })],
    });
    await pressButton(/Continue your draft/);

    await pressButton('Save');
    await pressButton('Save with today’s date');

    expect(await sqlConnection.queryRows('SELECT entry_date FROM entries')).toEqual([
      { entry_date: '2027-03-15' },
    ]);
  });
});
