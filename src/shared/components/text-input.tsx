import type { ComponentPropsWithRef, ReactNode } from 'react';
import { Platform, TextInput as NativeTextInput, StyleSheet } from 'react-native';

import { useIsCovered } from '@/shared/overlay/covered-context';
import { useActiveColorScheme, useColors } from '@/shared/theme/theme';
import { MAX_FONT_SCALES, type TextVariant, TYPOGRAPHY } from '@/shared/theme/typography';

/** `maxLength` is omitted because the native input truncates a paste silently. */
export interface TextInputProps extends Omit<
  ComponentPropsWithRef<typeof NativeTextInput>,
  'maxLength'
> {
  label: string;
  variant?: TextVariant;
}

/** A themed input without a frame. `TextField` adds the visible label and the error. */
export function TextInput({
  label,
  variant = 'input',
  style,
  ...props
}: TextInputProps): ReactNode {
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  // Under the lock screen, autoFocus must not open the keyboard.
  const isCovered = useIsCovered();
  return (
    <NativeTextInput
      aria-label={label}
      autoComplete="off"
      importantForAutofill="no"
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      // iOS derives a translucent highlight from this color; Android uses it unchanged.
      selectionColor={Platform.OS === 'ios' ? colors.accent : colors.accentBorder}
      style={[
        styles.input,
        TYPOGRAPHY[variant],
        { color: colors.textPrimary },
        props.multiline ? styles.multiline : styles.singleLine,
        style,
      ]}
      {...props}
      {...(isCovered && { readOnly: true })}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0 },
  // With a lineHeight, iOS draws the text of a single-line input below its center.
  singleLine: { lineHeight: undefined },
  multiline: { textAlignVertical: 'top' },
});
