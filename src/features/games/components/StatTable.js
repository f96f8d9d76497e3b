import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useMountedItems } from '../../../hooks/useMountedItems';
import { createStyleHook, spacing } from '../../../theme';
import { formatSigned, formatValue } from '../../../utils/numberFormatting';
import { joinDetails } from '../../../utils/text';
import { MAX_VISIBLE_COLUMN_COUNT } from '../splitBoxScore';

// Rows have a fixed height, so that the fixed names line up with the scrolling values.
const MAX_CELL_FONT_SCALE = 1.2;

// The most rows that fit below a scoreboard without scrolling.
const MAX_VISIBLE_ROW_COUNT = 8;

function formatCell(value, column) {
  const formatSize = size => formatValue(size, column, column.decimalCount);
  return column.isSigned ? formatSigned(value, formatSize) : formatSize(value);
}

function Cell({ style, ...textProps }) {
  return (
    <View style={[useStyles().cell, style]}>
      <AppText variant="labelStrong" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} {...textProps} />
    </View>
  );
}

function NameCell({ row, hasShirtNumbers }) {
  const styles = useStyles();
  const textProps = { maxFontSizeMultiplier: MAX_CELL_FONT_SCALE };
  return (
    <View accessible style={[styles.cell, styles.nameCell]}>
      {hasShirtNumbers && (
        <AppText
          variant="detail"
          color="textSecondary"
          align="right"
          isTabular
          style={styles.shirtNumber}
          {...textProps}
        >
          {row.shirtNumber}
        </AppText>
      )}
      <AppText variant="labelStrong" numberOfLines={2} style={styles.name} {...textProps}>
        {row.name}
      </AppText>
    </View>
  );
}

function ValueCell({ label, column, value, isDerived, color }) {
  const text = formatCell(value, column);
  const description = isDerived ? `${text}, worked out` : text;
  return (
    <Cell
      aria-label={`${label}, ${column.name}: ${value === null ? 'not recorded' : description}`}
      variant={isDerived ? 'label' : 'labelStrong'}
      color={value === null || isDerived ? 'textSecondary' : color}
      align="center"
      isTabular
      style={useStyles().valueCell}
    >
      {text}
    </Cell>
  );
}

function StatColumn({ column, rows, hasTotals }) {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <Cell
        aria-label={column.name}
        variant="captionStrong"
        color="textSecondary"
        align="center"
        style={styles.headerCell}
      >
        {column.code}
      </Cell>
      {rows.map((row, index) => (
        <ValueCell key={row.id} label={row.name} column={column} {...column.cells[index]} />
      ))}
      {column.total === null ? (
        hasTotals && <View style={styles.cell} />
      ) : (
        <ValueCell label="Team" column={column} value={column.total} color="accentText" />
      )}
    </View>
  );
}

/** One of the tables of splitBoxScore, with names fixed at the left and a totals row. */
export function StatTable({ table: { rows, columns } }) {
  const styles = useStyles();
  const mountedRows = useMountedItems(rows, MAX_VISIBLE_ROW_COUNT);
  const mountedColumns = useMountedItems(columns, MAX_VISIBLE_COLUMN_COUNT);
  const hasShirtNumbers = rows.some(row => row.shirtNumber);
  const hasTotals = columns.some(column => column.total !== null);
  const hasDerivedValues = columns.some(({ cells }) =>
    cells.some(cell => cell.isDerived && cell.value !== null),
  );
  return (
    <>
      <Card style={styles.table}>
        <View style={columns.length > 2 ? styles.names : styles.wideNames}>
          <Cell variant="captionStrong" color="textSecondary" style={styles.headerCell}>
            Player
          </Cell>
          {mountedRows.map(row => (
            <NameCell key={row.id} row={row} hasShirtNumbers={hasShirtNumbers} />
          ))}
          {hasTotals && <Cell color="accentText">Team</Cell>}
        </View>
        <ScrollView horizontal style={styles.scroller} contentContainerStyle={styles.columns}>
          {mountedColumns.map(column => (
            <StatColumn key={column.id} column={column} rows={mountedRows} hasTotals={hasTotals} />
          ))}
        </ScrollView>
      </Card>
      <AppText variant="caption" color="textSecondary">
        {joinDetails(
          ...columns.map(column => `${column.code}:\u00a0${column.name}`),
          hasDerivedValues && 'Grey values are worked out from the others',
        )}
      </AppText>
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  table: { flexDirection: 'row', overflow: 'hidden', paddingRight: 0, paddingVertical: 0 },
  names: { width: '42%' },
  wideNames: { width: '55%' },
  scroller: { flex: 1 },
  columns: { flexGrow: 1, paddingRight: spacing.xs },
  column: { flexGrow: 1 },
  cell: { borderTopColor: colors.divider, borderTopWidth: 1, height: 48, justifyContent: 'center' },
  nameCell: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  shirtNumber: { flexShrink: 0, minWidth: 16 },
  name: { flex: 1 },
  // On the flexible column itself, Yoga and a browser would apply this minWidth differently.
  headerCell: { borderTopWidth: 0, height: 38, minWidth: 38 },
  valueCell: { paddingHorizontal: spacing.xs },
}));
