import type { ReactNode } from 'react';

import type { MemoryItem } from '@/domain/memory-item';
import { VoicePlayer } from '@/features/voice/voice-player';
import { Card } from '@/shared/components/card';
import { createStyleHook } from '@/shared/theme/theme';

import { CardFooter } from './card-footer';

export function VoiceMemoryCard({ item }: { item: MemoryItem }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <VoicePlayer item={item} />
      <CardFooter item={item} />
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { borderColor: colors.accentBorder, backgroundColor: colors.accentSurface },
}));
