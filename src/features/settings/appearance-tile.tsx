import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SelectionIndicator } from '@/shared/components/selection-indicator';
import { Text } from '@/shared/components/text';
import { Touchable } from '@/shared/components/touchable';
import type { ColorScheme } from '@/shared/theme/colors';
import { RADIUS, SPACING } from '@/shared/theme/metrics';
import { ColorSchemeContext, createStyleHook } from '@/shared/theme/theme';

interface AppearanceTileProps {
  label: string;
  /** The tile draws one miniature page per scheme, side by side. */
  colorSchemes: readonly ColorScheme[];
  isSelected: boolean;
  onPress: () => void;
}

function PageThumbnail(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <View style={styles.pageTitle} />
      <View style={styles.pageHero} />
      <View style={styles.pageCard} />
    </View>
  );
}

export function AppearanceTile({
  label,
  colorSchemes,
  isSelected,
  onPress,
}: AppearanceTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selectedTile]}
      onPress={onPress}
    >
      <View style={styles.thumbnails}>
        {colorSchemes.map((colorScheme) => (
          <ColorSchemeContext key={colorScheme} value={colorScheme}>
            <PageThumbnail />
          </ColorSchemeContext>
        ))}
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'accent' : 'textPrimary'}
        align="center"
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
      {isSelected && (
        <View style={styles.indicator}>
          <SelectionIndicator isSelected />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    flex: 1,
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.accent },
  thumbnails: {
    height: 60,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.border,
  },
  indicator: {
    position: 'absolute',
    top: 3,
    right: 3,
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  page: { flex: 1, gap: SPACING.xs, padding: SPACING.sm, backgroundColor: colors.background },
  pageTitle: { width: 20, height: 4, borderRadius: 2, backgroundColor: colors.textSecondary },
  pageHero: {
    flex: 1,
    borderTopRightRadius: 7,
    borderBottomLeftRadius: 7,
    backgroundColor: colors.accent,
  },
  pageCard: { height: 10, borderRadius: 3, backgroundColor: colors.border },
}));
