import { RowCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { formatCount, joinDetails } from '../../../utils/text';
import { formatPositions } from '../../players/positions';

function listMovedRecords({
  removedPlayer,
  leagueNames,
  valueCount,
  sharedGameCount,
  groupCount,
  draftCount,
}) {
  const { gameCount, historyGameCount, resultCount } = removedPlayer;
  const profileDetail = joinDetails(
    formatPositions(removedPlayer),
    removedPlayer.notes !== '' && 'Notes',
  );
  return [
    gameCount > 0 && {
      icon: 'scoreboard-outline',
      title: formatCount(gameCount, 'game'),
      detail: joinDetails(
        formatCount(valueCount, 'recorded value'),
        sharedGameCount > 0 && `${sharedGameCount} with both players, counted once`,
      ),
    },
    historyGameCount > 0 && {
      icon: 'history',
      title: `The edit history of ${formatCount(historyGameCount, 'game')}`,
    },
    leagueNames.length > 0 && {
      icon: 'trophy-outline',
      title: formatCount(leagueNames.length, 'roster place'),
      detail: leagueNames.join('\n'),
    },
    resultCount > 0 && {
      icon: 'timer-outline',
      title: formatCount(resultCount, 'assessment result'),
    },
    groupCount > 0 && { icon: 'account-multiple-outline', title: formatCount(groupCount, 'group') },
    draftCount > 0 && {
      icon: 'file-edit-outline',
      title: formatCount(draftCount, 'unsaved draft'),
    },
    profileDetail && { icon: 'account-outline', title: 'Profile details', detail: profileDetail },
  ].filter(Boolean);
}

/** Lists the records that move from the removed player; `preview` is from selectMergePreview. */
export function MovedRecords({ preview }) {
  const records = listMovedRecords(preview);
  return (
    <RowCard>
      {records.length === 0 && (
        <ListRow title="Nothing" detail={`${preview.removedPlayer.name} has no records.`} />
      )}
      {records.map(({ icon, ...texts }) => (
        <ListRow key={icon} leading={<Icon name={icon} color="accentText" />} {...texts} />
      ))}
    </RowCard>
  );
}
