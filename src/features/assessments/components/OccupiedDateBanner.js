import { useWatch } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { formatDate } from '../../../utils/dates';
import { useGetDayResultsQuery, useGetTestingDaysQuery } from '../assessmentsApi';
import { formatPlayerNames } from '../batchDialogs';

function OpenDayBanner({ day: { date, playerIds }, onOpenDay, ...texts }) {
  const { currentData: dayResults } = useGetDayResultsQuery({ date, playerIds });
  return dayResults ? (
    <Banner icon="calendar-check-outline" onPress={() => onOpenDay(dayResults)} {...texts} />
  ) : null;
}

/** Offers the stored days on a new day's date: that of `players`, or else those of other squads. */
export function OccupiedDateBanner({ control, players, onOpenDay }) {
  const date = useWatch({ control, name: 'date' });
  const { currentData: days = [] } = useGetTestingDaysQuery(date);
  const testedIds = new Set(days.flatMap(day => day.playerIds));
  const testedPlayers = players.filter(player => testedIds.has(player.id));
  if (testedPlayers.length > 0) {
    return (
      <OpenDayBanner
        day={{ date, playerIds: testedPlayers.map(player => player.id) }}
        title="Open that day."
        message={`${formatDate(date)} already has results for ${formatPlayerNames(testedPlayers)}.`}
        onOpenDay={onOpenDay}
      />
    );
  }
  return (players.length > 0 ? days : []).map(day => (
    <OpenDayBanner
      key={day.playerIds[0]}
      day={day}
      title="Same squad?"
      message={`Add these to the results of ${day.teamName ?? formatPlayerNames(day.players)} on ${formatDate(date)}.`}
      onOpenDay={onOpenDay}
    />
  ));
}
