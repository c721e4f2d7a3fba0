import { createTextSchema } from './text';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

export const SEARCH_DEBOUNCE_MS = 200;
export const EXCERPT_LENGTH = 200;
const EXCERPT_LEADING_CONTEXT_LENGTH = 30;

/** Each term is one SQL condition, and SQLite limits the depth of an expression to 1,000. */
const MAX_QUERY_LENGTH = 500;

export const searchQuerySchema = createTextSchema('The search', MAX_QUERY_LENGTH);

/** Characters that Unicode decomposition does not fold. */
const CHARACTER_REPLACEMENTS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '–': '-',
  '—': '-',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(CHARACTER_REPLACEMENTS).join('')}]`, 'g');

// Combining accents, the emoji variation selector, the soft hyphen and the zero-width space.
const IGNORED_CHARACTERS = /[\u0300-\u036f]|\ufe0f|\u00ad|\u200b/g;

/** Folds case, accents and typographic punctuation. A change needs a `search_text` migration. */
export function foldSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_CHARACTERS, (character) => CHARACTER_REPLACEMENTS[character] ?? character);
}

export function parseSearchTerms(query: string): string[] {
  return [
    ...new Set(
      foldSearchText(query)
        .split(/[\s\0]+/)
        .filter(Boolean),
    ),
  ];
}

/**
 * Returns the index in `text` of the character that yields `normalizedIndex`. Normalization changes
 * lengths, so this is a binary search over normalized prefixes.
 */
function findSourceIndex(text: string, normalizedIndex: number): number {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (foldSearchText(text.slice(0, middle + 1)).length > normalizedIndex) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Matches any of `terms` literally, preferring the longest. */
function createTermPattern(terms: readonly string[]): RegExp {
  const alternatives = [...terms]
    .sort((first, second) => second.length - first.length)
    .map((term) => term.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  return new RegExp(alternatives.join('|'), 'g');
}

/** Splits `text` into consecutive segments, marking those that match one of `terms`. */
export function splitByMatches(text: string, terms: readonly string[]): TextSegment[] {
  if (terms.length === 0) return [{ text, isMatch: false }];
  const segments: TextSegment[] = [];
  let previousEnd = 0;
  for (const match of foldSearchText(text).matchAll(createTermPattern(terms))) {
    const start = findSourceIndex(text, match.index);
    const end = findSourceIndex(text, match.index + match[0].length);
    segments.push({ text: text.slice(previousEnd, start), isMatch: false });
    segments.push({ text: text.slice(start, end), isMatch: true });
    previousEnd = end;
  }
  segments.push({ text: text.slice(previousEnd), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}

function findExcerptStart(text: string, terms: readonly string[]): number {
  if (terms.length === 0) return 0;
  const normalizedIndex = foldSearchText(text).search(createTermPattern(terms));
  const matchIndex = findSourceIndex(text, normalizedIndex);
  const contextIndex = matchIndex - EXCERPT_LEADING_CONTEXT_LENGTH;
  if (contextIndex <= 0) return 0;
  // Start after the next space. Text without spaces starts at contextIndex.
  return contextIndex + text.slice(contextIndex, matchIndex).indexOf(' ') + 1;
}

/** Returns one line of `body` that starts shortly before the first match of `terms`, if any. */
export function createExcerpt(body: string, terms: readonly string[] = []): string {
  const text = body.replace(/\s+/g, ' ').trim();
  const start = findExcerptStart(text, terms);
  const end = start + EXCERPT_LENGTH;
  // slice can split a surrogate pair at either end.
  const excerpt = text.slice(start, end).replace(/^[\udc00-\udfff]|[\ud800-\udbff]$/g, '');
  return `${start > 0 ? '…' : ''}${excerpt}${end < text.length ? '…' : ''}`;
}
