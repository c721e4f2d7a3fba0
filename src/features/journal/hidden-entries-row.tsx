import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '@/domain/text';
import { openPaywall } from '@/features/paywall/open-paywall';
import { ListRow } from '@/shared/components/list-row';
import { RowGroup } from '@/shared/components/row-group';
import { SPACING } from '@/shared/theme/metrics';

import { useHiddenEntryCount } from './use-hidden-entry-count';

/** Says how many entries are older than the plan shows, of all or of those linked to `lovedOneId`. */
export function HiddenEntriesRow({ lovedOneId }: { lovedOneId?: string }): ReactNode {
  const hiddenEntryCount = useHiddenEntryCount(lovedOneId);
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
