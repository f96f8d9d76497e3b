import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { SectionHeading } from '../../../../components/SectionHeading';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { Key, KeyRow } from '../keys/Key';
import { formatPeriod } from '../log/describeStep';
import { formatClockTime } from '../log/gameClock';
import { useClockTime } from '../useClockTime';
import { TimeKeys } from './TimeKeys';

const MINUTE_MS = 60000;

const PERIOD_OPTIONS = [
  { value: 2, label: 'Halves', name: 'Half' },
  { value: 3, label: '3 periods', name: 'Period' },
  { value: 4, label: 'Quarters', name: 'Quarter' },
];

/** Corrects a clock that was started late or left running, and starts the next period. */
export function ClockPanel({ game, actions, onClose }) {
  const { periods } = game.format;
  const { period, periodStartTime } = game.replay.state;
  const periodTime = useClockTime(game.log.clock) - periodStartTime;
  const fullTime = Math.round(periods.minutes) * MINUTE_MS;

  function divideGame(count) {
    const { name } = PERIOD_OPTIONS.find(option => option.value === count);
    actions.setPeriods({ name, count, minutes: (periods.minutes * periods.count) / count });
  }

  function startNextPeriod() {
    actions.startNextPeriod();
    onClose();
  }

  return (
    <>
      <AppText variant="display" align="center" isTabular>
        {formatClockTime(periodTime)}
      </AppText>
      <SectionHeading title={`Correct the time · ${formatPeriod(period, periods)}`} />
      <TimeKeys onShift={offset => actions.setPeriodTime(Math.max(0, periodTime + offset))} />
      <KeyRow style={styles.row}>
        <Key
          title={`Set to ${formatClockTime(fullTime)}`}
          onPress={() => actions.setPeriodTime(fullTime)}
        />
      </KeyRow>
      {periods.count > 1 && (
        <SegmentedControl options={PERIOD_OPTIONS} value={periods.count} onChange={divideGame} />
      )}
      <Button
        title={`Go to ${formatPeriod(period + 1, periods).toLowerCase()}`}
        icon="skip-next"
        onPress={startNextPeriod}
      />
    </>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 48 } });
