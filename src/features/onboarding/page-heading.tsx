import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FocusedTitle } from '@/shared/components/focused-title';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/metrics';

type PageHeadingProps = PropsWithChildren<{ title: string; description: string }>;

/** `children` is the badge above the title. */
export function PageHeading({ title, description, children }: PageHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <View style={styles.badge}>{children}</View>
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
