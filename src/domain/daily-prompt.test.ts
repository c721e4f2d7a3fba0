import { selectDailyPrompt, selectNextPrompt } from './daily-prompt';
import { DEFAULT_SETTINGS } from './settings';

// Day 20,892 since the epoch, which is a multiple of 3.
const DATE = '2027-03-15';

function createState(answeredDates = {}, settings = {}) {
  return {
    prompts: ['a', 'b', 'c'].map((id) => ({ id, theme: 'loss', assumptions: [] })),
    lastAnsweredDates: new Map(Object.entries(answeredDates)),
    settings: { ...DEFAULT_SETTINGS, ...settings },
  };
}

describe('selectDailyPrompt', () => {
  it.each([
    ['uses the day number as the index', {}, 'a'],
    ['skips a prompt answered 59 days ago', { a: '2027-01-15' }, 'b'],
    ['accepts a prompt answered 60 days ago', { a: '2027-01-14' }, 'a'],
    [
      'falls back to the least recently answered',
      { a: '2027-03-03', b: '2027-03-02', c: '2027-03-01' },
      'c',
    ],
  ])('%s', (_description, answeredDates, expectedId) => {
    expect(selectDailyPrompt(createState(answeredDates), DATE).id).toBe(expectedId);
  });

  it('keeps the pinned prompt after it is answered', () => {
    const state = createState({ c: DATE }, { lastPromptDate: DATE, todayPromptId: 'c' });

    expect(selectDailyPrompt(state, DATE).id).toBe('c');
  });

  it('ignores a pin from another date', () => {
    const state = createState({}, { lastPromptDate: '2027-03-14', todayPromptId: 'c' });

    expect(selectDailyPrompt(state, DATE).id).toBe('a');
  });
});

describe('selectNextPrompt', () => {
  it('wraps around and skips answered prompts', () => {
    const state = createState({ a: '2027-03-01' }, { lastPromptDate: DATE, todayPromptId: 'c' });

    expect(selectNextPrompt(state, DATE).id).toBe('b');
  });
});
