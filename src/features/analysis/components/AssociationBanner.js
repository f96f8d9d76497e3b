import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/Banner';
import { RouteName } from '../../../navigation/routeNames';
import { ASSOCIATION_NOTICE } from '../warnings';

export function AssociationBanner() {
  const navigation = useNavigation();
  return (
    <Banner
      {...ASSOCIATION_NOTICE}
      onPress={() => navigation.navigate(RouteName.STATISTICS_GUIDE)}
    />
  );
}
