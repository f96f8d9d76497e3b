import { Avatar } from '../../../components/Avatar';

/** A disc with the player's shirt number, or with their initials without one. */
export function PlayerAvatar({ player, ...props }) {
  return <Avatar name={player.name} text={player.shirtNumber} {...props} />;
}
