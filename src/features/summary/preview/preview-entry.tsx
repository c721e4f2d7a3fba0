import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findPrompt } from '@/content/find-prompt';
import { STAGE_LABELS, UNTITLED_ENTRY_LABEL } from '@/content/labels';
import type { SummaryEntry } from '@/domain/therapist-summary';
import { SelectionIndicator } from '@/shared/components/selection-indicator';
import { Text } from '@/shared/components/text';
import { Touchable } from '@/shared/components/touchable';
import { formatDate } from '@/shared/format/date-format';
import { SPACING } from '@/shared/theme/metrics';

import { usePageStyles } from './page-styles';

interface PreviewEntryProps {
  entry: SummaryEntry;
  isIncluded: boolean;
  onToggle: (entryId: string) => void;
}

function EntryBody({ entry }: { entry: SummaryEntry }): ReactNode {
  const prompt = findPrompt(entry.promptId);
  return (
    <View style={styles.body}>
      {prompt && (
        <Text variant="caption" color="textMuted">
          Prompt: {prompt.text}
        </Text>
      )}
      <Text variant="excerpt" color="textSecondary">
        {entry.body}
      </Text>
    </View>
  );
}

export const PreviewEntry = memo(function PreviewEntry({
  entry,
  isIncluded,
  onToggle,
}: PreviewEntryProps): ReactNode {
  const pageStyles = usePageStyles();
  const title = entry.title || UNTITLED_ENTRY_LABEL;
  const dateText = formatDate(entry.entryDate, 'shortDate');
  const suffix = isIncluded ? entry.stage && STAGE_LABELS[entry.stage] : 'Left out';
  const details = suffix ? `${dateText} · ${suffix}` : dateText;
  return (
    <View style={pageStyles.slice}>
      <Touchable
        role="checkbox"
        aria-checked={isIncluded}
        aria-label={`${title}, ${details}`}
        style={[pageStyles.divider, styles.header]}
        onPress={() => onToggle(entry.id)}
      >
        <View style={styles.texts}>
          <Text
            variant="excerpt"
            color={isIncluded ? 'textPrimary' : 'textMuted'}
            style={!isIncluded && styles.excludedTitle}
          >
            {title}
          </Text>
          <Text variant="mono" color="textMuted">
            {details}
          </Text>
        </View>
        <SelectionIndicator isSelected={isIncluded} />
      </Touchable>
      {isIncluded && entry.body !== null && <EntryBody entry={entry} />}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  texts: { flex: 1 },
  excludedTitle: { textDecorationLine: 'line-through' },
  body: { gap: SPACING.sm, paddingBottom: 14 },
});
