import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../theme';
import { formatOrdinal } from '../../../utils/numberFormatting';
import { joinDetails } from '../../../utils/text';
import { formatGameCounts } from './boardFormatting';
import { useTableStyles } from './tableLayout';

const RANK_WIDTH = 22;

function buildLabel(row, columns, detail) {
  return [
    row.player.name,
    row.rank !== null && formatOrdinal(row.rank),
    ...columns.map(column =>
      joinDetails(`${column.label} ${column.formatValue(row)}`, column.formatInterval?.(row)),
    ),
    detail,
    row.isSmallSample && 'Small sample',
  ]
    .filter(Boolean)
    .join(', ');
}

function RankAndName({ row: { rank, player } }) {
  return (
    <View style={styles.identity}>
      <AppText
        variant="detailStrong"
        color={rank === 1 ? 'accentText' : 'textSecondary'}
        isTabular
        style={styles.rank}
      >
        {rank}
      </AppText>
      <AppText variant="labelStrong" numberOfLines={2} style={styles.name}>
        {player.name}
      </AppText>
    </View>
  );
}

/** The rank, name and values, above a line with the games and the last column's interval. */
export function TableRow({ row, columns, sortedColumnKey, isStacked, isLast, onPress }) {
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
      {isStacked && <RankAndName row={row} />}
      <View style={tableStyles.line}>
        <View style={tableStyles.playerCell}>{!isStacked && <RankAndName row={row} />}</View>
        {columns.map(column => (
          <AppText
            key={column.key}
            variant={column.key === sortedColumnKey ? 'bodyStrong' : 'label'}
            align="right"
            isTabular
            style={column.style}
          >
            {column.formatValue(row)}
          </AppText>
        ))}
      </View>
      <View style={tableStyles.line}>
        <AppText variant="caption" color="textSecondary" style={styles.detail}>
          {detail}
          {row.isSmallSample && (
            <AppText variant="caption" color="warning">
              {' · Small\u00a0sample'}
            </AppText>
          )}
        </AppText>
        <AppText variant="caption" color="textSecondary" isTabular>
          {columns.at(-1).formatInterval?.(row)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  rank: { minWidth: RANK_WIDTH, paddingRight: spacing.xs },
  identity: { alignItems: 'center', flexDirection: 'row', width: '100%' },
  name: { flex: 1, minWidth: 0 },
  detail: { flex: 1, marginLeft: RANK_WIDTH },
});
