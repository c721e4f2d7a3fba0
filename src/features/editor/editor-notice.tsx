import type { ReactNode } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/application/errors/error-messages';
import { Button } from '@/shared/components/button';
import { Notice } from '@/shared/components/notice';
import { WrappingRow } from '@/shared/components/wrapping-row';
import { SPACING } from '@/shared/theme/metrics';

interface EditorNoticeProps<Values extends FieldValues> {
  control: Control<Values>;
  writeError: unknown;
  onCopy: () => void;
  onRetry: () => void;
}

/** Explains a failed write or an invalid field, outside the scroll view so that it stays visible. */
export function EditorNotice<Values extends FieldValues>({
  control,
  writeError,
  onCopy,
  onRetry,
}: EditorNoticeProps<Values>): ReactNode {
  const { errors } = useFormState({ control });
  const validationMessage = Object.values(errors)
    .map((error) => error?.message)
    .find((message) => typeof message === 'string');
  if (writeError === null && validationMessage === undefined) return null;
  return (
    <View style={styles.container}>
      {validationMessage !== undefined && <Notice title={validationMessage} />}
      {writeError !== null && (
        <Notice tone="danger" {...getErrorMessage(writeError)}>
          <WrappingRow>
            <Button label="Copy" tone="neutral" isCompact onPress={onCopy} />
            <Button label="Try again" tone="neutral" isCompact onPress={onRetry} />
          </WrappingRow>
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
});
