import { screen } from '@testing-library/react-native';

import { openJourney } from '@test/helpers/mood-chart';
import { createLovedOne, createMoodLog } from '@test/helpers/records';
import { renderApp, restartApp } from '@test/helpers/render-app';
import { openDeepLink, pressButton, pressControl, typeText } from '@test/helpers/user-actions';

const MARGARET = createLovedOne({ birthDate: '1951-03-20', deathDate: '2025-03-10' });
const CARD_TITLE = 'Margaret’s birthday';

function renderWithReminders({ lovedOnes = [MARGARET], ...options } = {}) {
  const anniversaryReminders = lovedOnes.map(({ id }) => ({
    lovedOneId: id,
    notificationEnabled: false,
  }));
  return renderApp({ lovedOnes, settings: { anniversaryReminders }, ...options });
}

describe('the anniversary card', () => {
  it('is off by default', async () => {
    await renderApp({ lovedOnes: [MARGARET] });

    expect(screen.queryByText(CARD_TITLE)).toBeNull();
  });

  it('is turned on from the loved one’s page', async () => {
    await renderApp({
      lovedOnes: [MARGARET, createLovedOne({ name: 'Tom', birthDate: '1950-03-16' })],
    });
    await openDeepLink(`/loved-one/${MARGARET.id}`);
    await pressButton('Page options');
    await pressButton('Hard dates');

    await pressControl('switch', /Mark their dates/);
    await openDeepLink('/');

    expect(screen.getByText(CARD_TITLE)).toBeVisible();
  });

  it.each([
    ['2027-03-12', 0],
    ['2027-03-13', 1],
    ['2027-03-20', 1],
    ['2027-03-21', 0],
  ])('on %s has a count of %i for March 20', async (date, expectedCount) => {
    await renderWithReminders({ now: `${date}T12:00:00Z` });

    expect(screen.queryAllByText(CARD_TITLE)).toHaveLength(expectedCount);
  });

  it('names every loved one who shares the date', async () => {
    await renderWithReminders({
      lovedOnes: [MARGARET, createLovedOne({ name: 'Tom', deathDate: '2020-03-20' })],
    });

    expect(screen.getByText('Margaret’s birthday The anniversary of losing Tom')).toBeVisible();
  });

  it('starts an entry with the day’s prompt and the loved one', async () => {
    const { sqlConnection } = await renderWithReminders({ now: '2027-03-20T12:00:00Z' });

    await pressButton('Write about it');
    await typeText('Entry text', 'Lemon cake');
    await pressButton('Save');

    expect(await sqlConnection.queryRows('SELECT prompt_id, loved_one_id FROM entries')).toEqual([
      { prompt_id: 'anniversary-birth', loved_one_id: MARGARET.id },
    ]);
  });

  it.each([
    ['2027-03-20', 0],
    ['2028-03-20', 1],
  ])('after "Not this year" has on %s a count of %i', async (date, expectedCount) => {
    const services = await renderWithReminders();
    await pressButton('Hard date options');
    await pressButton(/Not this year/);

    services.clock.setTime(`${date}T12:00:00Z`);
    await restartApp(services);

    expect(screen.queryAllByText(CARD_TITLE)).toHaveLength(expectedCount);
  });
});

describe('the anniversary settings', () => {
  it('schedule a notification without a name', async () => {
    const { reminderScheduler } = await renderWithReminders();
    await pressButton('Settings');
    await pressButton(/Hard dates/);

    await pressControl('switch', /Notify me/);

    expect(reminderScheduler.notifications[0].body).toBe(
      'A date you marked is a few days away. Go gently.',
    );
  });

  it('leave the notification off when permission is denied', async () => {
    const { reminderScheduler } = await renderWithReminders();
    reminderScheduler.isPermissionGranted = false;
    await openDeepLink('/anniversaries');

    await pressControl('switch', /Notify me/);

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(reminderScheduler.notifications).toEqual([]);
  });

  it('lead to the form for a loved one without dates', async () => {
    await renderApp({ lovedOnes: [createLovedOne()] });
    await openDeepLink('/anniversaries');

    await pressButton(/Add a date/);

    expect(screen.getByRole('heading', { name: 'Name and dates' })).toBeVisible();
  });
});

describe('Journey', () => {
  const moodLogs = [createMoodLog({ date: '2027-03-01' }), createMoodLog()];

  it('marks an anniversary in its range', async () => {
    await renderWithReminders({ moodLogs });

    await openJourney();

    expect(screen.getByTestId('anniversary-marker')).toBeVisible();
    expect(screen.getByText('Mar 10 · The anniversary of losing Margaret')).toBeVisible();
  });

  it('marks nothing by default', async () => {
    await renderApp({ lovedOnes: [MARGARET], moodLogs });

    await openJourney();

    expect(screen.queryByTestId('anniversary-marker')).toBeNull();
  });
});
