import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/domain/text';
import { openEditor } from '@/features/editor/open-editor';
import { HiddenEntriesRow } from '@/features/journal/hidden-entries-row';
import { ListInvitation } from '@/features/memorial/memories/list-invitation';
import { UnsavedMemories } from '@/features/memorial/memories/unsaved-memories';
import { Button } from '@/shared/components/button';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/metrics';

import { type SectionName, SectionTabs, type SectionTabsProps } from './section-tabs';

export const SectionHeader = memo(function SectionHeader({
  lovedOneId,
  ...tabsProps
}: SectionTabsProps & { lovedOneId: string }): ReactNode {
  return (
    <View style={styles.header}>
      <SectionTabs {...tabsProps} />
      {tabsProps.sectionName === 'memories' ? (
        <UnsavedMemories lovedOneId={lovedOneId} />
      ) : (
        <Button
          label="Write about them"
          icon="edit"
          tone="accent"
          onPress={() => openEditor({ lovedOneId })}
        />
      )}
    </View>
  );
});

interface SectionEmptyStateProps {
  sectionName: SectionName;
  albumMemoryCount: number;
  /** Omitted once the page has a cover photo. */
  onPickCover?: () => void;
  onAddMemory: () => void;
}

export function SectionEmptyState({
  sectionName,
  albumMemoryCount,
  onPickCover,
  onAddMemory,
}: SectionEmptyStateProps): ReactNode {
  if (sectionName === 'journal') {
    return <ListInvitation message="Entries you link to them will gather here." />;
  }
  if (albumMemoryCount > 0) return null;
  return (
    <ListInvitation message="Something they said, a habit, an ordinary day. Small things count.">
      <View style={styles.actions}>
        <Button label="Keep a memory" tone="accent" onPress={onAddMemory} />
        {onPickCover && <Button label="Add a cover photo" tone="plain" onPress={onPickCover} />}
      </View>
    </ListInvitation>
  );
}

interface SectionFooterProps {
  lovedOneId: string;
  sectionName: SectionName;
  albumMemoryCount: number;
}

/** Accounts for the records that the section does not list. */
export function SectionFooter({
  lovedOneId,
  sectionName,
  albumMemoryCount,
}: SectionFooterProps): ReactNode {
  return (
    <View style={styles.footer}>
      {sectionName === 'journal' && <HiddenEntriesRow lovedOneId={lovedOneId} />}
      {sectionName === 'memories' && albumMemoryCount > 0 && (
        <Text variant="caption" color="textMuted" align="center" style={styles.albumNote}>
          {formatCount(albumMemoryCount, 'memory is in an album', 'memories are in albums')} above.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  albumNote: { paddingTop: SPACING.md },
  footer: { paddingHorizontal: SPACING.gutter },
  actions: { gap: SPACING.xs },
  header: { gap: 14, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm, paddingBottom: 14 },
});
