import { screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { createEntries, createEntry, createMoodLog } from '@test/helpers/records';
import { renderApp } from '@test/helpers/render-app';
import { openDeepLink, openTab, pressButton, pressControl } from '@test/helpers/user-actions';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));

async function renderCalendar(options) {
  const services = await renderApp(options);
  await openTab('Journal');
  await pressButton('Calendar');
  return services;
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

beforeEach(() => getCalendars.mockReturnValue([{ firstWeekday: 1 }]));

describe('the calendar', () => {
  it('marks a day with its mood and entries', async () => {
    await renderCalendar({
      moodLogs: [createMoodLog({ date: '2027-03-10', score: 2 })],
      entries: createEntries(2, { entryDate: '2027-03-10' }),
    });

    expect(getButton('Wednesday, March 10, Heavy, 2 entries')).toBeOnTheScreen();
  });

  it('starts the week on the first weekday of the phone', async () => {
    getCalendars.mockReturnValue([{ firstWeekday: 2 }]);

    await renderCalendar();

    const labels = screen.getAllByText(/^(Mon|Sat|Sun)$/, { includeHiddenElements: true });
    expect(labels.map(({ props }) => props.children)).toEqual(['Mon', 'Sat', 'Sun']);
  });

  it('opens an entry of the selected day', async () => {
    await renderCalendar({
      entries: [createEntry({ entryDate: '2027-03-10', title: 'Her coat' })],
    });

    await pressButton(/March 10/);
    await pressButton(/Her coat/);

    expect(getButton('Edit')).toBeOnTheScreen();
  });

  it('loads the entries of a day beyond the first page', async () => {
    await renderApp({ entries: createEntries(31) });
    await openDeepLink('calendar');

    await pressButton('Show more entries');

    expect(screen.getByText('Entry 31')).toBeOnTheScreen();
  });

  it('fills in a missed mood', async () => {
    const { sqlConnection } = await renderCalendar();

    await pressButton('Wednesday, March 10');
    await pressControl('radio', 'Lighter');

    expect(getButton('Wednesday, March 10, Lighter')).toBeSelected();
    expect(await sqlConnection.queryRows('SELECT date, score FROM mood_logs')).toEqual([
      { date: '2027-03-10', score: 4 },
    ]);
  });

  it('disables future days and months', async () => {
    await renderCalendar();

    expect(getButton('Tuesday, March 16')).toBeDisabled();
    expect(getButton('Next month')).toBeDisabled();
  });

  it('reaches a month nine years back in three presses', async () => {
    await renderCalendar({
      billingMode: 'premium',
      entries: [createEntry({ entryDate: '2018-06-05' })],
    });

    await pressButton(/choose a month/);
    await pressControl('radio', '2018');
    await pressButton('June 2018');

    expect(getButton('Tuesday, June 5, 1 entry')).toBeOnTheScreen();
  });

  it.each(['2027-02-30', '2031-01-01'])('selects today for a link to %s', async (date) => {
    await renderApp();

    await openDeepLink(`calendar?date=${date}`);

    expect(getButton('Monday, March 15, today')).toBeSelected();
  });
});

describe('the calendar on the free plan', () => {
  const records = {
    moodLogs: [createMoodLog({ date: '2027-02-13' }), createMoodLog({ date: '2027-02-14' })],
    entries: [createEntry({ entryDate: '2027-02-13', title: 'Her coat' })],
  };

  it('marks only the last 30 days', async () => {
    await renderCalendar(records);

    await pressButton('Previous month');

    expect(getButton('Saturday, February 13, part of Premium')).toBeOnTheScreen();
    expect(getButton('Sunday, February 14, Mixed')).toBeOnTheScreen();
  });

  it('shows neither entries nor the check-in for a link to an earlier day', async () => {
    await renderApp(records);

    await openDeepLink('calendar?date=2027-02-13');

    expect(getButton('See Premium')).toBeOnTheScreen();
    expect(screen.queryByText('Her coat')).toBeNull();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});
