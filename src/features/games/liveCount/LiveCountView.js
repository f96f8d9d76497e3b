import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { SectionHeading } from '../../../components/SectionHeading';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { getTeamLabel } from '../../leagues/teamName';
import { hasScoreUnit } from '../editor/gameFormValues';
import { ResultField } from '../editor/ResultField';
import { PlayerKeys } from './PlayerKeys';
import { ScoreSteppers } from './ScoreSteppers';
import { StatKeys } from './StatKeys';

function hasTerm(terms, statId) {
  return terms.some(term => term.statId === statId);
}

/** Whether `stat` is the attempts of a rate, whose successes are counted by another stat too. */
function isAttemptStat(stat, rates) {
  return rates.some(
    ({ isProportion, numeratorTerms, denominatorTerms }) =>
      isProportion &&
      hasTerm(denominatorTerms, stat.id) &&
      !numeratorTerms.some(term => hasTerm(denominatorTerms, term.statId)),
  );
}

/** The keys and `attendance` alternate, so that ticking a player never moves the next target. */
function TapPad({ control, stats, rates, attendees, attendance, onCount }) {
  const [selectedStat, setSelectedStat] = useState(stats.find(stat => stat.isScoring) ?? stats[0]);
  const [isChoosingPlayers, setIsChoosingPlayers] = useState(attendees.length === 0);

  if (isChoosingPlayers) {
    return (
      <>
        {attendance}
        <Button
          title="Start counting"
          icon="gesture-tap"
          variant="secondary"
          isDisabled={attendees.length === 0}
          onPress={() => setIsChoosingPlayers(false)}
        />
      </>
    );
  }
  const hint = isAttemptStat(selectedStat, rates) ? 'successful or not' : 'tap a player';
  return (
    <View style={styles.pad}>
      {stats.length > 1 && (
        <StatKeys stats={stats} selectedStat={selectedStat} onSelect={setSelectedStat} />
      )}
      <SectionHeading title={joinDetails(selectedStat.name, hint)} />
      <PlayerKeys control={control} players={attendees} stat={selectedStat} onCount={onCount} />
      <Button
        title="Change who played"
        icon="account-edit-outline"
        variant="text"
        onPress={() => setIsChoosingPlayers(true)}
      />
    </View>
  );
}

/** The game form as a tap pad. `attendance` is the AttendanceField. */
export function LiveCountView({ form: { control }, league, attendees, liveCount, attendance }) {
  const countStats = league.enabledStats.filter(stat => stat.valueType === 'count');
  return (
    <>
      {hasScoreUnit(league) ? (
        <ScoreSteppers
          control={control}
          teamName={getTeamLabel(league)}
          onStep={liveCount.stepScore}
        />
      ) : (
        <ResultField control={control} />
      )}
      {countStats.length > 0 ? (
        <TapPad
          control={control}
          stats={countStats}
          rates={league.rates}
          attendees={attendees}
          attendance={attendance}
          onCount={liveCount.countStat}
        />
      ) : (
        <AppText variant="label" color="textSecondary">
          This league has no stats to count. Enter times and measurements in Details.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ pad: { gap: spacing.sm } });
