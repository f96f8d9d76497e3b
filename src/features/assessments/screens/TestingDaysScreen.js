import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { FloatingButton } from '../../../components/FloatingButton';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenList, ScreenScrollView } from '../../../components/ScreenContent';
import { RouteName } from '../../../navigation/routeNames';
import { formatFullDate } from '../../../utils/dates';
import { formatCount, joinDetails } from '../../../utils/text';
import { useGetTestingDatesQuery, useGetTestingDaysQuery } from '../assessmentsApi';
import { formatPlayerNames } from '../batchDialogs';
import { getDisplayCategory } from '../categories';
import { BatchDraftBanner } from '../components/BatchDraftBanner';

const MAX_NAMED_TYPE_COUNT = 2;

function describeDay({ teamName, players, types }) {
  const typeNames = types.slice(0, MAX_NAMED_TYPE_COUNT).map(type => type.name);
  const otherTypeCount = types.length - typeNames.length;
  return [
    teamName
      ? joinDetails(teamName, formatCount(players.length, 'player'))
      : formatPlayerNames(players),
    `${typeNames.join(', ')}${otherTypeCount > 0 ? `\u00a0+${otherTypeCount}` : ''}`,
  ].join('\n');
}

/** One row for each squad of `date`. It runs its own query, so only rendered dates are read. */
function DateCard({ date, onOpenDay }) {
  const { data: days = [{ date }] } = useGetTestingDaysQuery(date);
  return (
    <RowCard>
      {days.map((day, index) => (
        <ListRow
          key={index}
          title={formatFullDate(date)}
          detail={day.types && describeDay(day)}
          leading={
            <Avatar icon={day.types ? getDisplayCategory(day.types[0]).icon : 'timer-outline'} />
          }
          onPress={() => onOpenDay({ date, playerIds: day.playerIds })}
          style={styles.row}
        />
      ))}
    </RowCard>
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
            <DateCard
              date={date}
              onOpenDay={day => navigation.navigate(RouteName.TESTING_DAY, day)}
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

const styles = StyleSheet.create({ row: { minHeight: 74 } });
