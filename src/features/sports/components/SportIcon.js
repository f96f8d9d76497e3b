import { Avatar } from '../../../components/Avatar';

export function SportIcon({ sport, ...props }) {
  return <Avatar icon={sport.icon} {...props} />;
}
