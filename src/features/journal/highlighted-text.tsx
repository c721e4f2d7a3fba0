import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { splitByMatches } from '@/domain/search';
import { Text, type TextProps } from '@/shared/components/text';
import { createStyleHook } from '@/shared/theme/theme';

interface HighlightedTextProps extends TextProps {
  text: string;
  searchTerms: readonly string[];
}

export function HighlightedText({ text, searchTerms, ...props }: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  return (
    <Text {...props}>
      {splitByMatches(text, searchTerms).map((segment, index) =>
        segment.isMatch ? (
          <NativeText key={index} style={styles.match}>
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const useStyles = createStyleHook((colors) => ({
  match: { color: colors.textPrimary, backgroundColor: colors.searchMatch },
}));
