import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { createStyleHook, spacing } from '../../../theme';
import { BLANK_TEXT } from '../../../utils/numberFormatting';
import {
  formatDifferenceInterval,
  formatEstimate,
  formatPoints,
} from '../../analysis/intervalFormatting';
import { WARNING_TEXTS } from '../../analysis/warnings';

function getDifferenceColor({ difference, isSignificant }) {
  if (!isSignificant) {
    return difference === null ? 'textSecondary' : 'text';
  }
  return difference.estimate > 0 ? 'success' : 'error';
}

export function DashboardImpactRow({ row }) {
  const styles = useStyles();
  const { name, winRateWith, winRateWithout, difference, warnings } = row;
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <AppText variant="labelStrong" numberOfLines={1} style={styles.lineStart}>
          {name}
        </AppText>
        <AppText variant="subheading" color={getDifferenceColor(row)} isTabular>
          {difference ? formatPoints(difference.estimate) : BLANK_TEXT}
        </AppText>
      </View>
      <View style={styles.line}>
        <AppText variant="caption" color="textSecondary" style={styles.lineStart}>
          {formatEstimate(winRateWith)} with, {formatEstimate(winRateWithout)} without
        </AppText>
        {difference && (
          <AppText variant="caption" color="textSecondary">
            {formatDifferenceInterval(difference)}
          </AppText>
        )}
      </View>
      {warnings.map(warning => (
        <AppText key={warning} variant="caption" color="warning">
          {WARNING_TEXTS[warning]}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { borderTopColor: colors.divider, borderTopWidth: 1, paddingVertical: 6 },
  line: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  lineStart: { flex: 1 },
}));
