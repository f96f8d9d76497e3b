import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { spacing, useAppTheme } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { BLANK_TEXT, formatOrdinal } from '../../../utils/numberFormatting';
import { joinDetails } from '../../../utils/text';
import { formatResult } from '../../assessments/formatResult';

/** A row of selectMetricRanking. `series` (see series.js) highlights a compared player. */
export function RankingRow({ row, axis: { type, decimalCount }, series, onPress }) {
  const { colors } = useAppTheme();
  const isRanked = row.rank !== null;
  const valueText = formatResult(row.value, type, decimalCount);
  const detail = joinDetails(
    isRanked ? formatDate(row.date) : 'No data',
    !row.active && 'Inactive',
  );
  const title = isRanked ? `${formatOrdinal(row.rank)}, ${row.name}, ${valueText}` : row.name;
  return (
    <Card
      label={`${title}, ${detail}`}
      onPress={onPress}
      style={[styles.row, series && [styles.comparedRow, { borderColor: colors[series.color] }]]}
    >
      <AppText variant="labelStrong" color="textSecondary" align="center" style={styles.rank}>
        {row.rank ?? BLANK_TEXT}
      </AppText>
      <Avatar name={row.name} icon={row.rank === 1 ? 'trophy' : undefined} size={36} />
      <View style={styles.texts}>
        <AppText variant="labelStrong" numberOfLines={2}>
          {row.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </View>
      <AppText variant="bodyStrong" color={series?.color} align="right" style={styles.value}>
        {valueText}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, padding: 10 },
  comparedRow: { borderWidth: 2, padding: 9 },
  rank: { minWidth: 22 },
  texts: { flex: 1 },
  value: { maxWidth: '35%' },
});
