import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card, Divider } from '../../../components/Card';
import { StatStrip } from '../../../components/StatStrip';
import { spacing } from '../../../theme';
import { FormGuide } from '../../games/components/FormGuide';
import { RESULT_VERBS } from '../../games/gameOutcome';

function describeStreak({ result, length }) {
  return `${RESULT_VERBS[result]} the last ${length === 1 ? 'game' : length}`;
}

/** `games` are given newest first. */
export function StreaksCard({ streaks, games }) {
  return (
    <Card style={styles.card}>
      <View style={styles.form}>
        <AppText variant="bodyStrong" style={styles.currentStreak}>
          {describeStreak(streaks.current)}
        </AppText>
        <FormGuide results={games.map(game => game.result).reverse()} />
      </View>
      <Divider />
      <StatStrip
        items={[
          { label: 'Longest\nwinning run', value: streaks.longestWinning },
          { label: 'Longest\nunbeaten run', value: streaks.longestUnbeaten },
          { label: 'Longest\nlosing run', value: streaks.longestLosing },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  form: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  currentStreak: { flex: 1 },
});
