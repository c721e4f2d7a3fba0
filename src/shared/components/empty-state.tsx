import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Sprig } from '@/shared/illustrations/sprig';
import type { IconName } from '@/shared/theme/icons';
import { RADIUS, SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import { IconBadge } from './icon-badge';
import { Text } from './text';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Replaces the sprig. */
  icon?: IconName;
}

/** Fills a screen that has nothing to show. `children` are its actions. */
export function EmptyState({
  title,
  message,
  icon,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {icon ? (
        <IconBadge icon={icon} size={72} />
      ) : (
        <View style={styles.disc}>
          <Sprig height={152} hasBlossoms />
        </View>
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gutter,
    paddingTop: SPACING.gutter,
    paddingBottom: SPACING.xxl,
  },
  disc: {
    width: 190,
    height: 190,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentSurface,
  },
  texts: { width: '100%', maxWidth: 320, gap: SPACING.sm },
  actions: { minWidth: 170, maxWidth: '100%', gap: SPACING.sm },
}));
