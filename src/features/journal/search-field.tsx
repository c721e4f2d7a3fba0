import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SEARCH_DEBOUNCE_MS } from '@/domain/search';
import { useFieldStyles } from '@/shared/components/field';
import { Icon } from '@/shared/components/icon';
import { IconButton } from '@/shared/components/icon-button';
import { TextInput } from '@/shared/components/text-input';
import { SPACING } from '@/shared/theme/metrics';

/** Calls `onSearch` once typing has paused. */
export function SearchField({ onSearch }: { onSearch: (query: string) => void }): ReactNode {
  const fieldStyles = useFieldStyles();
  const [query, setQuery] = useState('');
  const handleSearch = useEffectEvent(onSearch);

  useEffect(() => {
    const timer = setTimeout(() => handleSearch(query), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  return (
    <View style={[fieldStyles.control, styles.field]}>
      <Icon name="search" color="textMuted" />
      <TextInput
        role="searchbox"
        label="Search your words"
        placeholder="Search your words"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.4}
        value={query}
        style={styles.input}
        onChangeText={setQuery}
      />
      {query !== '' && (
        <IconButton icon="close" label="Clear search" tone="muted" onPress={() => setQuery('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: SPACING.gutter,
    paddingVertical: 0,
    paddingRight: 2,
  },
  input: { flex: 1, minWidth: 0, minHeight: 48 },
});
