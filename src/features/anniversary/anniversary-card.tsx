import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { dismissAnniversaries } from '@/application/anniversary/anniversary-operations';
import { useCurrentDate } from '@/application/date/use-current-date';
import { useOperation } from '@/application/runtime/use-operation';
import { selectAnniversaryPrompt } from '@/content/anniversary-prompts';
import type { Anniversary } from '@/domain/anniversary';
import { openEditor } from '@/features/editor/open-editor';
import type { SheetAction } from '@/shared/components/action-sheet';
import { Button } from '@/shared/components/button';
import { Card } from '@/shared/components/card';
import { MenuButton } from '@/shared/components/menu-button';
import { Monogram } from '@/shared/components/monogram';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/metrics';

import { formatAnniversaryTitle, formatUpcomingDate } from './anniversary-text';
import { openAnniversaries } from './open-anniversaries';

/** `anniversaries` share one date. The first one selects the prompt and the entry's loved one. */
export function AnniversaryCard({
  anniversaries,
}: {
  anniversaries: readonly Anniversary[];
}): ReactNode {
  const currentDate = useCurrentDate();
  const dismissal = useOperation(dismissAnniversaries);
  const [anniversary] = anniversaries;
  if (!anniversary) return null;

  const { lovedOne, date } = anniversary;
  const prompt = selectAnniversaryPrompt(anniversary, currentDate);
  const actions: SheetAction[] = [
    {
      icon: 'hide',
      label: 'Not this year',
      description: 'No card or notification for this date',
      onPress: () => dismissal.mutate(date),
    },
    { icon: 'settings', label: 'Change or turn off', onPress: openAnniversaries },
  ];
  return (
    <Card>
      <View style={styles.header}>
        <Monogram id={lovedOne.id} name={lovedOne.name} size={44} />
        <View style={styles.titles}>
          <Text variant="mono" color="highlightText">
            {formatUpcomingDate(date, currentDate)}
          </Text>
          <Text role="heading" variant="subheading">
            {anniversaries.map(formatAnniversaryTitle).join('\n')}
          </Text>
        </View>
        <MenuButton label="Hard date options" title="Hard dates" actions={actions} />
      </View>
      <Text variant="quote" color="textSecondary">
        {prompt.text}
      </Text>
      <Button
        label="Write about it"
        tone="accent"
        isCompact
        onPress={() => openEditor({ promptId: prompt.id, lovedOneId: lovedOne.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.md },
  titles: { flex: 1, gap: SPACING.xs },
});
