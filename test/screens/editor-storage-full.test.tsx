import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { listDrafts } from '@/infrastructure/storage/draft-repository';
import { createDraft } from '@test/helpers/records';
import { renderApp } from '@test/helpers/render-app';
import { fillStorage, freeStorage } from '@test/helpers/seeded-services';
import { advanceTime, pressButton, typeText } from '@test/helpers/user-actions';

// Long enough to need new database pages.
const BODY = 'a'.repeat(15_000);

describe('the editor with full storage', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ drafts: [createDraft({ body: 'Stored draft' })] });
    await pressButton(/Continue your draft/);
    await fillStorage(services);
    await typeText('Entry text', BODY);
  });

  it('says "Not enough space" and loses nothing', async () => {
    await pressButton('Save');

    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
    expect(screen.getByLabelText('Entry text')).toHaveDisplayValue(BODY);
    expect(await listDrafts(services.keyValueStore)).toMatchObject([{ body: 'Stored draft' }]);
  });

  it('reports a failed autosave instead of "Draft saved"', async () => {
    await advanceTime(services, 5_000);

    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
    expect(screen.queryByText('Draft saved')).toBeNull();
  });

  it('copies the text', async () => {
    await pressButton('Save');

    await pressButton('Copy');

    expect(setStringAsync).toHaveBeenCalledWith(BODY);
  });

  it('saves on a retry after space is freed', async () => {
    await pressButton('Save');
    await freeStorage(services);

    await pressButton('Try again');

    expect(await services.sqlConnection.queryRows('SELECT body FROM entries')).toEqual([
      { body: BODY },
    ]);
  });

  it('stays open with the text when the writer declines to lose it', async () => {
    await pressButton('Close');

    await pressButton('Keep writing');

    expect(screen.getByLabelText('Entry text')).toHaveDisplayValue(BODY);
  });

  it('closes when the writer agrees to lose the text', async () => {
    await pressButton('Close');

    await pressButton('Leave without them');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});
