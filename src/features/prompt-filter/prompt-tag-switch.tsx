import type { ReactNode } from 'react';

import { togglePromptTag } from '@/application/prompts/prompt-filter-operations';
import { useOperation } from '@/application/runtime/use-operation';
import { useSettings } from '@/application/settings/settings';
import { PROMPT_THEME_LABELS } from '@/content/labels';
import type { PromptTag } from '@/domain/prompt';
import { SwitchRow } from '@/shared/components/switch-row';

const TAG_LABELS: Record<PromptTag, string> = {
  ...PROMPT_THEME_LABELS,
  closeRelationship: 'You were close',
  sharedYears: 'You had years together',
  person: 'You lost a person',
};

const TAG_DESCRIPTIONS: Record<PromptTag, string> = {
  loss: 'What has changed',
  celebrate: 'Who they were',
  emotions: 'How it is, honestly',
  healing: 'Rest, comfort and daily life',
  closeRelationship: 'Turn off if it was distant or difficult',
  sharedYears: 'Turn off for a pregnancy or a short life',
  person: 'Turn off for an animal companion',
};

export function PromptTagSwitch({ tag }: { tag: PromptTag }): ReactNode {
  const { excludedPromptTags } = useSettings();
  const tagToggle = useOperation(togglePromptTag);
  return (
    <SwitchRow
      label={TAG_LABELS[tag]}
      description={TAG_DESCRIPTIONS[tag]}
      value={!excludedPromptTags.includes(tag)}
      onChange={() => tagToggle.mutate(tag)}
    />
  );
}
