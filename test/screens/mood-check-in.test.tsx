import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { createMoodLog } from '@test/helpers/records';
import { renderApp, restartApp } from '@test/helpers/render-app';
import {
  advanceTime,
  openDeepLink,
  pressButton,
  pressControl,
  typeText,
} from '@test/helpers/user-actions';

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

describe('a note whose day leaves the free history at midnight', () => {
  async function typeNoteUntilMidnight(note) {
    const services = await renderApp({
      now: '2027-03-15T23:59:59Z',
      moodLogs: [createMoodLog({ date: '2027-02-14' })],
    });
    await openDeepLink('/calendar?date=2027-02-14');
    await pressButton('More feelings and a note');
    await typeText('Note', note);
    await advanceTime(services, 1_000);
    return services;
  }

  it('is saved', async () => {
    const { sqlConnection } = await typeNoteUntilMidnight('Slept badly');

    expect(await sqlConnection.queryRows('SELECT note FROM mood_logs')).toEqual([
      { note: 'Slept badly' },
    ]);
  });

  it('can be copied if it is too long to save', async () => {
    await typeNoteUntilMidnight('a'.repeat(281));

    await pressButton('Copy my note');

    expect(setStringAsync).toHaveBeenCalledWith('a'.repeat(281));
  });
});

describe('a note with full storage', () => {
  beforeEach(async () => {
    const { sqlConnection } = await renderApp({ moodLogs: [createMoodLog()] });
    await pressButton('More feelings and a note');
    await typeText('Note', 'Slept badly');
    // A note fits in its existing page, so max_page_count would not refuse it.
    jest
      .spyOn(sqlConnection, 'runStatement')
      .mockRejectedValue(new Error('database or disk is full'));
    await pressButton('Done');
  });

  it('stays in its field when the writer keeps writing', async () => {
    await pressButton('Keep writing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Slept badly');
  });

  it('closes when the writer agrees to lose it', async () => {
    await pressButton('Close without saving');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});
