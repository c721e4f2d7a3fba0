import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/shared/components/card';
import { IconBadge } from '@/shared/components/icon-badge';
import { Text } from '@/shared/components/text';
import { formatFileSize } from '@/shared/format/size-format';

/** Keeps the date in a file name on one line. */
const NON_BREAKING_HYPHEN = '\u2011';

interface FileCardProps {
  file: { name: string; sizeBytes: number };
  isEncrypted: boolean;
}

/** `children` are the buttons at its right. */
export function FileCard({
  file,
  isEncrypted,
  children,
}: PropsWithChildren<FileCardProps>): ReactNode {
  return (
    <Card style={styles.card}>
      <IconBadge icon={isEncrypted ? 'lock' : 'document'} />
      <View accessible style={styles.texts}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.4}>
          {file.name.replaceAll('-', NON_BREAKING_HYPHEN)}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatFileSize(file.sizeBytes)} · {isEncrypted ? 'Locked' : 'No password'}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
});
