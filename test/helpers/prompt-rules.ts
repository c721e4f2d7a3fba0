import { countCharacters } from '@/domain/text';

const MAX_PROMPT_LENGTH = 100;
const MAX_WORD_OVERLAP = 0.5;

const AVOIDED_PATTERNS = [
  // Platitudes and judgments.
  /\b(closure|mov(e|es|ed|ing) on|at least|better place|for a reason|should(n’t)?|committed)\b/i,
  /\b(bright side|silver lining)\b/i,
  // Causes and kinds of death: a prompt can appear on the lock screen.
  /\b(suicide|overdose|cancer|illness|accident|murder|killed|miscarriage|stillbirth|euthanasia)\b/i,
  // Suggestions of joining the deceased.
  /\b(join(ing)? them|be with them|reunited?)\b/i,
];

function getWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}’]+/gu) ?? [];
}

/** Returns the Jaccard index of two word sets, from 0 (disjoint) to 1 (equal). */
function calculateWordOverlap(first: Set<string>, second: Set<string>): number {
  const sharedCount = [...first].filter((word) => second.has(word)).length;
  return sharedCount / (first.size + second.size - sharedCount);
}

export function findOverlongTexts(texts: readonly string[]): string[] {
  return texts.filter((text) => countCharacters(text) > MAX_PROMPT_LENGTH);
}

export function findTextsWithAvoidedWords(texts: readonly string[]): string[] {
  return texts.filter((text) => AVOIDED_PATTERNS.some((pattern) => pattern.test(text)));
}

export function findTextsWithStraightQuotes(texts: readonly string[]): string[] {
  return texts.filter((text) => /['"]/.test(text));
}

/** Returns each pair of `texts` whose word overlap exceeds MAX_WORD_OVERLAP. */
export function findNearDuplicates(texts: readonly string[]): string[][] {
  const items = texts.map((text) => ({ text, words: new Set(getWords(text)) }));
  return items.flatMap((first, index) =>
    items
      .slice(index + 1)
      .filter((second) => calculateWordOverlap(first.words, second.words) > MAX_WORD_OVERLAP)
      .map((second) => [first.text, second.text]),
  );
}

/** Returns each opening of `wordCount` words that starts more than `maxCount` of `texts`. */
export function findOverusedOpenings(
  texts: readonly string[],
  { wordCount, maxCount }: { wordCount: number; maxCount: number },
): string[] {
  const openings = texts.map((text) => getWords(text).slice(0, wordCount).join(' '));
  return [...new Set(openings)].filter(
    (opening) => openings.filter((candidate) => candidate === opening).length > maxCount,
  );
}
