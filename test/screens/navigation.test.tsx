import { fireEvent, screen } from '@testing-library/react-native';

import { listDrafts } from '@/infrastructure/storage/draft-repository';
import { createEntry } from '@test/helpers/records';
import { renderApp } from '@test/helpers/render-app';
import { fillStorage } from '@test/helpers/seeded-services';
import {
  openDeepLink,
  openTab,
  pressButton,
  runAction,
  startEntry,
  typeText,
} from '@test/helpers/user-actions';

async function renderEntry() {
  const entry = createEntry();
  await renderApp({ entries: [entry] });
  await openDeepLink(`/entry/${entry.id}`);
}

describe.each([
  ['the widget', () => openDeepLink('/')],
  ['a notification', ({ reminderScheduler }) => runAction(() => reminderScheduler.emitPress())],
])('a tap on %s while the editor is open', (_source, openToday) => {
  it('stores the draft and opens Today', async () => {
    const services = await renderApp();
    await openTab('Journal');
    await pressButton('New entry');
    await typeText('Entry text', 'Half a thought');

    await openToday(services);

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
    expect(await listDrafts(services.keyValueStore)).toMatchObject([{ body: 'Half a thought' }]);
  });

  it('keeps the editor open when the draft cannot be stored', async () => {
    const services = await renderApp();
    await startEntry('Half a thought');
    await fillStorage(services);

    await openToday(services);
    await pressButton('Keep writing');

    expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Half a thought');
  });
});

describe('a change of screen', () => {
  it('closes the sheet of the previous screen', async () => {
    await renderApp({ entries: [createEntry()] });
    await openTab('Journal');
    await pressButton('Stage');

    await openDeepLink('/');

    expect(screen.queryByText('Any stage')).toBeNull();
  });

  it('closes the confirmation of the previous screen', async () => {
    await renderEntry();
    await pressButton('Delete');

    await openDeepLink('/');

    expect(screen.queryByText('Delete this entry?')).toBeNull();
  });
});

it('closes only the editor on a double tap on Close', async () => {
  await renderEntry();
  await pressButton('Edit');
  await typeText('Entry text', 'Edited');
  const closeButton = screen.getByRole('button', { name: 'Close' });

  await runAction(() => {
    fireEvent.press(closeButton);
    fireEvent.press(closeButton);
  });

  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});
