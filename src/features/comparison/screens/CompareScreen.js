import { useState } from 'react';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card, RowCard } from '../../../components/Card';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { RouteName } from '../../../navigation/routeNames';
import { joinNames } from '../../../utils/text';
import { useGetRadarQuery } from '../comparisonApi';
import { ComparedPlayers } from '../components/ComparedPlayers';
import { MetricComparisonRow } from '../components/MetricComparisonRow';
import { OtherPlayerSheet } from '../components/OtherPlayerSheet';
import { RadarPanel } from '../components/RadarPanel';
import { buildRankingParams } from '../rankingParams';

function describeAddedPlayers({ addedPlayers }) {
  const names = joinNames(addedPlayers.map(player => player.name));
  const verb = addedPlayers.length === 1 ? 'is' : 'are';
  return `${names} ${verb} outside this group, and counted in it here so that equal results score the same.`;
}

export function CompareScreen({ navigation, route }) {
  const { playerId, otherPlayerId } = route.params;
  const radarQuery = useGetRadarQuery({ playerId, otherPlayerId });
  const [isChoosingPlayer, setIsChoosingPlayer] = useState(!otherPlayerId);

  function selectOtherPlayer(selectedId) {
    setIsChoosingPlayer(false);
    navigation.setParams({ otherPlayerId: selectedId });
  }

  function renderComparison(radar) {
    function openRanking(axis) {
      navigation.navigate(RouteName.METRIC_RANKING, buildRankingParams(radar, axis));
    }

    return (
      <>
        <ScreenScrollView>
          <ComparedPlayers radar={radar} onChoosePlayer={() => setIsChoosingPlayer(true)} />
          {radar.addedPlayers.length > 0 && <Banner message={describeAddedPlayers(radar)} />}
          <Card>
            <RadarPanel radar={radar} onAxisPress={openRanking} />
          </Card>
          <SectionHeading title="Latest results" />
          <AppText variant="detail" color="textSecondary">
            Each dot is a player, and better is to the right.
          </AppText>
          <RowCard>
            {radar.axes.map(axis => (
              <MetricComparisonRow
                key={axis.type.id}
                radar={radar}
                axis={axis}
                onPress={() => openRanking(axis)}
              />
            ))}
          </RowCard>
        </ScreenScrollView>
        {isChoosingPlayer && (
          <OtherPlayerSheet
            radar={radar}
            onSelect={selectOtherPlayer}
            onClose={() => setIsChoosingPlayer(false)}
          />
        )}
      </>
    );
  }

  return (
    <Screen title="Compare">
      <QueryState queries={[radarQuery]}>{renderComparison}</QueryState>
    </Screen>
  );
}
