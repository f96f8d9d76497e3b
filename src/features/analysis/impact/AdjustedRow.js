import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../theme';
import {
  formatAdjustedBounds,
  formatAdjustedImpact,
  formatAdjustedValue,
} from './adjustedFormatting';
import { getImpactColor, getImpactVerdict } from './describeImpact';
import { EffectBar } from './EffectBar';
import { ImpactVerdict } from './ImpactComparison';

/** `limit` is the largest magnitude of any row's bounds, so that all rows share one axis. */
export function AdjustedRow({ row, scoreUnit, limit, onPress }) {
  const { name, status, adjustedImpact } = row;
  const label = [
    name,
    status,
    formatAdjustedImpact(adjustedImpact, scoreUnit),
    getImpactVerdict(row)?.text,
  ];
  return (
    <Touchable label={label.filter(Boolean).join(', ')} onPress={onPress} style={styles.row}>
      <View style={styles.figures}>
        <View style={styles.identity}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
          {status && (
            <AppText variant="caption" color="textSecondary">
              {status}
            </AppText>
          )}
        </View>
        <EffectBar
          interval={adjustedImpact}
          limit={limit}
          color={row.isStandout ? getImpactColor(row) : 'textSecondary'}
          style={styles.bar}
        />
        <View style={styles.values}>
          <AppText variant="subheading" color={getImpactColor(row)} isTabular>
            {formatAdjustedValue(adjustedImpact.estimate, scoreUnit)}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="right">
            {formatAdjustedBounds(adjustedImpact, scoreUnit)}
          </AppText>
        </View>
      </View>
      <ImpactVerdict row={row} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.sm },
  figures: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  identity: { flexBasis: 0, flexGrow: 4 },
  bar: { flexBasis: 0, flexGrow: 3 },
  values: { alignItems: 'flex-end', flexBasis: 0, flexGrow: 3.2 },
});
