import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useOperation } from '@/application/runtime/use-operation';
import { discardUnsavedTake } from '@/application/voice/unsaved-takes';
import type { VoiceTake } from '@/domain/voice-take';
import { Button } from '@/shared/components/button';
import { Card } from '@/shared/components/card';
import { SelectionIndicator } from '@/shared/components/selection-indicator';
import { Text } from '@/shared/components/text';
import { Touchable } from '@/shared/components/touchable';
import { useOverlay } from '@/shared/overlay/overlay-context';
import { MIN_TOUCH_SIZE, SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import { VoicePlayer } from './voice-player';

interface TakeReviewProps {
  /** Oldest first. The newest is selected by default. */
  takes: VoiceTake[];
  isSaving: boolean;
  onSave: (take: VoiceTake, takeName: string) => void;
  onRecordAgain: () => void;
}

export function TakeReview({ takes, isSaving, onSave, onRecordAgain }: TakeReviewProps): ReactNode {
  const styles = useStyles();
  const { showDialog } = useOverlay();
  const takeDiscard = useOperation(discardUnsavedTake);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedTake = takes.find(({ id }) => id === selectedId) ?? takes.at(-1);
  if (!selectedTake) return null;
  const hasSeveralTakes = takes.length > 1;
  const getTakeName = (take: VoiceTake): string => `Take ${takes.indexOf(take) + 1}`;

  const confirmDiscard = (): void =>
    showDialog({
      icon: 'trash',
      tone: 'danger',
      title: `Discard ${hasSeveralTakes ? getTakeName(selectedTake) : 'this recording'}?`,
      message: 'This can’t be undone.',
      actions: [
        { label: 'Discard', tone: 'danger', onPress: () => takeDiscard.mutate(selectedTake) },
      ],
      dismissLabel: 'Keep it',
    });

  return (
    <>
      {takes.map((take) => (
        <Card key={take.id} style={take === selectedTake && styles.selectedCard}>
          {hasSeveralTakes && (
            <Touchable
              role="radio"
              aria-checked={take === selectedTake}
              style={styles.option}
              onPress={() => setSelectedId(take.id)}
            >
              <Text variant="subheading">{getTakeName(take)}</Text>
              <SelectionIndicator isSelected={take === selectedTake} />
            </Touchable>
          )}
          <VoicePlayer item={{ ...take, caption: getTakeName(take) }} />
        </Card>
      ))}
      <Button
        label={hasSeveralTakes ? `Save ${getTakeName(selectedTake)}` : 'Save voice note'}
        isBusy={isSaving}
        onPress={() => onSave(selectedTake, getTakeName(selectedTake))}
      />
      <View style={styles.actions}>
        <Button
          label="Record again"
          icon="retry"
          tone="neutral"
          disabled={isSaving}
          style={styles.action}
          onPress={onRecordAgain}
        />
        <Button
          label="Discard"
          icon="trash"
          tone="neutral"
          disabled={isSaving}
          style={styles.action}
          onPress={confirmDiscard}
        />
      </View>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  selectedCard: { borderColor: colors.accentBorder, backgroundColor: colors.accentSurface },
  option: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -10,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  action: { flexGrow: 1, minWidth: '45%' },
}));
