import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { formatOrdinal } from '../../../utils/numberFormatting';
import { formatBlankRows } from './boardFormatting';
import { useTableStyles } from './tableLayout';
import { RankText } from './TableRow';

/** The line that stands for `rows`, which have nothing to show, and expands into them. */
export function BlankRowsLine({ board, rows, isExpanded, isLast, onPress }) {
  const tableStyles = useTableStyles();
  // The rank matters when these players lead, as those who were never booked do.
  const rank = rows[0].rank === 1 ? 1 : null;
  const text = formatBlankRows(board, rows);
  return (
    <Touchable
      label={rank === null ? text : `${text}, ${formatOrdinal(rank)}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[tableStyles.row, styles.line, isLast && tableStyles.lastRow]}
    >
      <RankText rank={rank} />
      <AppText variant="label" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', flexDirection: 'row' },
  text: { flex: 1 },
});
