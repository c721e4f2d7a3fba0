import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/components/text';
import { createStyleHook } from '@/shared/theme/theme';

/** A prompt above an entry. `children` appear at its right. */
export function PromptQuote({ text, children }: PropsWithChildren<{ text: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      <Text variant="quote" color="textSecondary" style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  quote: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderLeftWidth: 3,
    borderLeftColor: colors.highlight,
  },
  text: { flex: 1, paddingTop: 3 },
}));
