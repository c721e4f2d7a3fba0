import { DAILY_PROMPTS } from '@/content/daily-prompts';
import { PROGRAM_IDS } from '@/domain/program';
import {
  findNearDuplicates,
  findOverlongTexts,
  findTextsWithAvoidedWords,
  findTextsWithStraightQuotes,
} from '@test/helpers/prompt-rules';

import { PROGRAM_PROMPTS, PROGRAMS } from './programs';

const ALL_PROMPTS = [...DAILY_PROMPTS, ...PROGRAM_PROMPTS];
const PROMPT_TEXTS = PROGRAM_PROMPTS.map(({ text }) => text);
const ALL_TEXTS = [
  ...PROGRAMS.flatMap(({ title, description, audience, caution }) => [
    title,
    description,
    audience,
    caution,
  ]),
  ...PROGRAM_PROMPTS.flatMap(({ title, text, guidance }) => [title, text, guidance]),
];

describe('the program list', () => {
  it('has one program for each id', () => {
    expect(PROGRAMS.map(({ id }) => id)).toEqual(PROGRAM_IDS);
  });

  it('has lengths of 7 to 14 days', () => {
    expect(PROGRAMS.map(({ lengthDays }) => lengthDays)).toEqual([7, 14, 7, 10, 7, 10, 8, 8]);
  });

  it('numbers the days from 1', () => {
    expect(PROGRAM_PROMPTS[0]).toMatchObject({
      id: 'first-days-1',
      programId: 'first-days',
      programDay: 1,
    });
  });

  it('shares no prompt id with another prompt', () => {
    expect(new Set(ALL_PROMPTS.map(({ id }) => id)).size).toBe(ALL_PROMPTS.length);
  });
});

describe('program wording', () => {
  it('keeps prompts within 100 characters', () => {
    expect(findOverlongTexts(PROMPT_TEXTS)).toEqual([]);
  });

  it('has no avoided word', () => {
    expect(findTextsWithAvoidedWords(ALL_TEXTS)).toEqual([]);
  });

  it('has no straight quote or apostrophe', () => {
    expect(findTextsWithStraightQuotes(ALL_TEXTS)).toEqual([]);
  });

  it('repeats no daily or program prompt', () => {
    expect(findNearDuplicates(ALL_PROMPTS.map(({ text }) => text))).toEqual([]);
  });

  it('does not disclose the kind of loss in a prompt, which the lock screen can show', () => {
    const disclosingPattern = /\b(baby|pregnan\w+|due date|pet|vet|died|death|funeral)\b/i;

    expect(PROMPT_TEXTS.filter((text) => disclosingPattern.test(text))).toEqual([]);
  });

  it('gives each day two or three sentences of guidance', () => {
    const invalidPrompts = PROGRAM_PROMPTS.filter(
      ({ guidance }) => ![2, 3].includes(guidance.match(/[.?]/g).length),
    );

    expect(invalidPrompts).toEqual([]);
  });
});
