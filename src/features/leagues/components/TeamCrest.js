import { Avatar } from '../../../components/Avatar';
import { getTeamColors } from '../../../theme';
import { getTeamName } from '../teamName';

/** The initials of the team, or else of the league, on the team's colour. */
export function TeamCrest({ league, size }) {
  return (
    <Avatar
      name={getTeamName(league) || '?'}
      size={size}
      solidColors={getTeamColors(league.teamColor)}
    />
  );
}
