import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { FloatingButton } from '../../../components/FloatingButton';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenList, ScreenScrollView } from '../../../components/ScreenContent';
import { RouteName } from '../../../navigation/routeNames';
import { spacing } from '../../../theme';
import { formatFullDate } from '../../../utils/dates';
import { useGetTestingDatesQuery, useGetTestingDayQuery } from '../assessmentsApi';
import { formatPlayerNames } from '../batchDialogs';
import { getDisplayCategory } from '../categories';
import { BatchDraftBanner } from '../components/BatchDraftBanner';

const MAX_NAMED_TYPE_COUNT = 2;

function describeDay({ players, types }) {
  const typeNames = types.slice(0, MAX_NAMED_TYPE_COUNT).map(type => type.name);
  const otherTypeCount = types.length - typeNames.length;
  return [
    formatPlayerNames(players),
    `${typeNames.join(', ')}${otherTypeCount > 0 ? `\u00a0+${otherTypeCount}` : ''}`,
  ].join('\n');
}

/** Loads its own day, so that the list reads only the days that it shows. */
function TestingDayRow({ date, onPress }) {
  const { data: day } = useGetTestingDayQuery(date);
  return (
    <Card style={styles.card}>
      <ListRow
        title={formatFullDate(date)}
        detail={day && describeDay(day)}
        leading={<Avatar icon={day ? getDisplayCategory(day.types[0]).icon : 'timer-outline'} />}
        onPress={onPress}
        style={styles.row}
      />
    </Card>
  );
}

export function TestingDaysScreen({ navigation }) {
  const openForm = params => navigation.navigate(RouteName.BATCH_ENTRY, params);
  const draftBanner = <BatchDraftBanner onContinue={() => openForm({ continuesDraft: true })} />;

  function renderDates(dates) {
    if (dates.length === 0) {
      return (
        <ScreenScrollView>
          {draftBanner}
          <EmptyState
            icon="timer-outline"
            title="No testing days yet"
            message="Test the squad now and again in a few weeks, and see who really improved."
          >
            <Button icon="plus" title="New testing day" onPress={() => openForm()} />
          </EmptyState>
        </ScreenScrollView>
      );
    }
    return (
      <>
        <ScreenList
          hasFloatingButton
          data={dates}
          initialNumToRender={7}
          keyExtractor={date => date}
          ListHeaderComponent={draftBanner}
          renderItem={({ item: date }) => (
            <TestingDayRow
              date={date}
              onPress={() => navigation.navigate(RouteName.TESTING_DAY, { date })}
            />
          )}
        />
        <FloatingButton title="New testing day" onPress={() => openForm()} />
      </>
    );
  }

  return (
    <Screen title="Testing days">
      <QueryState queries={[useGetTestingDatesQuery()]}>{renderDates}</QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs }, row: { minHeight: 74 } });
