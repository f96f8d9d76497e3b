import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useConfirm } from '../../../components/overlay/OverlayProvider';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { formatCount, joinDetails } from '../../../utils/text';
import { useStopwatch } from '../useStopwatch';
import { AttemptBar } from './AttemptBar';
import { ElapsedTime } from './ElapsedTime';
import { GroupRunSheet } from './GroupRunSheet';

function RunningStopwatch({ stopwatch: { run, recordFinish, endRun }, onOpenGroupRun }) {
  const { player, type, startTime } = run;

  function stopRun() {
    recordFinish(player.id);
    endRun();
  }

  return (
    <View style={styles.running}>
      <View style={styles.texts}>
        <ElapsedTime startTime={startTime} variant="heading" color="accentText" />
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {joinDetails(player?.displayName ?? 'Group run', type.name)}
        </AppText>
      </View>
      {player && <IconButton icon="close" label="Cancel the stopwatch" onPress={endRun} />}
      <Button
        variant={player ? 'destructive' : 'secondary'}
        icon={player ? 'stop' : 'flag-checkered'}
        title={player ? 'Stop' : 'Finish line'}
        onPress={player ? stopRun : () => onOpenGroupRun(type)}
        style={styles.button}
      />
    </View>
  );
}

/** The row above the number keys: the running stopwatch, or else the focused cell's attempts. */
export function BatchToolbar({ form, grid, options }) {
  const confirm = useConfirm();
  const stopwatch = useStopwatch({ form, grid, options });
  const [groupRunType, setGroupRunType] = useState(null);
  const { run } = stopwatch;

  function openGroupRun(type) {
    Keyboard.dismiss();
    grid.clearFocus();
    setGroupRunType(type);
  }

  async function endGroupRun() {
    const runnerCount = grid.rows.length - run.recordedKeys.length;
    const isConfirmed =
      runnerCount <= 0 ||
      (await confirm({
        title: 'End the run?',
        message: `${formatCount(runnerCount, 'player')} will have no time from it. The other times are kept.`,
        confirmLabel: 'End it',
        cancelLabel: 'Keep timing',
      }));
    if (isConfirmed) {
      stopwatch.endRun();
      setGroupRunType(null);
    }
  }

  return (
    <>
      {run && <RunningStopwatch stopwatch={stopwatch} onOpenGroupRun={openGroupRun} />}
      {!run && grid.focusedCell && (
        <AttemptBar
          grid={grid}
          onStartStopwatch={stopwatch.startRun}
          onOpenGroupRun={openGroupRun}
        />
      )}
      {groupRunType && (
        <GroupRunSheet
          grid={grid}
          type={groupRunType}
          stopwatch={stopwatch}
          onEndRun={endGroupRun}
          onClose={() => setGroupRunType(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  running: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1 },
  button: { minHeight: MIN_TOUCH_SIZE },
});
