import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import { Text } from './text';

/** A serif heading with an optional detail, followed by a rule to the right edge. */
export function RuledHeading({ title, detail }: { title: string; detail?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="heading" style={styles.row}>
      <Text variant="heading" style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  title: { maxWidth: '100%' },
  rule: { flex: 1, height: 1, alignSelf: 'center', backgroundColor: colors.border },
}));
