import { screen } from '@testing-library/react-native';

import { getPlottedLines, openJourney } from '@test/helpers/mood-chart';
import { createMoodLog } from '@test/helpers/records';
import { renderApp } from '@test/helpers/render-app';
import { openTab, pressControl } from '@test/helpers/user-actions';

describe('acceptance check 5: one mood per day', () => {
  it('replaces a score of 2 with 4 in a single log', async () => {
    const { sqlConnection } = await renderApp({ moodLogs: [createMoodLog({ score: 2 })] });

    await pressControl('radio', 'Lighter');

    expect(screen.getByRole('radio', { name: 'Lighter' })).toBeChecked();
    expect(await sqlConnection.queryRows('SELECT date, score FROM mood_logs')).toEqual([
      { date: '2027-03-15', score: 4 },
    ]);
  });

  it('plots 4 for today on a chart that showed 2', async () => {
    await renderApp({
      moodLogs: [createMoodLog({ date: '2027-03-14', score: 3 }), createMoodLog({ score: 2 })],
    });
    await openJourney();
    expect(getPlottedLines()).toEqual([[3, 2]]);

    await openTab('Today');
    await pressControl('radio', 'Lighter');
    await openJourney();

    expect(getPlottedLines()).toEqual([[3, 4]]);
    expect(screen.getByRole('img', { name: /Monday, March 15: Lighter$/ })).toBeOnTheScreen();
  });
});
