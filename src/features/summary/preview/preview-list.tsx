import { FlashList } from '@shopify/flash-list';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isSummaryEmpty } from '@/domain/therapist-summary';
import { SUMMARY_LABELS } from '@/features/summary/summary-labels';
import type { SummaryPreview } from '@/features/summary/use-summary-preview';
import { EmptyState } from '@/shared/components/empty-state';
import { Section } from '@/shared/components/section';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/metrics';

import { PageSection } from './page-section';
import { usePageStyles } from './page-styles';
import { PreviewEntry } from './preview-entry';
import { PreviewOverview } from './preview-overview';

interface PreviewListProps {
  preview: SummaryPreview | undefined;
  onToggleEntry: (entryId: string) => void;
}

function PreviewFooter(): ReactNode {
  const pageStyles = usePageStyles();
  return (
    <View style={[pageStyles.slice, pageStyles.lastSlice]}>
      <PageSection>
        <Text variant="label" color="textMuted">
          {SUMMARY_LABELS.footer}
        </Text>
      </PageSection>
    </View>
  );
}

/** `children` scroll with the list, above the preview. */
export function PreviewList({
  preview,
  onToggleEntry,
  children,
}: PropsWithChildren<PreviewListProps>): ReactNode {
  const isRangeEmpty = preview?.rangeEntries.length === 0 && isSummaryEmpty(preview.summary);
  const hasPage = preview !== undefined && !isRangeEmpty;
  const includedEntries = new Set(preview?.summary.entries);
  return (
    <FlashList
      data={preview?.rangeEntries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => (
        <PreviewEntry
          entry={item}
          isIncluded={includedEntries.has(item)}
          onToggle={onToggleEntry}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {hasPage && (
            <Section title="Preview">
              <PreviewOverview summary={preview.summary} rangeEntries={preview.rangeEntries} />
            </Section>
          )}
          {isRangeEmpty && (
            <EmptyState
              icon="calendar"
              title="Nothing in these days"
              message="There are no entries or check-ins to summarize. Choose other dates above."
            />
          )}
        </View>
      }
      ListFooterComponent={hasPage ? PreviewFooter : null}
      contentContainerStyle={styles.content}
      // By default the list would scroll the switches away when the chart appears.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  header: { gap: SPACING.sm },
});
