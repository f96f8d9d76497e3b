import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { useConfirm, useToast } from '../../../components/overlay/OverlayProvider';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { RouteName } from '../../../navigation/routeNames';
import { SCREEN_GUTTER, spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { formatCount, joinDetails } from '../../../utils/text';
import {
  useDeleteTestingDayMutation,
  useGetDayReportQuery,
  useGetTestingDayQuery,
} from '../assessmentsApi';
import { formatPlayerNames } from '../batchDialogs';
import { DayReport } from '../components/DayReport';
import { formatDistinctName } from '../formatResult';

const TITLE = 'Testing day';

function DeleteDayButton({ day: { date, playerIds, resultCount, players } }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const runWrite = useWriteAction();
  const [deleteTestingDay] = useDeleteTestingDayMutation();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete this testing day?',
      message: `This deletes ${formatCount(resultCount, 'result')} of ${formatPlayerNames(players)} on ${formatDate(date)}. It can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await runWrite(deleteTestingDay({ date, playerIds })))) {
      showToast({ message: 'Testing day deleted' });
      navigation.goBack();
    }
  }

  return (
    <Button
      variant="destructive"
      icon="trash-can-outline"
      title="Delete testing day"
      onPress={confirmDeletion}
      style={styles.deleteButton}
    />
  );
}

function TestingDay({ day }) {
  const navigation = useNavigation();
  const { date, playerIds, players, types } = day;
  const [selectedTypeId, setSelectedTypeId] = useState(null);
  const type = types.find(({ id }) => id === selectedTypeId) ?? types[0];
  const reportQuery = useGetDayReportQuery({ date, playerIds, typeId: type.id });

  function startRetest() {
    navigation.navigate(RouteName.BATCH_ENTRY, {
      playerIds: players.filter(player => player.active).map(player => player.id),
      typeIds: types.map(({ id }) => id),
    });
  }

  return (
    <Screen
      title={TITLE}
      subtitle={joinDetails(formatDate(date), formatCount(players.length, 'player'))}
      actions={
        <>
          <IconButton
            icon="export-variant"
            label="Share report"
            onPress={() =>
              navigation.navigate(RouteName.SHARE_TESTING_DAY, { date, playerIds, typeId: type.id })
            }
          />
          <IconButton
            icon="pencil-outline"
            label="Edit testing day"
            onPress={() =>
              navigation.navigate(RouteName.BATCH_ENTRY, { storedDate: date, playerIds })
            }
          />
        </>
      }
    >
      <View style={styles.toolbar}>
        <ChipRow>
          {types.map(other => (
            <Chip
              key={other.id}
              role="radio"
              title={formatDistinctName(other, types)}
              isSelected={other === type}
              onPress={() => setSelectedTypeId(other.id)}
            />
          ))}
        </ChipRow>
      </View>
      <View style={styles.report}>
        <QueryState queries={[reportQuery]}>
          {report => (
            <DayReport
              key={report.type.id}
              report={report}
              footer={<DeleteDayButton day={day} />}
            />
          )}
        </QueryState>
      </View>
      <BottomBar>
        <Button icon="repeat" title="Retest" onPress={startRetest} />
      </BottomBar>
    </Screen>
  );
}

/** The report of the testing day `route.params`, which is `{date, playerIds}`. */
export function TestingDayScreen({ route }) {
  return (
    <QueryState queries={[useGetTestingDayQuery(route.params)]} screenTitle={TITLE}>
      {day => <TestingDay day={day} />}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SCREEN_GUTTER },
  report: { flex: 1 },
  deleteButton: { marginTop: spacing.xl },
});
