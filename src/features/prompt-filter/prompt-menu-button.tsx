import type { ReactNode } from 'react';

import type { Prompt } from '@/domain/prompt';
import { FALLBACK_PROMPT } from '@/domain/prompt-filter';
import type { SheetAction } from '@/shared/components/action-sheet';
import { MenuButton } from '@/shared/components/menu-button';

import { openPromptFilter } from './open-prompt-filter';

const FILTER_ACTION: SheetAction = {
  icon: 'filter',
  label: 'Choose prompts that fit',
  description: 'Switch off the kinds that don’t',
  onPress: openPromptFilter,
};

export function PromptMenuButton({
  prompt,
  onHide,
}: {
  prompt: Prompt;
  onHide: () => void;
}): ReactNode {
  const hideAction: SheetAction = {
    icon: 'hide',
    label: 'Hide this prompt',
    description: 'For good, unless you undo it in Settings',
    onPress: onHide,
  };
  return (
    <MenuButton
      label="Prompt options"
      title="Not the right prompt?"
      tone="heroPlain"
      actions={prompt === FALLBACK_PROMPT ? [FILTER_ACTION] : [hideAction, FILTER_ACTION]}
    />
  );
}
