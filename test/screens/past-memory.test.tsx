import { screen } from '@testing-library/react-native';

import {
  createPhotoMemory,
  createTextMemory,
  createVoiceMemory,
} from '@test/helpers/memorial-records';
import { createEntry, createLovedOne } from '@test/helpers/records';
import { renderApp } from '@test/helpers/render-app';
import { advanceTime, pressButton, pressControl } from '@test/helpers/user-actions';

const ENTRY = createEntry({
  entryDate: '2027-03-01',
  title: 'Her coat',
  body: 'Still by the door',
});
const LOVED_ONE = createLovedOne({ birthDate: '1951-03-20' });
const CREATED_AT = '2027-03-01T08:00:00.000Z';
const RECENT_BACKUP = { lastBackupAt: '2027-03-14T12:00:00.000Z' };
const OPEN_LABEL = 'Open when you’re ready';

function renderWithPastMemory({ settings, ...options } = {}) {
  return renderApp({
    lovedOnes: [LOVED_ONE],
    entries: [ENTRY],
    settings: { ...RECENT_BACKUP, pastMemoryEnabled: true, ...settings },
    ...options,
  });
}

async function openMemoryItem(createItem) {
  const memoryItems = [createItem(LOVED_ONE.id, { createdAt: CREATED_AT })];
  const services = await renderWithPastMemory({ entries: [], memoryItems });
  await pressButton(OPEN_LABEL);
  return services;
}

describe('the past memory card', () => {
  it('appears only after it is turned on in Settings', async () => {
    await renderApp({ entries: [ENTRY], settings: RECENT_BACKUP });
    expect(screen.queryByText(OPEN_LABEL)).toBeNull();

    await pressButton('Settings');
    await pressControl('switch', /Looking back/);
    await pressButton('Back');

    expect(screen.getByText(OPEN_LABEL)).toBeVisible();
  });

  it('renders no content while closed', async () => {
    await renderWithPastMemory();

    expect(screen.queryByText(/Her coat|by the door/, { includeHiddenElements: true })).toBeNull();
  });

  it('leads to the entry', async () => {
    await renderWithPastMemory();

    await pressButton(OPEN_LABEL);
    await pressButton('Read the entry');

    expect(screen.getByRole('heading', { name: 'Her coat' })).toBeVisible();
  });

  it('shows a written memory', async () => {
    await openMemoryItem(createTextMemory);

    expect(screen.getByText('Memory text')).toBeVisible();
  });

  it('shows a photo', async () => {
    await openMemoryItem(createPhotoMemory);

    expect(screen.getByRole('button', { name: 'View the photo' })).toBeVisible();
  });

  it('ends playback when it is dismissed', async () => {
    const { audioPlayer, fileSystem } = await openMemoryItem(createVoiceMemory);
    fileSystem.seedFile(fileSystem.listFileUris()[0], 'audio:42');
    await pressButton('Play voice note');

    await pressButton('Looking back options');
    await pressButton('Not today');

    expect(audioPlayer.playbacks[0].state).toBe('released');
  });

  it('closes at midnight', async () => {
    const services = await renderWithPastMemory({ now: '2027-03-15T23:59:30Z' });
    await pressButton(OPEN_LABEL);

    await advanceTime(services, 30_000);

    expect(screen.getByText(OPEN_LABEL)).toBeVisible();
  });

  it.each([
    ['Not today', 1],
    ['Turn off looking back', 0],
  ])('after "%s" has a count of %i the next day', async (actionName, expectedCount) => {
    const services = await renderWithPastMemory({ now: '2027-03-15T23:59:30Z' });
    await pressButton('Looking back options');
    await pressButton(actionName);
    expect(screen.queryByText(OPEN_LABEL)).toBeNull();

    await advanceTime(services, 30_000);

    expect(screen.queryAllByText(OPEN_LABEL)).toHaveLength(expectedCount);
  });
});

describe('Today with several cards due', () => {
  const anniversaryReminders = [{ lovedOneId: LOVED_ONE.id, notificationEnabled: false }];

  function listCardTitles() {
    return screen
      .queryAllByText(/birthday$|^Keep a copy|^Looking back$/)
      .map(({ props }) => props.children);
  }

  it('shows only the anniversary of all three', async () => {
    await renderWithPastMemory({ settings: { anniversaryReminders, lastBackupAt: null } });

    expect(listCardTitles()).toEqual(['Margaret’s birthday']);
  });

  it('shows only the backup reminder of the other two', async () => {
    await renderWithPastMemory({ settings: { lastBackupAt: null } });

    expect(listCardTitles()).toEqual(['Keep a copy somewhere safe']);
  });

  it('does not replace a dismissed card on the same day', async () => {
    await renderWithPastMemory({ settings: { anniversaryReminders, lastBackupAt: null } });

    await pressButton('Hard date options');
    await pressButton(/Not this year/);

    expect(listCardTitles()).toEqual([]);
  });
});
