import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Card, Divider } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { StatStrip } from '../../../components/StatStrip';
import { spacing } from '../../../theme';
import { SUMMARY_ITEMS } from '../dataSummary';

/** A heading row over the row counts of a backup or of the phone's data. */
export function DataSummaryCard({ icon, title, detail, summary }) {
  const items = SUMMARY_ITEMS.map(({ key, label }) => ({ label, value: summary[key] }));
  return (
    <Card style={styles.card}>
      <ListRow leading={<Avatar icon={icon} size={48} />} title={title} detail={detail} />
      <Divider />
      <StatStrip items={items} valueVariant="subheading" />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingTop: spacing.sm } });
