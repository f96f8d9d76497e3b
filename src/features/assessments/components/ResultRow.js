import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { formatBodyWeightMultiple } from '../bodyWeight';
import { describeChange } from '../formatResult';
import { describeAttempts, listCorrectionTexts } from '../resultHistory';
import { ResultValue } from './ResultValue';

/** `entry` comes from listHistoryEntries. */
export function ResultRow({ entry, title, onEdit }) {
  const { value, previousValue, type, decimalCount, isBest } = entry;
  const detail = joinDetails(
    previousValue === null
      ? 'First result'
      : describeChange(value - previousValue, type, decimalCount),
    formatBodyWeightMultiple(entry.bodyWeightMultiple),
  );
  return (
    <ListRow
      accessibilityHint="Corrects or deletes this result"
      title={title}
      detail={[detail, describeAttempts(entry), ...listCorrectionTexts(entry)]
        .filter(Boolean)
        .join('\n')}
      trailing={
        <>
          {isBest && <Badge text="Best" color="accentText" />}
          <ResultValue
            value={value}
            type={type}
            decimalCount={decimalCount}
            variant="subheading"
            style={styles.value}
          />
          <Icon name="pencil-outline" size={16} color="textSecondary" />
        </>
      }
      onPress={() => onEdit(entry)}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.sm }, value: { maxWidth: '40%' } });
