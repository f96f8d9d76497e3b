import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { ScreenList } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { formatDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';
import { groupResultsByDate, listHistoryEntries } from '../resultHistory';
import { DayResultsCard } from './DayResultsCard';
import { ProgressCard } from './ProgressCard';
import { ResultRow } from './ResultRow';

export function DayResultsList({ personalBests, onEditResult }) {
  const days = useMemo(() => groupResultsByDate(personalBests), [personalBests]);
  return (
    <ScreenList
      data={days}
      initialNumToRender={3}
      keyExtractor={day => day.date}
      renderItem={({ item: day }) => <DayResultsCard day={day} onEditResult={onEditResult} />}
    />
  );
}

export function MetricResultList({ playerId, personalBest, onEditResult }) {
  const entries = useMemo(() => listHistoryEntries(personalBest), [personalBest]);
  return (
    <ScreenList
      data={entries}
      ListHeaderComponent={
        <>
          <ProgressCard playerId={playerId} personalBest={personalBest} />
          <SectionHeading title={formatCount(entries.length, 'day')} />
        </>
      }
      ListHeaderComponentStyle={styles.header}
      renderItem={({ item: entry }) => (
        <Card style={styles.resultCard}>
          <ResultRow entry={entry} title={formatDate(entry.date)} onEdit={onEditResult} />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: 10 }, resultCard: { paddingVertical: 2 } });
