import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { filterByName } from '../utils/text';
import { AppText } from './AppText';
import { Divider } from './Card';
import { SearchField } from './SearchField';

/**
 * A search field above those of `items` whose `name` matches it. It fills its parent and scrolls
 * itself. Each item has a `key` or an `id`.
 *
 * @param renderHeading Receives the matching items, and returns an element shown above them.
 * @param emptyText Shown when `items` is empty.
 */
export function SearchableList({ items, searchLabel, renderItem, renderHeading, emptyText }) {
  const [searchText, setSearchText] = useState('');
  const matches = useMemo(() => filterByName(items, searchText), [items, searchText]);
  return (
    <View style={styles.list}>
      <SearchField label={searchLabel} value={searchText} onChangeText={setSearchText} />
      {renderHeading?.(matches)}
      <FlatList
        data={matches}
        keyExtractor={item => String(item.key ?? item.id)}
        renderItem={({ item }) => renderItem(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={styles.emptyText}>
            {items.length === 0 ? emptyText : 'No name matches. Try fewer letters.'}
          </AppText>
        }
        keyboardShouldPersistTaps="handled"
        windowSize={7}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: spacing.xs },
  emptyText: { paddingVertical: spacing.xxl },
});
