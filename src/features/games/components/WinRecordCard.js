import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { StatStrip } from '../../../components/StatStrip';
import { spacing } from '../../../theme';
import { formatPercent } from '../../../utils/numberFormatting';
import { formatCount } from '../../../utils/text';
import { computeRecord } from '../gameRecord';
import { FormGuide } from './FormGuide';
import { RecordBar } from './RecordBar';

function describeScoring(games, scoreUnit) {
  const scoredGames = games.filter(game => game.ourScore !== null && !game.isForfeit);
  if (scoreUnit === null || scoredGames.length === 0) {
    return formatCount(games.length, 'game');
  }
  const ourTotal = scoredGames.reduce((total, game) => total + game.ourScore, 0);
  const theirTotal = scoredGames.reduce((total, game) => total + game.theirScore, 0);
  const unit = ourTotal === 1 ? '' : ` ${scoreUnit}`;
  return `${ourTotal}${unit} for, ${theirTotal}\u00a0against`;
}

/** Summarizes `games`, which are ordered newest first. */
export function WinRecordCard({ games, scoreUnit }) {
  const record = computeRecord(games);
  return (
    <Card style={styles.card}>
      <StatStrip
        items={[
          { label: 'Won', value: record.winCount, color: 'accentText' },
          { label: 'Lost', value: record.lossCount },
          { label: 'Drawn', value: record.drawCount },
          { label: 'Win rate', value: formatPercent(record.winRate) },
        ]}
      />
      <RecordBar record={record} />
      <View style={styles.footer}>
        <AppText variant="detail" color="textSecondary" style={styles.scoring}>
          {describeScoring(games, scoreUnit)}
        </AppText>
        <FormGuide results={games.map(game => game.result).reverse()} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  footer: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  scoring: { flex: 1 },
});
