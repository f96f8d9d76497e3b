import { CheckRow } from '../../../components/CheckRow';
import { joinDetails } from '../../../utils/text';
import { formatPlayerStatus } from '../playerStatus';
import { formatPositions } from '../positions';
import { PlayerAvatar } from './PlayerAvatar';

/** A CheckRow for `player`, whose detail line ends with the optional `note`. */
export function PlayerCheckRow({ player, note, ...props }) {
  return (
    <CheckRow
      label={player.displayName}
      title={player.displayName}
      detail={joinDetails(formatPositions(player), formatPlayerStatus(player), note)}
      leading={<PlayerAvatar player={player} />}
      {...props}
    />
  );
}
