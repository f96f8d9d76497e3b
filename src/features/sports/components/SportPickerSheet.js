import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { CheckRow } from '../../../components/CheckRow';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/overlay/Sheet';
import { SearchField } from '../../../components/SearchField';
import { SectionHeading } from '../../../components/SectionHeading';
import { RouteName } from '../../../navigation/routeNames';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/text';
import { groupSportsByFamily, searchSports } from '../sportSearch';
import { SportTile } from './SportTile';

function CustomSportRow({ sport, isSelected, onSelect, onEdit }) {
  return (
    <View style={styles.customRow}>
      <CheckRow
        role="radio"
        label={sport.name}
        title={sport.name}
        detail={formatCount(sport.stats.length, 'stat')}
        leading={<Avatar icon={sport.icon} />}
        isChecked={isSelected}
        onPress={onSelect}
        style={styles.fill}
      />
      <IconButton icon="pencil-outline" label={`Edit ${sport.name}`} onPress={onEdit} />
    </View>
  );
}

/** A searchable choice of one of `sports`, which also leads to the custom sport editor. */
export function SportPickerSheet({ sports, selectedId, onSelect, onClose }) {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');

  function selectSport(sport) {
    onClose();
    onSelect(sport);
  }

  function openEditor(params) {
    onClose();
    navigation.navigate(RouteName.SPORT_EDITOR, params);
  }

  function renderSport(sport) {
    const isSelected = sport.id === selectedId;
    return sport.isCustom ? (
      <CustomSportRow
        key={sport.id}
        sport={sport}
        isSelected={isSelected}
        onSelect={() => selectSport(sport)}
        onEdit={() => openEditor({ sportId: sport.id })}
      />
    ) : (
      <SportTile
        key={sport.id}
        sport={sport}
        isSelected={isSelected}
        onPress={() => selectSport(sport)}
      />
    );
  }

  const families = groupSportsByFamily(searchSports(sports, searchText));
  const initialName = families.length === 0 ? searchText : '';
  return (
    <Sheet
      title="Choose a sport"
      hasList
      onClose={onClose}
      footer={
        <Button
          title="Create a custom sport"
          icon="plus"
          variant="dashed"
          onPress={() => openEditor({ initialName })}
        />
      }
    >
      <SearchField
        label="Search sports"
        placeholder={`Search ${sports.length} sports`}
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlatList
        data={families}
        keyExtractor={family => family.name}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        initialNumToRender={4}
        renderItem={({ item: family }) => (
          <>
            <SectionHeading title={family.name} />
            <View style={styles.grid}>{family.sports.map(renderSport)}</View>
          </>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No sport by that name"
            message="Check the spelling, or create it with your own stats."
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: spacing.xs },
  customRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, width: '100%' },
  fill: { flex: 1 },
});
