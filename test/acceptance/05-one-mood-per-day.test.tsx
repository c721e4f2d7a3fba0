import { screen } from '@testing-library/react-native';

import { createMoodLog } from '@test/helpers/records';
import { renderApp } from '@test/helpers/render-app';
import { pressControl } from '@test/helpers/user-actions';

describe('acceptance check 5: one mood per day', () => {
  it('replaces a score of 2 with 4 in a single log', async () => {
    const { sqlConnection } = await renderApp({ moodLogs: [createMoodLog({ score: 2 })] });

    await pressControl('radio', 'Lighter');

    expect(screen.getByRole('radio', { name: 'Lighter' })).toBeChecked();
    expect(await sqlConnection.queryRows('SELECT date, score FROM mood_logs')).toEqual([
      { date: '2027-03-15', score: 4 },
    ]);
  });
});
