import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MoodChart } from '@/features/journey/mood-chart';
import {
  describeCheckIns,
  formatEntryCount,
  listMoodStatistics,
  SUMMARY_LABELS,
} from '@/features/summary/summary-labels';
import type { SummaryPreview } from '@/features/summary/use-summary-preview';
import { Text } from '@/shared/components/text';
import { formatDateRange } from '@/shared/format/date-format';
import { SPACING } from '@/shared/theme/metrics';

import { PageSection } from './page-section';
import { usePageStyles } from './page-styles';
import { PreviewCounts } from './preview-counts';

/** The top of the page, down to the heading of the entries. */
export const PreviewOverview = memo(function PreviewOverview({
  summary,
  rangeEntries,
}: Pick<SummaryPreview, 'summary' | 'rangeEntries'>): ReactNode {
  const pageStyles = usePageStyles();
  return (
    <View style={[pageStyles.slice, pageStyles.firstSlice]}>
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          {SUMMARY_LABELS.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatDateRange(summary.range, 'longDate')}
        </Text>
      </View>
      <PageSection>
        <View style={styles.statistics}>
          {listMoodStatistics(summary).map(({ label, value, checkInText }) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label}: ${value}, ${checkInText}`}
              style={styles.statistic}
            >
              <Text variant="title" color="accent">
                {value}
              </Text>
              <Text variant="label" color="textSecondary">
                {label}
              </Text>
              <Text variant="label" color="textMuted">
                {checkInText}
              </Text>
            </View>
          ))}
        </View>
      </PageSection>
      <PageSection>
        {summary.moodSeries && <MoodChart series={summary.moodSeries} />}
        <Text variant="label" color="textMuted">
          {describeCheckIns(summary)}
        </Text>
      </PageSection>
      <PreviewCounts
        summary={summary}
        hasTaggedEntry={rangeEntries.some(({ stage }) => stage !== null)}
      />
      {summary.note !== '' && (
        <PageSection title={SUMMARY_LABELS.note}>
          <Text variant="excerpt">{summary.note}</Text>
        </PageSection>
      )}
      {rangeEntries.length > 0 && (
        <PageSection
          title={formatEntryCount(summary)}
          caption="Uncheck any that you’d like to keep private."
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  titles: { gap: 2, paddingBottom: 14 },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  statistic: { flexGrow: 1, minWidth: '28%' },
});
