import { Avatar } from '../../../components/Avatar';
import { CheckRow } from '../../../components/CheckRow';
import { joinDetails } from '../../../utils/text';
import { formatPlayerStatus } from '../playerStatus';
import { formatPositions } from '../positions';

/** A CheckRow for `player`, whose detail line ends with the optional `note`. */
export function PlayerCheckRow({ player, note, ...props }) {
  return (
    <CheckRow
      label={player.displayName}
      title={player.displayName}
      detail={joinDetails(formatPositions(player), formatPlayerStatus(player), note)}
      leading={<Avatar name={player.name} />}
      {...props}
    />
  );
}
