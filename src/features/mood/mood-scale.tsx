import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MOOD_LABELS } from '@/content/labels';
import { MOOD_SCORES, type MoodScore } from '@/domain/mood-log';
import { Icon } from '@/shared/components/icon';
import { Text } from '@/shared/components/text';
import { Touchable } from '@/shared/components/touchable';
import { RADIUS } from '@/shared/theme/metrics';
import { createStyleHook, useColors } from '@/shared/theme/theme';

import { getMoodToken } from './mood-options';

interface MoodScaleProps {
  selectedScore: MoodScore | undefined;
  onSelect: (score: MoodScore) => void;
}

export function MoodScale({ selectedScore, onSelect }: MoodScaleProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label="Mood" style={styles.scale}>
      {MOOD_SCORES.map((score) => {
        const token = getMoodToken(score);
        const isSelected = score === selectedScore;
        return (
          <Touchable
            key={score}
            role="radio"
            aria-checked={isSelected}
            style={styles.option}
            onPress={() => onSelect(score)}
          >
            <View
              style={[
                styles.disc,
                isSelected && { backgroundColor: colors[token], borderColor: colors[token] },
              ]}
            >
              <Icon name={token} size={25} color={isSelected ? 'onAccent' : token} />
            </View>
            <Text
              variant={isSelected ? 'labelStrong' : 'label'}
              color={isSelected ? 'textPrimary' : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={1.2}
            >
              {MOOD_LABELS[score]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  scale: { flexDirection: 'row', marginHorizontal: -9 },
  option: { flex: 1, alignItems: 'center', gap: 6 },
  disc: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
