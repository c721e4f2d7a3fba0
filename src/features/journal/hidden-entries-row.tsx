import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePlanAccess } from '@/application/plan/plan-access';
import { useScreenQuery } from '@/application/runtime/use-screen-query';
import { formatCount } from '@/domain/text';
import { openPaywall } from '@/features/paywall/open-paywall';
import { countEntriesBefore } from '@/infrastructure/database/entry-repository';
import { ListRow } from '@/shared/components/list-row';
import { RowGroup } from '@/shared/components/row-group';
import { SPACING } from '@/shared/theme/metrics';

/** Says how many entries are older than the plan shows, of all or of those linked to `lovedOneId`. */
export function HiddenEntriesRow({ lovedOneId }: { lovedOneId?: string }): ReactNode {
  const { earliestVisibleDate } = usePlanAccess();
  const hiddenEntryCount = useScreenQuery(
    ['hiddenEntryCount', earliestVisibleDate, lovedOneId],
    async ({ database }) =>
      earliestVisibleDate ? countEntriesBefore(database, earliestVisibleDate, lovedOneId) : 0,
  );
  if (!hiddenEntryCount) return null;
  return (
    <RowGroup style={styles.group}>
      <ListRow
        icon="history"
        label={`${formatCount(hiddenEntryCount, 'older entry is', 'older entries are')} safe`}
        description="Kept on this phone. Premium opens your whole history."
        onPress={() => openPaywall('history')}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ group: { marginTop: SPACING.lg } });
