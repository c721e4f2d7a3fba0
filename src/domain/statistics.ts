import type { GriefStage } from './entry';

export interface StageCount {
  stage: GriefStage;
  count: number;
}

export interface EmotionCount {
  emotion: string;
  count: number;
}
