import {
  findOverlongTexts,
  findTextsWithAvoidedWords,
  findTextsWithStraightQuotes,
} from '@test/helpers/prompt-rules';

import { ANNIVERSARY_PROMPTS } from './anniversary-prompts';

it.each([findOverlongTexts, findTextsWithAvoidedWords, findTextsWithStraightQuotes])(
  '%p matches no anniversary prompt',
  (findViolations) => {
    expect(findViolations(ANNIVERSARY_PROMPTS.map(({ text }) => text))).toEqual([]);
  },
);
