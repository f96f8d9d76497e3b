import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { useMountedItems } from '../../../hooks/useMountedItems';
import { spacing } from '../../../theme';

const MAX_VISIBLE_TILE_COUNT = 8;

function LeaderTile({ summary: { name, playersText, valueText, detail }, onPress }) {
  return (
    <Card label={`${name}: ${playersText}, ${valueText}`} onPress={onPress} style={styles.tile}>
      <View style={styles.heading}>
        <AppText
          variant="detailStrong"
          color="textSecondary"
          numberOfLines={2}
          style={styles.title}
        >
          {name}
        </AppText>
        <Icon name="chevron-right" size={18} color="textSecondary" />
      </View>
      <AppText variant="title" color="accentText">
        {valueText}
      </AppText>
      <AppText variant="labelStrong" numberOfLines={2}>
        {playersText}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {detail}
      </AppText>
    </Card>
  );
}

/** One tile for each of the `summaries` of listLeaderSummaries. */
export function LeadersOverview({ summaries, caption, onSelectBoard }) {
  const mountedSummaries = useMountedItems(summaries, MAX_VISIBLE_TILE_COUNT);
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <SectionHeading title={caption} />
      <View style={styles.grid}>
        {mountedSummaries.map(summary => (
          <LeaderTile
            key={summary.key}
            summary={summary}
            onPress={() => onSelectBoard(summary.key)}
          />
        ))}
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 10 },
  tile: { padding: spacing.md, width: '48.5%' },
  heading: { flexDirection: 'row', marginBottom: spacing.xs },
  title: { flex: 1 },
});
