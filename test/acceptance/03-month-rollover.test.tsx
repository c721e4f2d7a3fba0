import { screen } from '@testing-library/react-native';

import { createEntries } from '@test/helpers/records';
import { renderApp } from '@test/helpers/render-app';
import { advanceTime, setAppState } from '@test/helpers/user-actions';

describe('acceptance check 3: month rollover', () => {
  it('shows 20 left when April 1 begins with the app open', async () => {
    const services = await renderApp({
      now: '2027-03-31T23:59:00-07:00',
      timeZone: 'America/Los_Angeles',
      entries: createEntries(20),
    });
    expect(screen.getByText('0 of 20 left')).toBeOnTheScreen();

    await advanceTime(services, 60_000);

    expect(screen.getByText('20 of 20 left')).toBeOnTheScreen();
  });

  it('shows 20 left when the app returns to the foreground on April 1', async () => {
    const { clock } = await renderApp({ entries: createEntries(20) });
    await setAppState('background');

    clock.setTime('2027-04-01T08:00:00Z');
    await setAppState('active');

    expect(screen.getByText('20 of 20 left')).toBeOnTheScreen();
  });
});
