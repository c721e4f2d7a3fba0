import fc from 'fast-check';

import { createExcerpt, parseSearchTerms, splitByMatches } from './search';

describe('splitByMatches', () => {
  it.each([
    ['Jose\u0301 and JOSÉ', 'jose', ['Jose\u0301', 'JOSÉ']],
    ['Große… Straße', 'strasse', ['Straße']],
    ['🌿 for Mom 🌿', 'mom 🌿', ['🌿', 'Mom', '🌿']],
    ['(a.b) axb', '(a.b)', ['(a.b)']],
  ])('marks the source text of the matches in %j', (text, query, expectedMatches) => {
    const matches = splitByMatches(text, parseSearchTerms(query)).filter(({ isMatch }) => isMatch);

    expect(matches.map((segment) => segment.text)).toEqual(expectedMatches);
  });

  it('never changes the text', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), fc.nat(10), (text, start) => {
      const segments = splitByMatches(text, parseSearchTerms(text.slice(start, start + 2)));

      expect(segments.map((segment) => segment.text).join('')).toBe(text);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('createExcerpt', () => {
  it('joins lines', () => {
    expect(createExcerpt('\nFirst.\r\n\r\nSecond.')).toBe('First. Second.');
  });

  it('starts at a word shortly before the match', () => {
    expect(createExcerpt(`${'remember '.repeat(50)}lemons`, ['lemons'])).toBe(
      '…remember remember remember lemons',
    );
  });

  it('does not cut an emoji in half', () => {
    expect(createExcerpt(`${'a'.repeat(199)}🌿`)).toBe(`${'a'.repeat(199)}…`);
  });
});
