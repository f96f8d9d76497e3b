import { StyleSheet } from 'react-native';
import { Card, Divider } from '../../../components/Card';
import { StatStrip } from '../../../components/StatStrip';
import { spacing } from '../../../theme';
import { Note, WarningNotes } from '../components/Note';
import { RateRow } from '../components/RateRow';

export function WinRateCard({ summary: { record, winRate, warnings } }) {
  return (
    <Card style={styles.card}>
      <StatStrip
        items={[
          { label: 'Games', value: record.gameCount },
          { label: 'Won', value: record.winCount, color: 'accentText' },
          { label: 'Lost', value: record.lossCount },
          { label: 'Drawn', value: record.drawCount },
        ]}
      />
      <Divider />
      <RateRow label="Win rate" interval={winRate} />
      {record.drawCount > 0 && <Note text="A draw counts as half a win." />}
      <WarningNotes warnings={warnings} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
