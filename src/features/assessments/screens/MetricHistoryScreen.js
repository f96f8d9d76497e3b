import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { RouteName } from '../../../navigation/routeNames';
import { SCREEN_GUTTER } from '../../../theme';
import { useGetPlayerQuery } from '../../players/playersApi';
import { useGetPersonalBestsQuery } from '../assessmentsApi';
import { MetricResultList, DayResultsList } from '../components/HistoryList';
import { formatTypeLabel } from '../formatResult';
import { useResultEditor } from '../useResultEditor';

function ResultHistory({ playerId, personalBests, initialTypeId }) {
  const [typeId, setTypeId] = useState(initialTypeId);
  const { editResult, resultEditor } = useResultEditor();
  const selectedBest = personalBests.find(personalBest => personalBest.typeId === typeId);
  // The initial type comes first, so that its chip is visible without scrolling.
  const types = personalBests
    .map(({ type }) => type)
    .sort((left, right) => (right.id === initialTypeId) - (left.id === initialTypeId));

  return (
    <>
      <View style={styles.toolbar}>
        <ChipRow>
          <Chip
            role="radio"
            title="All"
            isSelected={!selectedBest}
            onPress={() => setTypeId(null)}
          />
          {types.map(type => (
            <Chip
              key={type.id}
              role="radio"
              title={formatTypeLabel(type)}
              isSelected={type.id === typeId}
              onPress={() => setTypeId(type.id)}
            />
          ))}
        </ChipRow>
      </View>
      {selectedBest ? (
        <MetricResultList
          key={typeId}
          playerId={playerId}
          personalBest={selectedBest}
          onEditResult={editResult}
        />
      ) : (
        <DayResultsList personalBests={personalBests} onEditResult={editResult} />
      )}
      {resultEditor}
    </>
  );
}

/** Shows the chart and results of `typeId`, or every result by date without it. */
export function MetricHistoryScreen({ navigation, route }) {
  const { playerId, typeId } = route.params;
  const queries = [useGetPlayerQuery(playerId), useGetPersonalBestsQuery(playerId)];
  return (
    <QueryState queries={queries} screenTitle="History">
      {(player, personalBests) => (
        <Screen title="History" subtitle={player.name}>
          {personalBests.length > 0 ? (
            <ResultHistory
              playerId={playerId}
              personalBests={personalBests}
              initialTypeId={typeId}
            />
          ) : (
            <EmptyState
              icon="chart-line"
              title="No results yet"
              message="Each result you record appears here, with a chart of the progress."
            >
              <Button
                title="Record assessments"
                onPress={() =>
                  navigation.navigate(RouteName.BATCH_ENTRY, {
                    playerIds: [playerId],
                    typeIds: typeId ? [typeId] : [],
                  })
                }
              />
            </EmptyState>
          )}
        </Screen>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ toolbar: { paddingHorizontal: SCREEN_GUTTER } });
