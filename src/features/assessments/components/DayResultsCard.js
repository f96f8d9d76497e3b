import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RowCard } from '../../../components/Card';
import { spacing } from '../../../theme';
import { formatFullDate } from '../../../utils/dates';
import { ResultRow } from './ResultRow';

/** `day` comes from groupResultsByDate. */
export function DayResultsCard({ day, onEditResult }) {
  return (
    <RowCard>
      <AppText role="heading" variant="labelStrong" color="accentText" style={styles.date}>
        {formatFullDate(day.date)}
      </AppText>
      {day.entries.map(entry => (
        <ResultRow key={entry.id} entry={entry} title={entry.type.name} onEdit={onEditResult} />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({ date: { paddingBottom: spacing.md, paddingTop: spacing.sm } });
