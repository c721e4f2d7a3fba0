import { screen } from '@testing-library/react-native';

import { createEntries } from '@test/helpers/records';
import { renderApp } from '@test/helpers/render-app';
import { openTab, pressButton, writeEntry } from '@test/helpers/user-actions';

const BODY = 'She kept every birthday card.';

async function renderBlockedSave() {
  await renderApp({ entries: createEntries(20) });
  await writeEntry(BODY);
}

describe('a Save that the quota blocked', () => {
  it.each(['Subscribe', 'Close'])(
    'returns to the editor with its text after %s',
    async (buttonName) => {
      await renderBlockedSave();

      await pressButton(buttonName);

      expect(screen.getByLabelText('Entry text')).toHaveDisplayValue(BODY);
    },
  );

  it('succeeds after subscribing', async () => {
    await renderBlockedSave();
    await pressButton('Subscribe');

    await pressButton('Save');

    expect(screen.getByText('Entry saved')).toBeOnTheScreen();
    await openTab('Journal');
    expect(screen.getByText(BODY)).toBeOnTheScreen();
  });
});
