import { useWatch } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { formatDate } from '../../../utils/dates';
import { useGetDayResultsQuery } from '../assessmentsApi';
import { formatPlayerNames } from '../batchDialogs';

/** Offers to open the stored day when a new day's date already has results of `players`. */
export function OccupiedDateBanner({ control, players, onOpenDay }) {
  const date = useWatch({ control, name: 'date' });
  const { currentData: dayResults = [] } = useGetDayResultsQuery(date);
  const testedIds = new Set(dayResults.map(result => result.playerId));
  const testedPlayers = players.filter(player => testedIds.has(player.id));
  return testedPlayers.length > 0 ? (
    <Banner
      icon="calendar-check-outline"
      title="Open that day."
      message={`${formatDate(date)} already has results for ${formatPlayerNames(testedPlayers)}.`}
      onPress={() => onOpenDay(dayResults)}
    />
  ) : null;
}
