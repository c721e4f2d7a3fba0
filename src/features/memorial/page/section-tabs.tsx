import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatNumber } from '@/domain/text';
import { Text } from '@/shared/components/text';
import { Touchable } from '@/shared/components/touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/shared/theme/metrics';
import { createStyleHook } from '@/shared/theme/theme';

const SECTIONS = [
  { name: 'memories', label: 'Memories' },
  { name: 'journal', label: 'Entries' },
] as const;

export type SectionName = (typeof SECTIONS)[number]['name'];

export interface SectionTabsProps {
  sectionName: SectionName;
  /** Includes the memories in albums, as the count on the loved one's card does. */
  memoryCount: number;
  onSectionChange: (sectionName: SectionName) => void;
}

export function SectionTabs({
  sectionName,
  memoryCount,
  onSectionChange,
}: SectionTabsProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {SECTIONS.map(({ name, label }) => {
        const isSelected = name === sectionName;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selectedTab]}
            onPress={() => onSectionChange(name)}
          >
            <Text
              variant="heading"
              color={isSelected ? 'textPrimary' : 'textMuted'}
              maxFontSizeMultiplier={1.3}
            >
              {label}
              {name === 'memories' && memoryCount > 0 && (
                <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
                  {`  ${formatNumber(memoryCount)}`}
                </Text>
              )}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    gap: SPACING.xl,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginBottom: -1,
    paddingTop: SPACING.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { borderBottomColor: colors.highlight },
}));
