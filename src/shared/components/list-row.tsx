import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/shared/theme/colors';
import type { IconName } from '@/shared/theme/icons';
import { SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps extends Partial<TouchableProps> {
  label: string;
  description?: string;
  value?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Replaces the chevron of a pressable row. `null` removes it. */
  accessory?: ReactNode;
  isDestructive?: boolean;
}

/** A row of a `RowGroup`. It is read-only without `onPress`. */
export function ListRow({
  label,
  description,
  value,
  icon,
  iconColor = 'accent',
  isDestructive,
  onPress,
  accessory = onPress && <Icon name="chevronRight" size={20} color="textMuted" />,
  ...props
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : iconColor} />}
      <View style={styles.texts}>
        <View style={styles.labelLine}>
          <Text color={isDestructive ? 'danger' : 'textPrimary'} style={styles.label}>
            {label}
          </Text>
          {value !== undefined && (
            <Text variant="caption" color="textMuted">
              {value}
            </Text>
          )}
        </View>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {accessory}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} onPress={onPress} {...props}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  texts: { flex: 1 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  label: { maxWidth: '100%' },
}));
