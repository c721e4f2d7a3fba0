import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLovedOnes } from '@/application/loved-ones/use-loved-ones';
import { findPrompt } from '@/content/find-prompt';
import { MOOD_LABELS, STAGE_LABELS } from '@/content/labels';
import type { Entry } from '@/domain/entry';
import { PromptQuote } from '@/features/editor/prompt-quote';
import { getMoodToken } from '@/features/mood/mood-options';
import { useMoodLog } from '@/features/mood/use-mood-log';
import { Tag } from '@/shared/components/tag';
import { Text } from '@/shared/components/text';
import { formatDate } from '@/shared/format/date-format';
import { Sprig } from '@/shared/illustrations/sprig';
import { useIsCovered } from '@/shared/overlay/covered-context';
import { SPACING } from '@/shared/theme/metrics';

import { useEntryTime } from './use-entry-time';

export function EntryContent({ entry }: { entry: Entry }): ReactNode {
  const time = useEntryTime(entry.createdAt);
  const moodLog = useMoodLog(entry.entryDate);
  const lovedOne = useLovedOnes()?.find(({ id }) => id === entry.lovedOneId);
  const prompt = findPrompt(entry.promptId);
  // Android's selection toolbar, with Copy and Share, is a separate window above the lock screen.
  const isSelectable = !useIsCovered();
  return (
    <View style={styles.content}>
      <View style={styles.heading}>
        <Text variant="eyebrow" color="accent">
          {formatDate(entry.entryDate, 'longDate')} · {time}
        </Text>
        <Text role="heading" variant="display" selectable={isSelectable}>
          {entry.title || formatDate(entry.entryDate, 'weekday')}
        </Text>
        <View style={styles.tags}>
          {moodLog?.id === entry.moodLogId && (
            <Tag icon={getMoodToken(moodLog.score)} label={MOOD_LABELS[moodLog.score]} />
          )}
          {entry.stage && <Tag icon="tag" label={STAGE_LABELS[entry.stage]} />}
          {lovedOne && <Tag icon="heart" label={lovedOne.name} />}
        </View>
      </View>
      {prompt && <PromptQuote text={prompt.text} />}
      <Text variant="prose" selectable={isSelectable}>
        {entry.body}
      </Text>
      <View style={styles.endMark}>
        <Sprig height={56} color="hillMiddle" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gutter, paddingTop: SPACING.sm },
  heading: { gap: SPACING.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  endMark: { alignSelf: 'center', transform: [{ rotate: '72deg' }] },
});
