import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FocusedTitle } from '@/shared/components/focused-title';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/metrics';

/** Above this scale the badge would push the page's content out of view. */
const MAX_BADGE_FONT_SCALE = 1.5;

type PageHeadingProps = PropsWithChildren<{ title: string; description: string }>;

/** `children` is the badge above the title. */
export function PageHeading({ title, description, children }: PageHeadingProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.heading}>
      {fontScale <= MAX_BADGE_FONT_SCALE && <View style={styles.badge}>{children}</View>}
      <FocusedTitle variant="display">{title}</FocusedTitle>
      <Text variant="input" color="textSecondary">
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  badge: { paddingVertical: SPACING.md },
});
