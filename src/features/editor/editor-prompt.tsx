import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { findPrompt } from '@/content/find-prompt';
import { findProgramPrompt } from '@/content/programs/programs';
import type { Draft } from '@/domain/draft';
import { IconButton } from '@/shared/components/icon-button';

import { ProgramGuidance } from './program-guidance';
import { PromptQuote } from './prompt-quote';

export function EditorPrompt({ control }: { control: Control<Draft> }): ReactNode {
  const { field } = useController({ control, name: 'promptId' });
  const prompt = findPrompt(field.value);
  if (!prompt) return null;

  const programPrompt = findProgramPrompt(prompt.id);
  // A program's prompt is not removable: it links the entry to its day.
  if (programPrompt) {
    return (
      <>
        <PromptQuote text={prompt.text} />
        <ProgramGuidance prompt={programPrompt} />
      </>
    );
  }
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
