import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { computeWilsonInterval } from '../../../statistics/intervals';
import { spacing } from '../../../theme';
import { RateRow } from '../components/RateRow';
import { GUIDE_TOPICS } from '../guideTopics';

export function StatisticsGuideScreen() {
  return (
    <Screen title="How these numbers work">
      <ScreenScrollView>
        {GUIDE_TOPICS.map(({ icon, title, text, examples }) => (
          <Card key={title} style={styles.card}>
            <View style={styles.heading}>
              <Avatar icon={icon} size={36} />
              <AppText role="heading" variant="bodyStrong" style={styles.title}>
                {title}
              </AppText>
            </View>
            <AppText variant="label" color="textSecondary">
              {text}
            </AppText>
            {examples?.map(({ label, ...sample }) => (
              <RateRow key={label} label={label} interval={computeWilsonInterval(sample)} />
            ))}
          </Card>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { alignItems: 'center', flexDirection: 'row', gap: 10 },
  title: { flex: 1 },
});
