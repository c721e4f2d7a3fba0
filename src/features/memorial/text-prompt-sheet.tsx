import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/shared/components/button';
import { Sheet } from '@/shared/components/sheet';
import { TextField } from '@/shared/components/text-field';
import type { TextInputProps } from '@/shared/components/text-input';

import { useDiscardDialog } from './use-discard-dialog';

interface TextPromptSheetProps extends Pick<TextInputProps, 'label' | 'placeholder' | 'multiline'> {
  title: string;
  schema: z.ZodString;
  initialText: string;
  isSaving: boolean;
  onSave: (text: string) => void;
  onClose: () => void;
}

/** A sheet that edits one line or paragraph, and asks before it drops a change. */
export function TextPromptSheet({
  title,
  schema,
  initialText,
  isSaving,
  onSave,
  onClose,
  ...inputProps
}: TextPromptSheetProps): ReactNode {
  const confirmDiscard = useDiscardDialog();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { text: initialText },
    resolver: zodResolver(z.object({ text: schema })),
  });
  const submitForm = (): void => void handleSubmit(({ text }) => onSave(text))();
  return (
    <Sheet
      title={title}
      isSwipeEnabled={false}
      onClose={formState.isDirty ? () => confirmDiscard(onClose) : onClose}
    >
      <TextField
        {...inputProps}
        control={control}
        name="text"
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
      <Button label="Save" isBusy={isSaving} onPress={submitForm} />
    </Sheet>
  );
}
