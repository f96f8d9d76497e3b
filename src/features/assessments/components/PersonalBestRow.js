import { StyleSheet, useWindowDimensions } from 'react-native';
import { Sparkline } from '../../../components/charts/Sparkline';
import { ListRow } from '../../../components/ListRow';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { formatBodyWeightMultiple } from '../bodyWeight';
import { formatResult } from '../formatResult';
import { computeMinAxisSpan, countResultDecimals, listTrendPoints } from '../resultHistory';
import { ResultValue } from './ResultValue';

const MIN_WIDE_WINDOW_WIDTH = 360;

export function PersonalBestRow({ personalBest, onPress }) {
  const { type, value, date, isNewBest, days, bodyWeightMultiple } = personalBest;
  const sparklineWidth = useWindowDimensions().width < MIN_WIDE_WINDOW_WIDTH ? 40 : 76;
  const detail = joinDetails(
    formatDate(date),
    isNewBest && 'new\u00a0best',
    type.isNeutral && 'latest',
    formatBodyWeightMultiple(bodyWeightMultiple),
  );
  const decimalCount = countResultDecimals(personalBest);
  return (
    <ListRow
      label={`${type.name}, ${type.isNeutral ? '' : 'best '}${formatResult(value, type, decimalCount)}, ${detail}`}
      title={type.name}
      detail={detail}
      trailing={
        <>
          {days.length > 1 && (
            <Sparkline
              points={listTrendPoints(personalBest)}
              minSpan={computeMinAxisSpan(personalBest)}
              width={sparklineWidth}
            />
          )}
          <ResultValue value={value} type={type} decimalCount={decimalCount} style={styles.value} />
        </>
      }
      onPress={onPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  value: { maxWidth: '40%', minWidth: '27%' },
});
