import { Avatar } from '../../../components/Avatar';
import { getTeamColors } from '../../../theme';

/** The initials of the team, or else of the league, on the team's colour. */
export function TeamCrest({ league, size }) {
  return (
    <Avatar
      name={league.teamName.trim() || league.name.trim() || '?'}
      size={size}
      solidColors={getTeamColors(league.teamColor)}
    />
  );
}
