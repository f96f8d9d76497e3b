import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SectionHeading } from '../../../components/SectionHeading';
import { spacing } from '../../../theme';
import { hasScoreUnit } from '../editor/gameFormValues';
import { ResultField } from '../editor/ResultField';
import { PlayerKeys } from './PlayerKeys';
import { ScoreSteppers } from './ScoreSteppers';
import { StatKeys } from './StatKeys';

function Hint({ children }) {
  return (
    <AppText variant="label" color="textSecondary">
      {children}
    </AppText>
  );
}

function TapPad({ control, league, attendees, onCount }) {
  const stats = league.enabledStats.filter(stat => stat.valueType === 'count');
  const [selectedStat, setSelectedStat] = useState(stats.find(stat => stat.isScoring) ?? stats[0]);
  if (stats.length === 0) {
    return <Hint>This league has no stats to count. Enter times and measurements in Details.</Hint>;
  }
  if (attendees.length === 0) {
    return <Hint>Tick who is playing. Then tap a stat and a player to count it.</Hint>;
  }
  return (
    <View style={styles.pad}>
      <StatKeys stats={stats} selectedStat={selectedStat} onSelect={setSelectedStat} />
      <SectionHeading title={`${selectedStat.name} · tap a player`} />
      <PlayerKeys control={control} players={attendees} stat={selectedStat} onCount={onCount} />
    </View>
  );
}

/** The game form as a tap pad. `attendance` is the AttendanceField, for a late arrival. */
export function LiveCountView({ form, league, attendees, liveCount, attendance }) {
  const { control } = form;
  return (
    <>
      {hasScoreUnit(league) ? (
        <ScoreSteppers control={control} onStep={liveCount.stepScore} />
      ) : (
        <ResultField control={control} />
      )}
      <TapPad
        control={control}
        league={league}
        attendees={attendees}
        onCount={liveCount.countStat}
      />
      {attendance}
    </>
  );
}

const styles = StyleSheet.create({ pad: { gap: spacing.sm } });
