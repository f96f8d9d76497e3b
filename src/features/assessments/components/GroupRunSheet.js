import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useGridTexts } from '../../../components/numberGrid/useNumberGrid';
import { Sheet } from '../../../components/overlay/Sheet';
import { spacing } from '../../../theme';
import { hasFreeAttempt, MAX_ATTEMPT_COUNT, parseAttemptKey } from '../attemptCells';
import { ElapsedTime } from './ElapsedTime';

function RunnerRow({ row, type, texts, stopwatch: { run, recordFinish, undoFinish } }) {
  const recordedKey = run?.recordedKeys.find(key => parseAttemptKey(key).playerId === row.id);
  if (recordedKey) {
    return (
      <ListRow
        title={row.name}
        leading={<Icon name="flag-checkered" color="accentText" />}
        trailing={
          <>
            <AppText variant="subheading" color="accentText" isTabular>
              {texts[recordedKey]}
            </AppText>
            <IconButton
              icon="undo"
              variant="plain"
              label={`Undo the time of ${row.name}`}
              onPress={() => undoFinish(recordedKey)}
            />
          </>
        }
        style={styles.row}
      />
    );
  }
  const canFinish = hasFreeAttempt(texts, { playerId: row.id, typeId: type.id });
  return (
    <ListRow
      label={`${row.name} finished`}
      title={row.name}
      detail={!canFinish && `Already has ${MAX_ATTEMPT_COUNT} attempts`}
      leading={<Icon name="run" color="textSecondary" />}
      trailing={null}
      isDisabled={!run || !canFinish}
      onPress={() => recordFinish(row.id)}
      style={styles.row}
    />
  );
}

/** Times the players of `grid` on `type` from one start. The rows stay in order as they finish. */
export function GroupRunSheet({ grid, type, stopwatch, onEndRun, onClose }) {
  const texts = useGridTexts(grid);
  const { run, startRun } = stopwatch;
  return (
    <Sheet
      hasList
      title={type.name}
      subtitle="Start once, then tap each player as they finish."
      onClose={onClose}
      footer={
        run ? (
          <Button variant="secondary" icon="stop" title="End the run" onPress={onEndRun} />
        ) : (
          <Button icon="play" title="Start" onPress={() => startRun({ typeId: type.id })} />
        )
      }
    >
      <View>
        <ElapsedTime startTime={run?.startTime} variant="display" align="center" />
        <AppText variant="detail" color="textSecondary" align="center">
          {run ? `${run.recordedKeys.length} of ${grid.rows.length} finished` : 'Ready'}
        </AppText>
      </View>
      <FlatList
        data={grid.rows}
        initialNumToRender={15}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <RunnerRow row={item} type={type} texts={texts} stopwatch={stopwatch} />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.xs } });
