import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { QueryState } from '../../../components/QueryState';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { RouteName } from '../../../navigation/routeNames';
import { spacing } from '../../../theme';
import { NoAttendanceState } from '../components/emptyStates';
import { GapBanners } from '../dataQuality/GapBanners';
import { AdjustedList } from './AdjustedList';
import { getAttendanceGap } from './describeImpact';
import { useAdjustedRows } from './useAdjustedRows';
import { WithAndWithoutList } from './WithAndWithoutList';

function ViewChips({ isAdjusted, onChange }) {
  return (
    <View role="radiogroup" aria-label="Impact view" style={styles.chips}>
      <Chip
        role="radio"
        title="With and without"
        isSelected={!isAdjusted}
        onPress={() => onChange(false)}
      />
      <Chip role="radio" title="Adjusted" isSelected={isAdjusted} onPress={() => onChange(true)} />
    </View>
  );
}

export function ImpactView({ league, impact, games }) {
  const navigation = useNavigation();
  const [isAdjusted, setIsAdjusted] = useState(false);
  const { rows, adjustment, query } = useAdjustedRows(league.id, impact);

  if (impact.length === 0) {
    return <NoAttendanceState league={league} games={games} />;
  }

  const viewChips = <ViewChips isAdjusted={isAdjusted} onChange={setIsAdjusted} />;
  // The attendance gap is part of `adjustment`, so a claim is never shown before this warning.
  const attendanceGap = adjustment && getAttendanceGap(adjustment);
  const listProps = {
    rows,
    adjustment,
    gapBanners: attendanceGap && <GapBanners gaps={[attendanceGap]} games={games} />,
    onOpenPlayer: playerId =>
      navigation.navigate(RouteName.LEAGUE_PLAYER, { leagueId: league.id, playerId }),
  };

  return isAdjusted ? (
    <ScreenScrollView contentContainerStyle={styles.content}>
      {viewChips}
      <QueryState queries={[{ ...query, data: adjustment }]}>
        {() => <AdjustedList {...listProps} />}
      </QueryState>
    </ScreenScrollView>
  ) : (
    <WithAndWithoutList viewChips={viewChips} {...listProps} />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingTop: 0 },
  chips: { columnGap: spacing.sm, flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap' },
});
