import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { MOOD_LABELS, STAGE_LABELS } from '@/content/labels';
import { MoodIcon } from '@/features/mood/mood-icon';
import type { TimelineEntry } from '@/infrastructure/database/timeline-repository';
import { Tag } from '@/shared/components/tag';
import { Text } from '@/shared/components/text';
import { Touchable } from '@/shared/components/touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import { HighlightedText } from './highlighted-text';
import { useEntryTime } from './use-entry-time';

interface TimelineRowProps {
  entry: TimelineEntry;
  searchTerms?: readonly string[];
}

/** An entry's summary, which opens the entry. */
export const TimelineRow = memo(function TimelineRow({
  entry,
  searchTerms = [],
}: TimelineRowProps): ReactNode {
  const styles = useStyles();
  const time = useEntryTime(entry.createdAt);
  const { title, excerpt, moodScore, stage, lovedOneName } = entry;
  const hasTitle = title !== '';
  const tags = [stage && STAGE_LABELS[stage], lovedOneName].filter((tag) => tag !== null);
  return (
    <Touchable
      aria-label={[title, excerpt, moodScore && MOOD_LABELS[moodScore], ...tags, time]
        .filter(Boolean)
        .join(', ')}
      style={styles.row}
      onPress={() => router.navigate(`/entry/${entry.id}`)}
    >
      <View style={styles.rail}>
        {moodScore ? <MoodIcon score={moodScore} /> : <View style={styles.dot} />}
        <View style={styles.railLine} />
      </View>
      <View style={styles.content}>
        <View style={styles.firstLine}>
          <HighlightedText
            variant={hasTitle ? 'subheading' : 'excerpt'}
            numberOfLines={hasTitle ? 2 : 3}
            text={hasTitle ? title : excerpt}
            searchTerms={searchTerms}
            style={styles.firstText}
          />
          <Text variant="mono" color="textMuted" maxFontSizeMultiplier={1.2}>
            {time}
          </Text>
        </View>
        {hasTitle && (
          <HighlightedText
            variant="excerpt"
            color="textSecondary"
            numberOfLines={2}
            text={excerpt}
            searchTerms={searchTerms}
          />
        )}
        {tags.length > 0 && (
          <View style={styles.tags}>
            {tags.map((tag, index) => (
              <Tag key={index} label={tag} />
            ))}
          </View>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createStyleHook((colors) => ({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', gap: 14, paddingVertical: SPACING.sm },
  rail: { width: 22, alignItems: 'center', gap: 6 },
  dot: {
    width: 7,
    height: 7,
    marginVertical: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  railLine: { flex: 1, width: 1, backgroundColor: colors.border },
  content: { flex: 1, gap: 2 },
  firstLine: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  firstText: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: SPACING.xs },
}));
