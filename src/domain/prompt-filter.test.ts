import { DAILY_PROMPTS } from '@/content/daily-prompts';

import { listDates } from './calendar-date';
import { selectDailyPrompt, selectNextPrompt } from './daily-prompt';
import { PROMPT_TAGS, PROMPT_THEMES } from './prompt';
import { filterPromptsByTags } from './prompt-filter';
import { DEFAULT_SETTINGS } from './settings';

// Day 20,892 since the epoch, and 20,892 mod 365 is 87.
const DATE = '2027-03-15';
const PROMPT_IDS = DAILY_PROMPTS.map(({ id }) => id);
const TAG_SUBSETS = PROMPT_TAGS.reduce(
  (subsets, tag) => subsets.flatMap((subset) => [subset, [...subset, tag]]),
  [[]],
);

function createState(settings) {
  return {
    prompts: DAILY_PROMPTS,
    lastAnsweredDates: new Map(),
    settings: { ...DEFAULT_SETTINGS, ...settings },
  };
}

describe('excluded tags', () => {
  it('leave 120 prompts or more when every tag is excluded', () => {
    expect(filterPromptsByTags(DAILY_PROMPTS, PROMPT_TAGS).length).toBeGreaterThanOrEqual(120);
  });

  it('leave 25 prompts or more in every combination', () => {
    const promptCounts = TAG_SUBSETS.map((tags) => filterPromptsByTags(DAILY_PROMPTS, tags).length);

    expect(Math.min(...promptCounts)).toBeGreaterThanOrEqual(25);
  });

  it('leave no excluded assumption in any combination', () => {
    const violations = TAG_SUBSETS.flatMap((tags) =>
      filterPromptsByTags(DAILY_PROMPTS, tags).filter(({ assumptions }) =>
        assumptions.some((assumption) => tags.includes(assumption)),
      ),
    );

    expect(violations).toEqual([]);
  });

  it.each(PROMPT_THEMES)('remove the theme %s', (theme) => {
    const themes = filterPromptsByTags(DAILY_PROMPTS, [theme]).map((prompt) => prompt.theme);

    expect(themes).not.toContain(theme);
  });

  it('still give each day a different prompt', () => {
    const state = createState({
      excludedPromptTags: ['loss', 'emotions', 'healing', 'sharedYears'],
    });
    const dates = listDates({ startDate: '2027-03-01', endDate: '2027-03-20' });

    expect(new Set(dates.map((date) => selectDailyPrompt(state, date))).size).toBe(20);
  });
});

describe('hidden prompts', () => {
  it('are skipped, even if pinned', () => {
    const state = createState({
      hiddenPromptIds: [PROMPT_IDS[87]],
      lastPromptDate: DATE,
      todayPromptId: PROMPT_IDS[87],
    });

    expect(selectDailyPrompt(state, DATE)).toBe(DAILY_PROMPTS[88]);
  });

  it('do not shift the index of other days', () => {
    const state = createState({ hiddenPromptIds: PROMPT_IDS.slice(0, 10) });

    expect(selectDailyPrompt(state, DATE)).toBe(DAILY_PROMPTS[87]);
  });

  it.each([selectDailyPrompt, selectNextPrompt])(
    'make %p return the fallback when all are hidden',
    (selectPrompt) => {
      expect(selectPrompt(createState({ hiddenPromptIds: PROMPT_IDS }), DATE).id).toBe('fallback');
    },
  );
});
