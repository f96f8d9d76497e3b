import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { describeChange, describeCorrections } from '../resultHistory';
import { ResultValue } from './ResultValue';

/** `entry` comes from listHistoryEntries. */
export function ResultRow({ entry, title, onEdit }) {
  const { value, precedingValue, type, isBest } = entry;
  const change =
    precedingValue === null ? 'First result' : describeChange(value, precedingValue, type);
  return (
    <ListRow
      accessibilityHint="Corrects or deletes this result"
      title={title}
      detail={joinDetails(change, describeCorrections(entry))}
      trailing={
        <>
          {isBest && <Badge text="Best" color="accentText" />}
          <ResultValue value={value} type={type} variant="subheading" style={styles.value} />
          <Icon name="pencil-outline" size={16} color="textSecondary" />
        </>
      }
      onPress={() => onEdit(entry)}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.sm }, value: { maxWidth: '40%' } });
