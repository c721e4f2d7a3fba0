import {
  findNearDuplicates,
  findOverlongTexts,
  findOverusedOpenings,
  findTextsWithAvoidedWords,
  findTextsWithStraightQuotes,
} from './prompt-rules';

describe('prompt rules', () => {
  it('reports only texts over 100 characters', () => {
    expect(findOverlongTexts(['a'.repeat(100), 'a'.repeat(101)])).toEqual(['a'.repeat(101)]);
  });

  it.each(['Should you rest?', 'Are you moving on?', 'Describe the accident.', 'Join them.'])(
    'reports the avoided word in "%s"',
    (text) => {
      expect(findTextsWithAvoidedWords([text])).toEqual([text]);
    },
  );

  it('accepts a word that only contains an avoided word', () => {
    expect(findTextsWithAvoidedWords(['Relax your shoulders.'])).toEqual([]);
  });

  it('reports only straight quotes', () => {
    expect(findTextsWithStraightQuotes(["It's late.", 'It’s late.'])).toEqual(["It's late."]);
  });

  it('pairs texts that share most of their words', () => {
    const texts = ['What made you smile today?', 'Describe the sky.', 'What made you cry today?'];

    expect(findNearDuplicates(texts)).toEqual([
      ['What made you smile today?', 'What made you cry today?'],
    ]);
  });

  it('reports an opening that occurs more than maxCount times', () => {
    const texts = ['What is near?', 'What is far?', 'What helps?'];

    expect(findOverusedOpenings(texts, { wordCount: 2, maxCount: 1 })).toEqual(['what is']);
  });
});
