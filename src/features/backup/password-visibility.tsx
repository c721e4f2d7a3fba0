import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/shared/components/button';
import type { TextInputProps } from '@/shared/components/text-input';

interface PasswordVisibility {
  inputProps: Omit<TextInputProps, 'label'>;
  toggleVisibility: () => void;
}

export function usePasswordVisibility(): PasswordVisibility {
  const [isVisible, setIsVisible] = useState(false);
  return {
    inputProps: {
      secureTextEntry: !isVisible,
      autoCapitalize: 'none',
      autoCorrect: false,
      spellCheck: false,
    },
    toggleVisibility: () => setIsVisible(!isVisible),
  };
}

export function PasswordVisibilityButton({
  inputProps: { secureTextEntry },
  toggleVisibility,
}: PasswordVisibility): ReactNode {
  return (
    <Button
      label={secureTextEntry ? 'Show password' : 'Hide password'}
      icon={secureTextEntry ? 'show' : 'hide'}
      tone="plain"
      isCompact
      style={styles.button}
      onPress={toggleVisibility}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginVertical: -6, paddingHorizontal: 0 },
});
