import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect } from 'react';
import { useForm } from 'react-hook-form';

import type { PickedBackup } from '@/application/backup/pick-backup';
import { ERROR_MESSAGES } from '@/application/errors/error-messages';
import { existingPasswordSchema } from '@/domain/backup/backup-password';
import { FileCard } from '@/features/backup/file-card';
import {
  PasswordVisibilityButton,
  usePasswordVisibility,
} from '@/features/backup/password-visibility';
import { StepIntro } from '@/features/backup/step-intro';
import { Button } from '@/shared/components/button';
import { IconButton } from '@/shared/components/icon-button';
import { Screen } from '@/shared/components/screen';
import { TextField } from '@/shared/components/text-field';

interface EnterPasswordPageProps {
  header: ReactNode;
  backup: PickedBackup;
  isPasswordWrong: boolean;
  onSubmit: (password: string) => void;
  onChangeFile: () => void;
}

export function EnterPasswordPage({
  header,
  backup,
  isPasswordWrong,
  onSubmit,
  onChangeFile,
}: EnterPasswordPageProps): ReactNode {
  const visibility = usePasswordVisibility();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { password: '' },
    resolver: zodResolver(existingPasswordSchema),
  });
  const submitForm = handleSubmit(({ password }) => onSubmit(password));

  useEffect(() => {
    const { title, message } = ERROR_MESSAGES.WrongPassword;
    if (isPasswordWrong) setError('password', { message: `${title}. ${message}` });
  }, [isPasswordWrong, setError]);

  return (
    <Screen header={header} footer={<Button label="Open the backup" onPress={submitForm} />}>
      <StepIntro
        eyebrow="From a backup"
        title="Type its password"
        message="You chose it when you made this backup."
      />
      <FileCard file={backup} isEncrypted>
        <IconButton icon="close" label="Choose another file" tone="muted" onPress={onChangeFile} />
      </FileCard>
      <TextField
        {...visibility.inputProps}
        control={control}
        name="password"
        label="Password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <PasswordVisibilityButton {...visibility} />
    </Screen>
  );
}
