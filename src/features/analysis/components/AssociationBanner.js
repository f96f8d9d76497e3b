import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/Banner';
import { ASSOCIATION_NOTICE } from '../warnings';

export function AssociationBanner() {
  const navigation = useNavigation();
  return <Banner {...ASSOCIATION_NOTICE} onPress={() => navigation.navigate('StatisticsGuide')} />;
}
