import { MOOD_LABELS } from '@/content/labels';
import { MOOD_SCORES, type MoodScore } from '@/domain/mood-log';
import type { Option } from '@/shared/components/option-sheet';

/** Returns the name of both the icon and the color of `score`. */
export function getMoodToken(score: MoodScore): `mood${MoodScore}` {
  return `mood${score}`;
}

export const MOOD_OPTIONS: readonly Option<MoodScore>[] = MOOD_SCORES.map((score) => ({
  value: score,
  label: MOOD_LABELS[score],
  icon: getMoodToken(score),
  iconColor: getMoodToken(score),
}));
