import type { ReactNode } from 'react';

import { dismissAnniversaries } from '@/application/anniversary/anniversary-operations';
import { useCurrentDate } from '@/application/date/use-current-date';
import { useOperation } from '@/application/runtime/use-operation';
import { selectAnniversaryPrompt } from '@/content/anniversary-prompts';
import type { Anniversary } from '@/domain/anniversary';
import { openEditor } from '@/features/editor/open-editor';
import type { SheetAction } from '@/shared/components/action-sheet';
import { Button } from '@/shared/components/button';
import { Card } from '@/shared/components/card';
import { CardHeader } from '@/shared/components/card-header';
import { MenuButton } from '@/shared/components/menu-button';
import { Monogram } from '@/shared/components/monogram';
import { Text } from '@/shared/components/text';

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
      <CardHeader
        badge={<Monogram id={lovedOne.id} name={lovedOne.name} size={44} />}
        eyebrow={formatUpcomingDate(date, currentDate)}
        title={anniversaries.map(formatAnniversaryTitle).join('\n')}
      >
        <MenuButton label="Hard date options" title="Hard dates" actions={actions} />
      </CardHeader>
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
