import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { createBackup, type CreatedBackup } from '@/application/backup/create-backup';
import { useErrorDialog } from '@/application/errors/use-error-dialog';
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '@/domain/backup/backup-password';
import {
  PasswordVisibilityButton,
  usePasswordVisibility,
} from '@/features/backup/password-visibility';
import { ProgressDialog } from '@/features/backup/progress-dialog';
import { StepIntro } from '@/features/backup/step-intro';
import { useCancellableOperation } from '@/features/backup/use-cancellable-operation';
import { Button } from '@/shared/components/button';
import { Notice } from '@/shared/components/notice';
import { Screen } from '@/shared/components/screen';
import { ScreenHeader } from '@/shared/components/screen-header';
import { TextField } from '@/shared/components/text-field';

import { SaveBackupPage } from './save-backup-page';

function NewPasswordPage({ onCreated }: { onCreated: (backup: CreatedBackup) => void }): ReactNode {
  const showErrorDialog = useErrorDialog();
  const visibility = usePasswordVisibility();
  const creation = useCancellableOperation(createBackup, {
    onSuccess: onCreated,
    onError: showErrorDialog,
  });
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { password: '', confirmation: '' },
    resolver: zodResolver(newPasswordSchema),
  });
  const submitForm = handleSubmit(({ password }) => creation.startOperation(password));

  return (
    <Screen
      header={<ScreenHeader title="Make a backup" />}
      footer={<Button label="Make the backup" onPress={submitForm} />}
    >
      <StepIntro
        eyebrow="Step 1 of 2"
        title="Choose a password"
        message={`It locks the file. Use at least ${MIN_PASSWORD_LENGTH} characters. Five unrelated words work well.`}
      />
      <Notice
        icon="key"
        title="A forgotten password can’t be recovered"
        message="No one can reset it, not even us. Write it down and keep it apart from this phone."
      />
      <TextField
        {...visibility.inputProps}
        control={control}
        name="password"
        label="Password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('confirmation')}
      />
      <TextField
        {...visibility.inputProps}
        control={control}
        name="confirmation"
        label="Password again"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <PasswordVisibilityButton {...visibility} />
      <ProgressDialog icon="archive" title="Making your backup" progress={creation} />
    </Screen>
  );
}

export function CreateBackupScreen(): ReactNode {
  const [backup, setBackup] = useState<CreatedBackup>();
  return backup ? <SaveBackupPage backup={backup} /> : <NewPasswordPage onCreated={setBackup} />;
}
