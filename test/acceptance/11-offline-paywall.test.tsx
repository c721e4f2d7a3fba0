import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/helpers/render-app';
import { pressButton, writeEntry } from '@test/helpers/user-actions';

describe('acceptance check 11: offline paywall', () => {
  it('says that plans are unavailable', async () => {
    await renderApp({ billingMode: 'offline' });

    await pressButton(/20 of 20 left/);

    expect(screen.getByText('Plans unavailable offline')).toBeOnTheScreen();
  });

  it('saves an entry after the Paywall is closed', async () => {
    await renderApp({ billingMode: 'offline' });
    await pressButton(/20 of 20 left/);
    await pressButton('Close');

    await writeEntry('Written offline');

    expect(screen.getByText('Entry saved')).toBeOnTheScreen();
    expect(screen.getByText('19 of 20 left')).toBeOnTheScreen();
  });
});
