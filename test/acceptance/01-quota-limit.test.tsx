import { screen } from '@testing-library/react-native';

import { createEntries } from '@test/helpers/records';
import { renderApp } from '@test/helpers/render-app';
import { writeEntry } from '@test/helpers/user-actions';

describe('acceptance check 1: quota limit', () => {
  it('saves the 20th entry of the month and shows 0 left', async () => {
    await renderApp({ entries: createEntries(19) });

    await writeEntry('Entry 20');

    expect(screen.getByText('Entry saved')).toBeOnTheScreen();
    expect(screen.getByText('0 of 20 left')).toBeOnTheScreen();
  });

  it('opens the Paywall for the 21st entry', async () => {
    await renderApp({ entries: createEntries(19) });
    await writeEntry('Entry 20');

    await writeEntry('Entry 21');

    expect(screen.getByText('Rosemary Premium')).toBeOnTheScreen();
    expect(screen.getByText('Your words are kept as a draft')).toBeOnTheScreen();
  });
});
