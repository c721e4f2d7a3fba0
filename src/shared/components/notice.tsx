import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/shared/hooks/use-announcement';
import type { IconName } from '@/shared/theme/icons';
import { RADIUS, SPACING } from '@/shared/theme/metrics';
import { useColors } from '@/shared/theme/theme';
import { TONE_COLORS } from '@/shared/theme/tones';

import { Icon } from './icon';
import { Text } from './text';

interface NoticeProps {
  title: string;
  message?: string;
  tone?: 'accent' | 'highlight' | 'danger';
  icon?: IconName;
}

/** An inline message that is announced when it appears. `children` are its actions. */
export function Notice({
  title,
  message,
  tone = 'highlight',
  icon = tone === 'danger' ? 'warning' : 'info',
  children,
}: PropsWithChildren<NoticeProps>): ReactNode {
  const colors = useColors();
  const { background, foreground } = TONE_COLORS[tone];
  useAnnouncement(message ? `${title}. ${message}` : title);
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View style={styles.row}>
        <Icon name={icon} color={foreground} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="caption" color={foreground}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md, padding: 14, borderRadius: RADIUS.control },
  row: { flexDirection: 'row', gap: 10 },
  texts: { flex: 1, gap: 2 },
});
