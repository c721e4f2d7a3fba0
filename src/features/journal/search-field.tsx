import { memo, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SEARCH_DEBOUNCE_MS, searchQuerySchema } from '@/domain/search';
import { useFieldStyles } from '@/shared/components/field';
import { Icon } from '@/shared/components/icon';
import { IconButton } from '@/shared/components/icon-button';
import { Notice } from '@/shared/components/notice';
import { TextInput } from '@/shared/components/text-input';
import { SPACING } from '@/shared/theme/metrics';

interface SearchFieldProps {
  /** Receives a valid query once typing has paused. Its identity must be stable. */
  onSearch: (query: string) => void;
}

export const SearchField = memo(function SearchField({ onSearch }: SearchFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const [query, setQuery] = useState('');
  const errorMessage = searchQuerySchema.safeParse(query).error?.issues[0]?.message;

  useEffect(() => {
    if (errorMessage !== undefined) return;
    const timer = setTimeout(() => onSearch(query), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query, errorMessage, onSearch]);

  return (
    <View style={styles.container}>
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
      {errorMessage !== undefined && <Notice title={errorMessage} />}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, marginHorizontal: SPACING.gutter },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 0,
    paddingRight: 2,
  },
  input: { flex: 1, minWidth: 0, minHeight: 48 },
});
