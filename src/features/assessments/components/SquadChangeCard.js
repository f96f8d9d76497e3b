import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card, Divider } from '../../../components/Card';
import { StatStrip } from '../../../components/StatStrip';
import { MIN_CHANGE_COUNT } from '../../../statistics/measurementError';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/text';
import { Verdict } from '../dayReport';
import { describeChange } from '../formatResult';
import { describeSquadBounds, formatVerdict, VERDICT_COLORS } from '../reportTexts';

function SquadChange({ report, decimalCount }) {
  const { type, squadChange, squadVerdict } = report;
  const isUnclear = squadVerdict === Verdict.WITHIN_NOISE;
  return (
    <View accessible>
      <AppText variant="detail" color="textSecondary">
        Squad average, since each one’s last test
      </AppText>
      <AppText variant="hero" color={isUnclear ? 'text' : VERDICT_COLORS[squadVerdict]}>
        {describeChange(squadChange.estimate, type, decimalCount)}
      </AppText>
      <AppText variant="detail" color="textSecondary">
        95% CI {describeSquadBounds(report, decimalCount)}
        {isUnclear && '. Could be chance.'}
      </AppText>
    </View>
  );
}

function MissingSquadChange({ changeCount }) {
  return (
    <View accessible>
      <AppText variant="subheading">
        {changeCount === 0 ? 'A starting point' : 'Too few for a squad average'}
      </AppText>
      <AppText variant="detail" color="textSecondary">
        {changeCount === 0
          ? 'Nobody here has an earlier result. Retest in a few weeks to see who improved.'
          : `It takes ${MIN_CHANGE_COUNT} players with an earlier result, and this day has ${formatCount(changeCount, 'player')}.`}
      </AppText>
    </View>
  );
}

function VerdictCounts({ report: { type, rows } }) {
  const countRows = verdict => rows.filter(row => row.verdict === verdict).length;
  return (
    <StatStrip
      valueVariant="heading"
      items={[
        { label: formatVerdict(Verdict.BETTER, type), value: countRows(Verdict.BETTER) },
        { label: 'No clear change', value: countRows(Verdict.WITHIN_NOISE) },
        { label: formatVerdict(Verdict.WORSE, type), value: countRows(Verdict.WORSE) },
      ]}
    />
  );
}

/** The squad's change in `report`, and how many players had each verdict. */
export function SquadChangeCard({ report, decimalCount }) {
  const changeCount = report.rows.filter(row => row.change !== null).length;
  const isJudged = changeCount > 0 && !report.type.isNeutral;
  return (
    <Card style={styles.card}>
      {report.squadChange ? (
        <SquadChange report={report} decimalCount={decimalCount} />
      ) : (
        <MissingSquadChange changeCount={changeCount} />
      )}
      {isJudged && <Divider />}
      {isJudged && report.noiseThreshold !== null && <VerdictCounts report={report} />}
      {isJudged && report.noiseThreshold === null && (
        <AppText variant="detail" color="textSecondary">
          No verdicts yet. Record repeated attempts, and the report can tell a real change from
          normal variation.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
