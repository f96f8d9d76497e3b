import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../theme';
import { getInitials, joinDetails } from '../../../utils/text';
import { formatResult } from '../../assessments/formatResult';
import { describeRank, describeResult } from '../standingTexts';
import { DistributionLine } from './DistributionLine';
import { listSeries } from './series';

/** Each compared player's value and rank on `axis`, over the population's distribution. */
export function MetricComparisonRow({ radar: { player, otherPlayer }, axis, onPress }) {
  const series = listSeries(axis);
  const players = [player, otherPlayer];
  const resultTexts = series.map(
    ({ standing }, index) => `${players[index].name}: ${describeResult(standing, axis)}`,
  );
  return (
    <Touchable
      label={[`${axis.label} ranking`, ...resultTexts].join('. ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.line}>
        <AppText variant="labelStrong" numberOfLines={1} style={styles.fill}>
          {axis.label}
        </AppText>
        <Icon name="chevron-right" size={18} color="textSecondary" />
      </View>
      <View style={styles.line}>
        {series.map(({ standing, color }, index) => {
          const align = index === 0 ? 'left' : 'right';
          return (
            <View key={color} style={styles.fill}>
              <AppText variant="subheading" color={color} align={align}>
                {formatResult(standing.value, axis.type, axis.decimalCount)}
              </AppText>
              <AppText variant="caption" color="textSecondary" align={align}>
                {joinDetails(
                  otherPlayer && getInitials(players[index].name),
                  describeRank(standing),
                )}
              </AppText>
            </View>
          );
        })}
      </View>
      <DistributionLine axis={axis} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingBottom: spacing.xs, paddingTop: spacing.md },
  line: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
});
