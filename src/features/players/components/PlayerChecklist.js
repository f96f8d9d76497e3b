import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { CheckRow } from '../../../components/CheckRow';
import { SearchField } from '../../../components/SearchField';
import { SectionHeading } from '../../../components/SectionHeading';
import { spacing } from '../../../theme';
import { toggleItem, hasEveryItem, toggleItems } from '../../../utils/collections';
import { filterByName, joinDetails } from '../../../utils/text';
import { formatPositions } from '../positions';

/**
 * A searchable multi-select that fills its parent and scrolls itself. "Select all" applies to the
 * players that match the search.
 */
export function PlayerChecklist({ players, selectedIds, onChange }) {
  const [searchText, setSearchText] = useState('');
  const matches = useMemo(() => filterByName(players, searchText), [players, searchText]);
  const matchIds = matches.map(player => player.id);

  function renderPlayer({ item: player }) {
    return (
      <CheckRow
        label={player.name}
        title={player.name}
        detail={joinDetails(formatPositions(player), !player.active && 'Inactive')}
        leading={<Avatar name={player.name} />}
        isChecked={selectedIds.includes(player.id)}
        onPress={() => onChange(toggleItem(selectedIds, player.id))}
      />
    );
  }

  return (
    <View style={styles.checklist}>
      <SearchField label="Search players" value={searchText} onChangeText={setSearchText} />
      <SectionHeading title={`${selectedIds.length} selected`}>
        <Button
          variant="text"
          title={hasEveryItem(selectedIds, matchIds) ? 'Clear all' : 'Select all'}
          isDisabled={matches.length === 0}
          onPress={() => onChange(toggleItems(selectedIds, matchIds))}
        />
      </SectionHeading>
      <FlatList
        data={matches}
        renderItem={renderPlayer}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={styles.emptyText}>
            {players.length === 0 ? 'No players yet.' : 'No player has that name.'}
          </AppText>
        }
        keyboardShouldPersistTaps="handled"
        windowSize={7}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  checklist: { flex: 1 },
  emptyText: { paddingVertical: spacing.xxl },
});
