import { screen } from '@testing-library/react-native';

import { addDays } from '@/domain/calendar-date';
import { getPlottedLines, measurePlot, openJourney } from '@test/helpers/mood-chart';
import { createMoodLog } from '@test/helpers/records';
import { renderApp } from '@test/helpers/render-app';
import { pressControl } from '@test/helpers/user-actions';

const RECENT_SCORES = [...'234523452345234523452345234523'].map(Number);

/** 60 days of score 1, then `RECENT_SCORES` up to 2027-03-15. */
const MOOD_LOGS = [...Array(60).fill(1), ...RECENT_SCORES].map((score, index) =>
  createMoodLog({ date: addDays('2026-12-16', index), score }),
);

describe('acceptance check 6: free history window', () => {
  it('shows the locked overlay for 3 months, with no data under it', async () => {
    await renderApp({ moodLogs: MOOD_LOGS });
    await openJourney();

    await pressControl('radio', '3 months');

    expect(screen.getByText('See the longer view')).toBeOnTheScreen();
    expect(getPlottedLines()).toEqual([]);
    expect(screen.queryByText(/check-ins/, { includeHiddenElements: true })).toBeNull();
  });

  it('plots exactly the last 30 days for 30 days', async () => {
    await renderApp({ moodLogs: MOOD_LOGS });
    await openJourney();
    await pressControl('radio', '3 months');

    await pressControl('radio', '30 days');
    await measurePlot();

    expect(getPlottedLines()).toEqual([RECENT_SCORES]);
  });
});
