import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openEditor } from '@/features/editor/open-editor';
import { ListInvitation } from '@/features/memorial/memories/list-invitation';
import { UnsavedMemories } from '@/features/memorial/memories/unsaved-memories';
import { Button } from '@/shared/components/button';
import { SPACING } from '@/shared/theme/metrics';

import { type SectionName, SectionTabs, type SectionTabsProps } from './section-tabs';

export function SectionHeader({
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
}

interface SectionEmptyStateProps {
  sectionName: SectionName;
  /** Omitted once the page has a cover photo. */
  onPickCover?: () => void;
  onAddMemory: () => void;
}

export function SectionEmptyState({
  sectionName,
  onPickCover,
  onAddMemory,
}: SectionEmptyStateProps): ReactNode {
  if (sectionName === 'journal') {
    return <ListInvitation message="Entries you link to them will gather here." />;
  }
  return (
    <ListInvitation message="Something they said, a habit, an ordinary day. Small things count.">
      <View style={styles.actions}>
        <Button label="Keep a memory" tone="accent" onPress={onAddMemory} />
        {onPickCover && <Button label="Add a cover photo" tone="plain" onPress={onPickCover} />}
      </View>
    </ListInvitation>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.xs },
  header: { gap: 14, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm, paddingBottom: 14 },
});
