import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getPlottedDots, getPlottedLines, openJourney, tapPlot } from '@test/helpers/mood-chart';
import { createEntries, createEntry, createMoodLog } from '@test/helpers/records';
import { renderApp } from '@test/helpers/render-app';
import { openTab, pressButton, pressControl } from '@test/helpers/user-actions';

function createMoodLogs(scoresByDate) {
  return Object.entries(scoresByDate).map(([date, score]) => createMoodLog({ date, score }));
}

const TWO_MOOD_LOGS = createMoodLogs({ '2027-03-14': 2, '2027-03-15': 5 });

describe('the mood chart', () => {
  it('shows the empty state with one check-in', async () => {
    await renderApp({ moodLogs: [createMoodLog()] });

    await openTab('Journey');

    expect(screen.getByText('Your days, over time')).toBeOnTheScreen();
  });

  it('says that earlier check-ins are safe when only the range is empty', async () => {
    await renderApp({ moodLogs: createMoodLogs({ '2027-01-01': 2, '2027-01-02': 3 }) });

    await openTab('Journey');

    expect(screen.getByText(/Your earlier ones are safe/)).toBeOnTheScreen();
  });

  it('places dots by date and on the fixed 1–5 axis', async () => {
    await renderApp({
      moodLogs: createMoodLogs({ '2027-02-15': 2, '2027-02-16': 3, '2027-03-15': 3 }),
    });

    await openJourney();

    // A day is 10 points wide and a score 34 points high.
    expect(getPlottedDots()).toEqual([
      [24.5, 119],
      [34.5, 85],
      [304.5, 85],
    ]);
  });

  it('draws no solid line across a day without a check-in', async () => {
    await renderApp({
      moodLogs: [...createMoodLogs({ '2027-03-11': 1, '2027-03-12': 3 }), ...TWO_MOOD_LOGS],
    });

    await openJourney();

    expect(getPlottedLines()).toEqual([
      [1, 3],
      [2, 5],
    ]);
  });

  it('labels seven distinct days in the week that daylight saving starts', async () => {
    // 00:30 local time, on the day after the 23-hour day.
    await renderApp({
      now: '2027-03-15T04:30:00.000Z',
      timeZone: 'America/New_York',
      moodLogs: TWO_MOOD_LOGS,
    });
    await openJourney();

    await pressControl('radio', '7 days');

    const labels = screen.getAllByText(/^(Mon|Tue|Wed|Thu|Fri|Sat|Sun)$/, {
      includeHiddenElements: true,
    });
    expect(labels.map(({ props }) => props.children).join(' ')).toBe('Tue Wed Thu Fri Sat Sun Mon');
  });

  it('plots monthly averages for a long history and says so', async () => {
    await renderApp({
      billingMode: 'premium',
      moodLogs: [...createMoodLogs({ '2020-05-01': 1, '2020-05-20': 2 }), ...TWO_MOOD_LOGS],
    });
    await openJourney();

    await pressControl('radio', 'All');

    expect(getPlottedLines()).toEqual([[1.5], [3.5]]);
    expect(screen.getByText('Each point is a month’s average.')).toBeOnTheScreen();
  });
});

describe('a selected point', () => {
  it('shows the mood, emotions, note and entries of the tapped day', async () => {
    const date = '2027-02-16';
    await renderApp({
      moodLogs: [
        createMoodLog({ date, score: 1, emotions: ['Numb', 'Angry'], note: 'The bank called' }),
        ...TWO_MOOD_LOGS,
      ],
      entries: [
        createEntry({ entryDate: date, title: 'Her coat' }),
        createEntry({ title: 'Soup' }),
      ],
    });
    await openJourney();

    await tapPlot(50);

    for (const text of [
      'Tuesday, February 16',
      'Very heavy',
      'Numb, Angry',
      'The bank called',
      'Her coat',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.queryByText('Soup')).toBeNull();
  });

  it('is announced when the buttons move it', async () => {
    await renderApp({ moodLogs: TWO_MOOD_LOGS });
    await openJourney();

    await pressButton('Previous day');
    await pressButton('Previous day');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Sunday, March 14: Heavy',
    );
  });

  it('opens the calendar at an averaged month', async () => {
    await renderApp({
      billingMode: 'premium',
      moodLogs: createMoodLogs({ '2020-05-01': 1, '2021-08-20': 2 }),
    });
    await openTab('Journey');
    await pressControl('radio', 'All');
    await pressButton('Previous month');

    await pressButton('See these days');

    expect(screen.getByRole('button', { name: 'Friday, August 20, Heavy' })).toBeOnTheScreen();
  });
});

describe('the other cards', () => {
  it('sizes the stage bars by count, highest first', async () => {
    await renderApp({
      moodLogs: TWO_MOOD_LOGS,
      entries: [createEntry({ stage: 'anger' }), ...createEntries(4, { stage: 'unsure' })],
    });

    await openTab('Journey');

    const name = /^Stage chart\. Unsure: 4 entries\. Anger: 1 entry\. Acceptance: 0 entries/;
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
    expect(screen.getAllByTestId('stage-bar').map(({ props }) => props.width)).toEqual([
      '100%',
      '25%',
    ]);
  });

  it('counts the emotions and entries of the range', async () => {
    await renderApp({
      moodLogs: TWO_MOOD_LOGS.map((moodLog) => ({ ...moodLog, emotions: ['Tired'] })),
      entries: [...createEntries(3), createEntry({ entryDate: '2027-02-13' })],
    });

    await openTab('Journey');

    for (const label of [
      'Tired, 2 days',
      'Average mood: 3.5 of 5',
      'Entries: 3',
      'Days you wrote: 1',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });
});

describe('Premium', () => {
  it.each([
    ['loaded', 'See Premium', 'Look further back'],
    ['loaded', 'Summary', 'Bring it to a session'],
    ['premium', 'Summary', 'For your therapist'],
  ])('in billing mode %s, "%s" opens "%s"', async (billingMode, buttonName, expectedTitle) => {
    await renderApp({ billingMode });
    await openTab('Journey');
    await pressControl('radio', 'All');

    await pressButton(buttonName);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});
