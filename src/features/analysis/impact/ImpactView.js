import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { OptionSheet } from '../../../components/overlay/OptionSheet';
import { ScreenList } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { RouteName } from '../../../navigation/routeNames';
import { spacing } from '../../../theme';
import { sortByName } from '../../../utils/text';
import { NoAttendanceState } from '../components/emptyStates';
import { GapType } from '../dataQuality/findDataGaps';
import { GapBanners } from '../dataQuality/GapBanners';
import { summarizeImpact } from './describeImpact';
import { ImpactCard } from './ImpactCard';

const SORT_OPTIONS = [
  { value: 'difference', label: 'Difference', detail: 'Highest first', sortRows: rows => rows },
  {
    value: 'games',
    label: 'Games',
    detail: 'Most played first',
    sortRows: rows =>
      sortByName(rows).sort((left, right) => right.gameCountWith - left.gameCountWith),
  },
  { value: 'name', label: 'Name', detail: 'A to Z', sortRows: sortByName },
];

export function ImpactView({ league, impact, games, gaps }) {
  const navigation = useNavigation();
  const [sortName, setSortName] = useState('difference');
  const [isSortSheetVisible, setIsSortSheetVisible] = useState(false);
  const sortOption = SORT_OPTIONS.find(option => option.value === sortName);

  if (impact.length === 0) {
    return <NoAttendanceState league={league} games={games} />;
  }

  const header = (
    <View>
      <SectionHeading title="Win rate with and without">
        <Button
          variant="text"
          icon="sort"
          title={sortOption.label}
          label={`Sort by: ${sortOption.label}`}
          onPress={() => setIsSortSheetVisible(true)}
        />
      </SectionHeading>
      <View style={styles.notices}>
        <AppText variant="detail" color="textSecondary">
          {summarizeImpact(impact)}
        </AppText>
        <GapBanners gaps={gaps.filter(gap => gap.type === GapType.NO_ATTENDANCE)} games={games} />
      </View>
    </View>
  );

  return (
    <>
      <ScreenList
        data={sortOption.sortRows(impact)}
        keyExtractor={row => String(row.playerId)}
        initialNumToRender={3}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <ImpactCard
            row={item}
            onPress={() =>
              navigation.navigate(RouteName.LEAGUE_PLAYER, {
                leagueId: league.id,
                playerId: item.playerId,
              })
            }
          />
        )}
      />
      <OptionSheet
        title="Sort players by"
        isVisible={isSortSheetVisible}
        options={SORT_OPTIONS}
        value={sortName}
        onSelect={setSortName}
        onClose={() => setIsSortSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 0 },
  notices: { gap: spacing.sm },
});
