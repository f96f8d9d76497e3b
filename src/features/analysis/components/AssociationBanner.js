import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { RouteName } from '../../../navigation/routeNames';
import { spacing } from '../../../theme';
import { ASSOCIATION_NOTICE } from '../warnings';

/** The notice on associations and causes, in two short lines. It opens the guide. */
export function AssociationBanner() {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate(RouteName.STATISTICS_GUIDE)}
      style={styles.banner}
    >
      <Icon name="information-outline" size={16} color="accentText" />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        <AppText variant="captionStrong">{ASSOCIATION_NOTICE.title} </AppText>
        {ASSOCIATION_NOTICE.message}
      </AppText>
      <Icon name="chevron-right" size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', flexDirection: 'row', gap: 6, paddingVertical: spacing.xs },
  text: { flex: 1 },
});
