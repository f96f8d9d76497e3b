import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../theme';
import { PopulationPicker } from './PopulationPicker';
import { RadarChart } from './RadarChart';

function getCaption({ axes }) {
  return axes.some(axis => axis.standing.value !== null)
    ? '10 is the best in this group, and the dashed ring is the middle. Tap a metric for details.'
    : 'No results for these metrics yet. Record assessments to fill in the radar.';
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
          onPress={() => navigation.navigate('RadarSettings', { playerId: radar.player.id })}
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
  chart: { marginBottom: spacing.xs, marginHorizontal: -spacing.sm },
});
