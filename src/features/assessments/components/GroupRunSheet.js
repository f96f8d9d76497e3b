import { FlatList, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useGridTexts } from '../../../components/numberGrid/useNumberGrid';
import { Sheet } from '../../../components/overlay/Sheet';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook, radii, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { hasFreeAttempt, MAX_ATTEMPT_COUNT, parseAttemptKey } from '../attemptCells';
import { ElapsedTime } from './ElapsedTime';

function FinishedTile({ name, timeText, onUndo }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, styles.finishedTile]}>
      <View style={styles.texts}>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="bodyStrong" color="accentText" isTabular>
          {timeText}
        </AppText>
      </View>
      <IconButton icon="undo" variant="plain" label={`Undo the time of ${name}`} onPress={onUndo} />
    </View>
  );
}

function RunnerTile({ row, type, texts, stopwatch: { run, recordFinish, undoFinish } }) {
  const styles = useStyles();
  const key = run?.recordedKeys.find(other => parseAttemptKey(other).playerId === row.id);
  if (key) {
    return <FinishedTile name={row.name} timeText={texts[key]} onUndo={() => undoFinish(key)} />;
  }
  const canFinish = hasFreeAttempt(texts, { playerId: row.id, typeId: type.id });
  return (
    <Touchable
      label={`${row.name} finished`}
      isDisabled={!run || !canFinish}
      onPress={() => recordFinish(row.id)}
      style={styles.tile}
    >
      <AppText variant="labelStrong" numberOfLines={2} style={styles.texts}>
        {joinDetails(row.name, !canFinish && `has ${MAX_ATTEMPT_COUNT} attempts`)}
      </AppText>
    </Touchable>
  );
}

/** Times the players of `grid` on `type` from one start. The tiles keep their positions. */
export function GroupRunSheet({ grid, type, stopwatch, onEndRun, onClose }) {
  const styles = useStyles();
  const texts = useGridTexts(grid);
  const { run, startRun } = stopwatch;
  return (
    <Sheet
      hasList
      title={type.name}
      subtitle="Tap each player as they finish."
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
        numColumns={2}
        columnWrapperStyle={styles.tileRow}
        renderItem={({ item }) => (
          <RunnerTile row={item} type={type} texts={texts} stopwatch={stopwatch} />
        )}
      />
    </Sheet>
  );
}

const useStyles = createStyleHook(colors => ({
  tileRow: { justifyContent: 'space-between', marginBottom: 6 },
  tile: {
    alignItems: 'center',
    backgroundColor: colors.muted,
    borderRadius: radii.md,
    flexDirection: 'row',
    minHeight: 48,
    paddingLeft: spacing.md,
    width: '49%',
  },
  finishedTile: { backgroundColor: colors.accentTint },
  texts: { flex: 1 },
}));
