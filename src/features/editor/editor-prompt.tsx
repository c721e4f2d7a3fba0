import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { findPrompt } from '@/content/find-prompt';
import type { Draft } from '@/domain/draft';
import { IconButton } from '@/shared/components/icon-button';

import { PromptQuote } from './prompt-quote';

export function EditorPrompt({ control }: { control: Control<Draft> }): ReactNode {
  const { field } = useController({ control, name: 'promptId' });
  const prompt = findPrompt(field.value);
  if (!prompt) return null;
  return (
    <PromptQuote text={prompt.text}>
      <IconButton
        icon="close"
        label="Remove the prompt"
        tone="muted"
        onPress={() => field.onChange(null)}
      />
    </PromptQuote>
  );
}
