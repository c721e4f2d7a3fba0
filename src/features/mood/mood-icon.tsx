import type { ReactNode } from 'react';

import type { MoodScore } from '@/domain/mood-log';
import { Icon } from '@/shared/components/icon';

import { getMoodToken } from './mood-options';

export function MoodIcon({ score, size }: { score: MoodScore; size?: number }): ReactNode {
  return <Icon name={getMoodToken(score)} color={getMoodToken(score)} size={size} />;
}
