import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RouteName } from '../../../navigation/routeNames';
import { spacing } from '../../../theme';
import { usePreference } from '../../preferences/usePreference';
import { useGetLikelyDuplicatesQuery } from '../analysisApi';

/** Points out each pair of a league's players who may be one person, until the user denies it. */
export function DuplicateBanners({ leagueId }) {
  const navigation = useNavigation();
  const { data: pairs = [] } = useGetLikelyDuplicatesQuery(leagueId);
  const [distinctPairKeys, setDistinctPairKeys] = usePreference('distinctPlayerPairs', []);

  return pairs
    .filter(({ key }) => !distinctPairKeys.includes(key))
    .map(({ key, kept, removed }) => (
      <Banner
        key={key}
        tone="warning"
        icon="account-question-outline"
        title={`Are ${kept.displayName} and ${removed.displayName} one person?`}
        message="They never played together. If so, their figures are split between two names."
      >
        <View style={styles.buttons}>
          <Button
            variant="text"
            icon="call-merge"
            title="Merge"
            label={`Merge ${kept.displayName} and ${removed.displayName}`}
            onPress={() =>
              navigation.navigate(RouteName.MERGE_PLAYERS, {
                keptId: kept.id,
                removedId: removed.id,
              })
            }
          />
          <Button
            variant="text"
            title="Different people"
            onPress={() => setDistinctPairKeys([...distinctPairKeys, key])}
          />
        </View>
      </Banner>
    ));
}

const styles = StyleSheet.create({
  buttons: {
    columnGap: spacing.xxl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
});
