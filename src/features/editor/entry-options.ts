import { useLovedOnes } from '@/application/loved-ones/use-loved-ones';
import { STAGE_DESCRIPTIONS, STAGE_LABELS } from '@/content/labels';
import { GRIEF_STAGES, type GriefStage } from '@/domain/entry';
import type { Option } from '@/shared/components/option-sheet';

export const STAGE_OPTIONS: readonly Option<GriefStage>[] = GRIEF_STAGES.map((stage) => ({
  value: stage,
  label: STAGE_LABELS[stage],
  description: STAGE_DESCRIPTIONS[stage],
}));

export function useLovedOneOptions(): Option<string>[] {
  return (useLovedOnes() ?? []).map(({ id, name, relationship }) => ({
    value: id,
    label: name,
    description: relationship || undefined,
  }));
}
