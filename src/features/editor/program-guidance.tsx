import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { ProgramPrompt } from '@/domain/program';
import { Icon } from '@/shared/components/icon';
import { Text } from '@/shared/components/text';
import { Touchable } from '@/shared/components/touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

/** Collapsible, to leave room for the entry above the keyboard. */
export function ProgramGuidance({ prompt }: { prompt: ProgramPrompt }): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(true);
  return (
    <View style={styles.panel}>
      <Touchable
        aria-expanded={isExpanded}
        accessibilityHint="Shows or hides the guidance"
        style={styles.header}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Text variant="captionStrong" color="accent" style={styles.title}>
          Day {prompt.programDay} · {prompt.title}
        </Text>
        <Icon name={isExpanded ? 'chevronDown' : 'chevronRight'} size={20} color="accent" />
      </Touchable>
      {isExpanded && (
        <Text color="textSecondary" style={styles.guidance}>
          {prompt.guidance}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentSurface,
  },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
  guidance: { marginTop: -SPACING.xs, paddingBottom: 14 },
}));
