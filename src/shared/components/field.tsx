import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/shared/hooks/use-announcement';
import { RADIUS } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import { Text } from './text';

interface FieldProps {
  label: string;
  errorMessage?: string;
}

/** The visible label and the error of a form control. */
export function Field({ label, errorMessage, children }: PropsWithChildren<FieldProps>): ReactNode {
  const styles = useFieldStyles();
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="captionStrong" color="textSecondary">
        {label}
      </Text>
      {children}
      {errorMessage !== undefined && (
        <Text variant="caption" color="danger">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

export const useFieldStyles = createStyleHook((colors) => ({
  field: { gap: 6 },
  control: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 13,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // Long text scrolls inside the input, which keeps the caret above the keyboard in a sheet.
  multilineControl: { minHeight: 96, maxHeight: 180 },
  focusedControl: { borderColor: colors.accent },
  invalidControl: { borderColor: colors.danger },
}));
