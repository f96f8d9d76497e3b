import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';

/** A row that opens the screen `routeName`. */
export function LinkRow({ icon, routeName, params, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar icon={icon} />}
      onPress={() => navigation.navigate(routeName, params)}
      {...rowProps}
    />
  );
}
