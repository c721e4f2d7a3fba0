import { screen } from '@testing-library/react-native';

import { createEntries } from '@test/helpers/records';
import { renderApp } from '@test/helpers/render-app';
import { openTab, pressButton, typeText } from '@test/helpers/user-actions';

describe('acceptance check 2: quota slot freed', () => {
  it('saves a new entry after one of 20 is deleted', async () => {
    await renderApp({ entries: createEntries(20) });
    await openTab('Journal');
    await pressButton(/^Entry 1,/);
    await pressButton('Delete');
    await pressButton('Delete entry');

    await pressButton('New entry');
    await typeText('Entry text', 'Replacement entry');
    await pressButton('Save');

    expect(screen.getByText('Entry saved')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Replacement entry,/ })).toBeOnTheScreen();
  });
});
