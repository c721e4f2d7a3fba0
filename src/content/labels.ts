import type { GriefStage } from '@/domain/entry';
import type { MoodScore } from '@/domain/mood-log';
import type { PromptTheme } from '@/domain/prompt';

export const UNTITLED_ENTRY_LABEL = 'Untitled entry';

export const MOOD_LABELS: Record<MoodScore, string> = {
  1: 'Very heavy',
  2: 'Heavy',
  3: 'Mixed',
  4: 'Lighter',
  5: 'At peace',
};

export const STAGE_LABELS: Record<GriefStage, string> = {
  acceptance: 'Acceptance',
  anger: 'Anger',
  bargaining: 'Bargaining',
  denial: 'Denial',
  depression: 'Depression',
  unsure: 'Unsure',
};

export const STAGE_DESCRIPTIONS: Record<GriefStage, string> = {
  acceptance: 'It is real, and I am living with it',
  anger: 'It isn’t fair',
  bargaining: 'If only, what if',
  denial: 'It doesn’t feel real',
  depression: 'Everything is heavy or flat',
  unsure: 'Several of these, or none',
};

export const PROMPT_THEME_LABELS: Record<PromptTheme, string> = {
  loss: 'Living with loss',
  celebrate: 'Celebrating a life',
  emotions: 'Room for feelings',
  healing: 'Small moments',
};
