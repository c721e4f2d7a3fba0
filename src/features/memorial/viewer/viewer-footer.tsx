import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PhotoItem } from '@/domain/memory-item';
import { useAddedDateText } from '@/features/memorial/memories/use-added-date-text';
import { IconButton } from '@/shared/components/icon-button';
import { Text } from '@/shared/components/text';
import { SPACING } from '@/shared/theme/metrics';

interface ViewerFooterProps {
  photo: PhotoItem;
  index: number;
  photoCount: number;
  onIndexChange: (index: number) => void;
}

/** The caption and date, between buttons that do what a swipe does. */
export function ViewerFooter({
  photo,
  index,
  photoCount,
  onIndexChange,
}: ViewerFooterProps): ReactNode {
  const insets = useSafeAreaInsets();
  const addedDateText = useAddedDateText(photo.createdAt);
  return (
    <View style={[styles.footer, { marginBottom: insets.bottom }]}>
      <IconButton
        icon="chevronLeft"
        label="Previous photo"
        tone="muted"
        disabled={index === 0}
        onPress={() => onIndexChange(index - 1)}
      />
      <ScrollView
        key={photo.id}
        tabIndex={0}
        style={styles.scrollView}
        contentContainerStyle={styles.texts}
      >
        {photo.caption !== '' && (
          <Text variant="quote" align="center" maxFontSizeMultiplier={1.4}>
            {photo.caption}
          </Text>
        )}
        <Text variant="mono" color="textMuted" align="center">
          {addedDateText}
        </Text>
      </ScrollView>
      <IconButton
        icon="chevronRight"
        label="Next photo"
        tone="muted"
        disabled={index === photoCount - 1}
        onPress={() => onIndexChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the photo still when the caption changes.
  footer: {
    height: 132,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
  },
  scrollView: { flex: 1, alignSelf: 'stretch' },
  texts: { flexGrow: 1, justifyContent: 'center', gap: 6, paddingVertical: SPACING.md },
});
