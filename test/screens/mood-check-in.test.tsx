import { screen } from '@testing-library/react-native';

import { createMoodLog } from '@test/helpers/records';
import { renderApp, restartApp } from '@test/helpers/render-app';
import { advanceTime, pressButton, pressControl, typeText } from '@test/helpers/user-actions';

describe('the mood check-in', () => {
  it('stores a mood logged at 01:30 under that local date', async () => {
    const { sqlConnection } = await renderApp({
      now: '2027-03-16T01:30:00+13:00',
      timeZone: 'Pacific/Auckland',
    });

    await pressControl('radio', 'Heavy');

    expect(await sqlConnection.queryRows('SELECT date FROM mood_logs')).toEqual([
      { date: '2027-03-16' },
    ]);
  });

  it('resets at midnight', async () => {
    const services = await renderApp({ now: '2027-03-15T23:59:30Z', moodLogs: [createMoodLog()] });

    await advanceTime(services, 30_000);

    expect(screen.getByRole('radio', { name: 'Mixed' })).not.toBeChecked();
  });

  it('keeps an emotion across a restart', async () => {
    const services = await renderApp({ moodLogs: [createMoodLog()] });
    await pressControl('checkbox', 'Numb');

    await restartApp(services);

    expect(screen.getByRole('checkbox', { name: 'Numb' })).toBeChecked();
  });

  it('explains why a sixth emotion is refused', async () => {
    await renderApp({
      moodLogs: [createMoodLog({ emotions: ['Sad', 'Lonely', 'Angry', 'Guilty', 'Calm'] })],
    });

    await pressControl('checkbox', 'Numb');

    expect(screen.getByText('Up to 5 feelings a day')).toBeOnTheScreen();
  });

  it.each(['Done', 'Close'])('saves the note on %s', async (buttonName) => {
    await renderApp({ moodLogs: [createMoodLog()] });
    await pressButton('More feelings and a note');
    await typeText('Note', 'Slept badly');

    await pressButton(buttonName);

    expect(screen.getByText('Slept badly')).toBeOnTheScreen();
  });

  it('keeps the sheet open and explains an over-long note', async () => {
    await renderApp({ moodLogs: [createMoodLog()] });
    await pressButton('More feelings and a note');
    await typeText('Note', 'a'.repeat(281));

    await pressButton('Close');

    expect(screen.getByText('The note is 1 character over the limit of 280.')).toBeOnTheScreen();
  });
});
