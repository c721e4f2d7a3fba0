import type { ReactNode } from 'react';

import { useMonthlyQuota } from '@/application/entries/use-monthly-quota';
import { FREE_MONTHLY_ENTRY_LIMIT } from '@/domain/plan-access';
import { openPaywall } from '@/features/paywall/open-paywall';
import { Icon } from '@/shared/components/icon';
import { Text } from '@/shared/components/text';
import { Touchable } from '@/shared/components/touchable';
import { RADIUS, SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

export function QuotaBanner(): ReactNode {
  const styles = useStyles();
  const quota = useMonthlyQuota();
  if (!quota || quota.remainingEntryCount === null) return null;
  return (
    <Touchable
      accessibilityHint="Shows what Premium adds"
      style={styles.banner}
      onPress={() => openPaywall('entries')}
    >
      <Text color="highlightText" style={styles.text}>
        <Text variant="bodyStrong" color="highlightText">
          {quota.remainingEntryCount} of {FREE_MONTHLY_ENTRY_LIMIT} left
        </Text>{' '}
        this month
      </Text>
      <Icon name="chevronRight" size={20} color="highlightText" />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 17,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.highlightSurface,
  },
  text: { flex: 1 },
}));
