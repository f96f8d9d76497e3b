import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../theme';
import { formatOrdinal } from '../../../utils/numberFormatting';
import { joinDetails } from '../../../utils/text';
import { formatGameCounts } from './boardFormatting';
import { useTableStyles } from './tableLayout';

function buildLabel(row, columns, detail) {
  return [
    row.player.name,
    row.rank !== null && formatOrdinal(row.rank),
    ...columns.map(column =>
      joinDetails(`${column.label} ${column.formatValue(row)}`, column.formatDetail?.(row)),
    ),
    detail,
    row.isSmallSample && 'Small sample',
  ]
    .filter(Boolean)
    .join(', ');
}

function ValueCell({ row, column, isSorted }) {
  const detail = column.formatDetail?.(row);
  return (
    <View style={[useTableStyles().valueCell, { minWidth: column.minWidth }]}>
      <AppText variant={isSorted ? 'labelStrong' : 'label'} isTabular>
        {column.formatValue(row)}
      </AppText>
      {detail && (
        <AppText variant="caption" color="textSecondary" isTabular>
          {detail}
        </AppText>
      )}
    </View>
  );
}

export function TableRow({ row, columns, sortedColumnKey, isLast, onPress }) {
  const tableStyles = useTableStyles();
  const { player, rank } = row;
  const isNotRecorded = rank === null && row.recordedCount === 0;
  const detail = joinDetails(
    isNotRecorded ? 'Not recorded' : formatGameCounts(row),
    !player.active && 'Inactive',
  );
  return (
    <Touchable
      label={buildLabel(row, columns, detail)}
      onPress={onPress}
      style={[tableStyles.row, styles.row, isLast && tableStyles.lastRow]}
    >
      <View style={tableStyles.playerCell}>
        <AppText
          variant="detailStrong"
          color={rank === 1 ? 'accentText' : 'textSecondary'}
          isTabular
          style={styles.rank}
        >
          {rank}
        </AppText>
        <View style={styles.identity}>
          <AppText variant="labelStrong" numberOfLines={2}>
            {player.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
          {row.isSmallSample && (
            <AppText variant="caption" color="warning">
              Small sample
            </AppText>
          )}
        </View>
      </View>
      {columns.map(column => (
        <ValueCell
          key={column.key}
          row={row}
          column={column}
          isSorted={column.key === sortedColumnKey}
        />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, paddingVertical: spacing.sm },
  rank: { minWidth: 20 },
  identity: { flex: 1 },
});
