import { StyleSheet, View } from 'react-native';
import packageManifest from '../../../../package.json';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { RouteName } from '../../../navigation/routeNames';
import { spacing } from '../../../theme';
import { LinkRow } from '../components/LinkRow';
import { FONT_LICENCES } from '../fontLicences';

const PRIVACY_PROMISES = [
  {
    icon: 'lock-outline',
    title: 'Your data stays on this phone',
    detail: 'It leaves only in a file that you choose to share.',
  },
  {
    icon: 'eye-off-outline',
    title: 'Nothing is collected',
    detail: 'No account, no ads, no tracking. Tallyside never goes online.',
  },
  {
    icon: 'cloud-off-outline',
    title: 'No copy in the cloud',
    detail: 'Your phone’s cloud backup skips Tallyside, so make your own backup now and then.',
  },
];

export function AboutScreen() {
  return (
    <Screen title="About">
      <ScreenScrollView>
        <View style={styles.identity}>
          <Avatar icon="tally-mark-5" size={72} />
          <AppText variant="title">Tallyside</AppText>
          <AppText variant="detail" color="textSecondary">
            Version {packageManifest.version}
          </AppText>
        </View>

        <SectionHeading title="Privacy promise" />
        <RowCard>
          {PRIVACY_PROMISES.map(({ icon, title, detail }) => (
            <ListRow key={title} leading={<Avatar icon={icon} />} title={title} detail={detail} />
          ))}
        </RowCard>

        <SectionHeading title="Font licences" />
        <RowCard>
          {FONT_LICENCES.map(({ fontName, icon, licenceName }) => (
            <LinkRow
              key={fontName}
              icon={icon}
              title={fontName}
              detail={licenceName}
              routeName={RouteName.LICENCE}
              params={{ fontName }}
            />
          ))}
        </RowCard>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
});
