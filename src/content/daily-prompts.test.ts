import { PROMPT_THEMES } from '@/domain/prompt';
import {
  findNearDuplicates,
  findOverlongTexts,
  findOverusedOpenings,
  findTextsWithAvoidedWords,
  findTextsWithStraightQuotes,
} from '@test/helpers/prompt-rules';

import { DAILY_PROMPTS } from './daily-prompts';

const PROMPT_TEXTS = DAILY_PROMPTS.map((prompt) => prompt.text);

function countPromptsWithoutAssumptions(themes) {
  return DAILY_PROMPTS.filter(
    (prompt) => themes.includes(prompt.theme) && prompt.assumptions.length === 0,
  ).length;
}

describe('the daily prompt list', () => {
  it('has 365 prompts', () => {
    expect(DAILY_PROMPTS).toHaveLength(365);
  });

  it.each([
    ['loss', 91],
    ['celebrate', 91],
    ['emotions', 92],
    ['healing', 91],
  ])('gives the theme %s an even share of %i prompts', (theme, expectedCount) => {
    expect(DAILY_PROMPTS.filter((prompt) => prompt.theme === theme)).toHaveLength(expectedCount);
  });

  it('changes theme between neighbors, including from last to first', () => {
    const repeatedThemePrompts = DAILY_PROMPTS.filter(
      (prompt, index) => prompt.theme === DAILY_PROMPTS.at(index - 1).theme,
    );

    expect(repeatedThemePrompts).toEqual([]);
  });

  it.each(['id', 'text'])('has a unique %s for each prompt', (field) => {
    expect(new Set(DAILY_PROMPTS.map((prompt) => prompt[field])).size).toBe(365);
  });

  it('forms each id from the theme and three digits', () => {
    const invalidPrompts = DAILY_PROMPTS.filter(
      ({ id, theme }) => !new RegExp(`^${theme}-\\d{3}$`).test(id),
    );

    expect(invalidPrompts).toEqual([]);
  });

  it('starts with celebrate-001, outside any program', () => {
    expect(DAILY_PROMPTS[0]).toEqual({
      id: 'celebrate-001',
      text: 'What did they do so often that you can still hear it?',
      theme: 'celebrate',
      assumptions: ['sharedYears'],
      programId: null,
      programDay: null,
    });
  });
});

describe('daily prompt wording', () => {
  it('stays within 100 characters', () => {
    expect(findOverlongTexts(PROMPT_TEXTS)).toEqual([]);
  });

  it('has no avoided word', () => {
    expect(findTextsWithAvoidedWords(PROMPT_TEXTS)).toEqual([]);
  });

  it('has no straight quote or apostrophe', () => {
    expect(findTextsWithStraightQuotes(PROMPT_TEXTS)).toEqual([]);
  });

  it('has no near-duplicates', () => {
    expect(findNearDuplicates(PROMPT_TEXTS)).toEqual([]);
  });

  it.each([
    { wordCount: 1, maxCount: 120 },
    { wordCount: 2, maxCount: 20 },
    { wordCount: 3, maxCount: 10 },
  ])('uses no $wordCount-word opening more than $maxCount times', (limit) => {
    expect(findOverusedOpenings(PROMPT_TEXTS, limit)).toEqual([]);
  });
});

describe('daily prompts without assumptions', () => {
  it('number 140 or more', () => {
    expect(countPromptsWithoutAssumptions(PROMPT_THEMES)).toBeGreaterThanOrEqual(140);
  });

  it.each(PROMPT_THEMES)('number 25 or more in the theme %s', (theme) => {
    expect(countPromptsWithoutAssumptions([theme])).toBeGreaterThanOrEqual(25);
  });

  it('number 125 or more with the themes loss and celebrate excluded', () => {
    expect(countPromptsWithoutAssumptions(['emotions', 'healing'])).toBeGreaterThanOrEqual(125);
  });
});
