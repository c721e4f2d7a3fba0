import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DayHeading } from '@/features/journal/day-heading';
import { TimelineRow } from '@/features/journal/timeline-row';
import { MEMORY_GAP, PhotoRow } from '@/features/memorial/photos/photo-row';
import type { TimelineEntry } from '@/infrastructure/database/timeline-repository';
import { SPACING } from '@/shared/theme/metrics';

import type { MemoryRow } from './memory-rows';
import { TextMemoryCard } from './text-memory-card';
import { VoiceMemoryCard } from './voice-memory-card';

export interface LinkedEntryRow {
  type: 'entry';
  id: string;
  entry: TimelineEntry;
  isFirstOfDay: boolean;
}

/** About one row of photos is mounted beyond each edge of the viewport. */
const DRAW_DISTANCE = 250;

type ListRow = MemoryRow | LinkedEntryRow;

function renderRowContent(row: ListRow): ReactNode {
  switch (row.type) {
    case 'photos':
      return <PhotoRow photos={row.photos} />;
    case 'voice':
      return <VoiceMemoryCard key={row.id} item={row.item} />;
    case 'text':
      return <TextMemoryCard key={row.id} item={row.item} />;
    case 'entry':
      return (
        <>
          {row.isFirstOfDay && <DayHeading date={row.entry.entryDate} />}
          <TimelineRow entry={row.entry} />
        </>
      );
  }
}

function renderRow({ item }: { item: ListRow }): ReactElement {
  return <View style={styles.row}>{renderRowContent(item)}</View>;
}

export type MemoryListProps = Omit<FlashListProps<ListRow>, 'renderItem'>;

/** Mounts only the rows near the viewport. Its header spans the full width. */
export const MemoryList = memo(function MemoryList(props: MemoryListProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.gutter }}
      // By default the list would insert a new memory above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      drawDistance={DRAW_DISTANCE}
      onEndReachedThreshold={1}
      {...props}
    />
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.gutter, paddingBottom: MEMORY_GAP },
});
