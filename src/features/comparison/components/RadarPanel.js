import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { RouteName } from '../../../navigation/routeNames';
import { spacing } from '../../../theme';
import { RADAR_SCALE_TEXT } from '../standingTexts';
import { PopulationPicker } from './PopulationPicker';
import { RadarChart } from './RadarChart';
import { listSeries } from './series';

function getCaption({ axes, otherPlayer }) {
  const standings = axes.flatMap(listSeries).map(series => series.standing);
  if (standings.every(standing => standing.value === null)) {
    return 'No results for these metrics yet. Record assessments to fill in the radar.';
  }
  if (standings.every(standing => standing.score === null)) {
    return 'Nobody in this group has these results yet. Choose another group to compare against.';
  }
  const hasDash = otherPlayer !== null && standings.some(standing => standing.score === null);
  const hint = hasDash ? 'A dash means no data.' : 'Tap a metric for details.';
  return `${RADAR_SCALE_TEXT} ${hint}`;
}

/** The content of a radar card: the population picker, the settings button and the chart. */
export function RadarPanel({ radar, onAxisPress }) {
  const navigation = useNavigation();
  return (
    <>
      <View style={styles.header}>
        <PopulationPicker radar={radar} style={styles.picker} />
        <IconButton
          icon="tune-variant"
          label="Radar settings"
          onPress={() =>
            navigation.navigate(RouteName.RADAR_SETTINGS, { playerId: radar.player.id })
          }
        />
      </View>
      <View style={styles.chart}>
        <RadarChart axes={radar.axes} onAxisPress={onAxisPress} />
      </View>
      <AppText variant="caption" color="textSecondary" align="center">
        {getCaption(radar)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', flexDirection: 'row', gap: spacing.sm },
  picker: { flex: 1 },
  chart: { marginHorizontal: -spacing.sm, marginVertical: spacing.xs },
});
