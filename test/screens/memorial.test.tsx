import { screen } from '@testing-library/react-native';

import { LOVED_ONE } from '@test/helpers/memorial';
import { createAlbum, createPhotoMemories, createTextMemory } from '@test/helpers/memorial-records';
import { createEntry } from '@test/helpers/records';
import { renderApp, restartApp } from '@test/helpers/render-app';
import { openLovedOnePage, pressButtons, renderLovedOnePage } from '@test/helpers/render-memorial';
import {
  openDeepLink,
  openTab,
  pickDateTime,
  pressButton,
  setAppState,
  typeText,
} from '@test/helpers/user-actions';

describe('loved ones', () => {
  it('adds a loved one from the empty state and opens their page', async () => {
    await renderApp();
    await openTab('Memorial');

    await pressButton('Add someone');
    await typeText('Name', 'Dad');
    await pickDateTime(/^Born/, '1951-03-04');
    await pickDateTime(/^Died/, '2026-10-18');
    await pressButton('Make their page');

    expect(screen.getByRole('heading', { name: 'Dad' })).toBeOnTheScreen();
    expect(screen.getByText('March 4, 1951 – October 18, 2026')).toBeOnTheScreen();
  });

  it('shows an edited name on the page', async () => {
    await renderLovedOnePage();

    await pressButtons('Page options', 'Edit name and dates');
    await typeText('Name', 'Mom');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Mom' })).toBeOnTheScreen();
  });

  it('asks before closing a form with changes', async () => {
    await renderApp();
    await openDeepLink('loved-one-form');

    await typeText('Name', 'Dad');
    await pressButtons('Close', 'Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dad');
  });

  it('removes a page after listing what goes with it', async () => {
    await renderLovedOnePage({
      albums: [createAlbum(LOVED_ONE.id)],
      memoryItems: createPhotoMemories(LOVED_ONE.id, 2),
    });

    await pressButtons('Page options', 'Remove this page');
    expect(screen.getByText(/also deletes 2 photos and 1 album/)).toBeOnTheScreen();

    await pressButton('Remove page');
    await openTab('Memorial');
    expect(screen.getByText('A page of their own')).toBeOnTheScreen();
  });

  it('lists only the linked entries that the plan shows', async () => {
    await renderLovedOnePage({
      billingMode: 'loaded',
      entries: [
        createEntry({ title: 'Linked', lovedOneId: LOVED_ONE.id }),
        createEntry({ title: 'Older', lovedOneId: LOVED_ONE.id, entryDate: '2026-01-01' }),
        createEntry({ title: 'Other' }),
        createEntry({ title: 'Other', entryDate: '2026-01-01' }),
      ],
    });

    await openTab('Entries');

    expect(screen.getByText('Linked')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Older|Other)$/)).toBeNull();
    expect(screen.getByText('1 older entry is safe')).toBeOnTheScreen();
  });
});

describe('written memories', () => {
  it('saves one on the free plan', async () => {
    await renderLovedOnePage({ billingMode: 'loaded' });

    await pressButtons('Add a memory', /^Write a memory/);
    await typeText('Memory text', 'Kettle first.');
    await pressButton('Save');

    expect(screen.getByText('Kettle first.')).toBeOnTheScreen();
    expect(screen.queryByText('Not saved yet')).toBeNull();
  });

  it('offers an unsaved one again after a restart', async () => {
    const services = await renderLovedOnePage();
    await pressButtons('Add a memory', /^Write a memory/);
    await typeText('Memory text', 'Half a thought');
    await setAppState('background');

    await restartApp(services);
    await openLovedOnePage();
    await pressButton(/Not saved yet/);

    expect(screen.getByLabelText('Memory text')).toHaveDisplayValue('Half a thought');
  });

  it('replaces the text after an edit', async () => {
    await renderLovedOnePage({ memoryItems: [createTextMemory(LOVED_ONE.id, { text: 'Before' })] });

    await pressButtons('Options for this memory', 'Edit');
    await typeText('Memory text', 'After');
    await pressButton('Save');

    expect(screen.getByText('After')).toBeOnTheScreen();
    expect(screen.queryByText('Before')).toBeNull();
  });
});

describe('albums', () => {
  const album = createAlbum(LOVED_ONE.id);

  it('moves a memory into a new album', async () => {
    await renderLovedOnePage({ memoryItems: [createTextMemory(LOVED_ONE.id)] });

    await pressButtons('Options for this memory', 'Move', 'New album');
    await typeText('Album name', 'Sundays');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Album: Sundays, 1 memory' })).toBeOnTheScreen();
  });

  it('counts the memories in albums, and says where they are', async () => {
    const albumPhotos = createPhotoMemories(LOVED_ONE.id, 2, { albumId: album.id });

    await renderLovedOnePage({
      albums: [album],
      memoryItems: [createTextMemory(LOVED_ONE.id), ...albumPhotos],
    });

    expect(screen.getByRole('tab', { name: /^Memories/ })).toHaveTextContent('Memories 3');
    expect(screen.getByText('2 memories are in albums above.')).toBeOnTheScreen();
  });

  it('shows no empty state when every memory is in an album', async () => {
    const memory = createTextMemory(LOVED_ONE.id, { albumId: album.id });

    await renderLovedOnePage({ albums: [album], memoryItems: [memory] });

    expect(screen.getByText('1 memory is in an album above.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Keep a memory' })).toBeNull();
  });

  it('renames an album', async () => {
    await renderLovedOnePage({ albums: [album] });

    await pressButtons(/^Album: The garden/, 'Album options', 'Rename');
    await typeText('Album name', 'Her roses');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Her roses' })).toBeOnTheScreen();
  });

  it("shows a deleted album's memories on the page", async () => {
    const memory = createTextMemory(LOVED_ONE.id, { albumId: album.id, text: 'Kept' });
    await renderLovedOnePage({ billingMode: 'loaded', albums: [album], memoryItems: [memory] });

    await pressButtons(/^Album: The garden/, 'Album options', 'Delete', 'Delete album');

    expect(screen.getByText('Kept')).toBeOnTheScreen();
    expect(screen.queryByText('The garden')).toBeNull();
  });
});
