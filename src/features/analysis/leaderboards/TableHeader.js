import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createBestFirstSort, PLAYER_COLUMN_KEY } from './rankBoard';
import { HEADING_PADDING, useTableStyles } from './tableLayout';

// higherIsBetter is false so that the first press sorts from A to Z.
const PLAYER_COLUMN = { key: PLAYER_COLUMN_KEY, label: 'Player', higherIsBetter: false };

const LOWER_IS_BETTER_TEXT = 'Lower is better';

function ColumnHeading({ column, sort, onSort, align, style, children }) {
  const isSorted = sort.columnKey === column.key;
  const directionText = sort.isAscending ? 'ascending' : 'descending';
  return (
    <Touchable
      label={isSorted ? `${column.label}, sorted ${directionText}` : `Sort by ${column.label}`}
      accessibilityHint={
        column.higherIsBetter || column === PLAYER_COLUMN ? undefined : LOWER_IS_BETTER_TEXT
      }
      onPress={() =>
        onSort(isSorted ? { ...sort, isAscending: !sort.isAscending } : createBestFirstSort(column))
      }
      style={style}
    >
      <AppText
        variant="captionStrong"
        color={isSorted ? 'accentText' : 'textSecondary'}
        align={align}
        style={styles.label}
      >
        {column.label}
        {children}
      </AppText>
      {isSorted && (
        <Icon name={sort.isAscending ? 'arrow-up' : 'arrow-down'} size={12} color="accentText" />
      )}
    </Touchable>
  );
}

/** Pressing a heading sorts by its column, best first; pressing it again reverses the order. */
export function TableHeader({ board, columns, ...sortProps }) {
  const tableStyles = useTableStyles();
  return (
    <View style={tableStyles.headerBackground}>
      <View style={[tableStyles.row, tableStyles.firstRow, tableStyles.line]}>
        <ColumnHeading column={PLAYER_COLUMN} style={tableStyles.playerCell} {...sortProps}>
          {!board.higherIsBetter && (
            <AppText variant="caption" color="textSecondary">
              {`\n${LOWER_IS_BETTER_TEXT}`}
            </AppText>
          )}
        </ColumnHeading>
        {columns.map((column, index) => (
          <ColumnHeading
            key={column.key}
            column={column}
            align="right"
            style={[styles.valueHeading, index > 0 && styles.laterHeading, { width: column.width }]}
            {...sortProps}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  valueHeading: { alignItems: 'center', flexDirection: 'row', gap: 1, justifyContent: 'flex-end' },
  laterHeading: { paddingLeft: HEADING_PADDING },
  label: { flexShrink: 1, paddingVertical: 2 },
});
