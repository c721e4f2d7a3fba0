import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/shared/components/card';
import { IconBadge } from '@/shared/components/icon-badge';
import { Text } from '@/shared/components/text';
import { formatFileSize } from '@/shared/format/size-format';

interface FileCardProps {
  file: { name: string; sizeBytes: number };
  isEncrypted: boolean;
}

export function FileCard({ file, isEncrypted }: FileCardProps): ReactNode {
  return (
    <Card accessible style={styles.card}>
      <IconBadge icon={isEncrypted ? 'lock' : 'document'} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{file.name}</Text>
        <Text variant="caption" color="textMuted">
          {formatFileSize(file.sizeBytes)} ·{' '}
          {isEncrypted ? 'Locked with a password' : 'No password'}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
});
