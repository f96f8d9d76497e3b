import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createBestFirstSort, PLAYER_COLUMN_KEY } from './rankBoard';
import { useTableStyles } from './tableLayout';

// higherIsBetter is false so that the first press sorts from A to Z.
const PLAYER_COLUMN = { key: PLAYER_COLUMN_KEY, label: 'Player', higherIsBetter: false };

function ColumnHeading({ column, sort, onSort, align, style }) {
  const isSorted = sort.columnKey === column.key;
  const directionText = sort.isAscending ? 'ascending' : 'descending';
  return (
    <Touchable
      label={isSorted ? `${column.label}, sorted ${directionText}` : `Sort by ${column.label}`}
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
      </AppText>
      {isSorted && (
        <Icon name={sort.isAscending ? 'arrow-up' : 'arrow-down'} size={12} color="accentText" />
      )}
    </Touchable>
  );
}

/** Pressing a heading sorts by its column, best first; pressing it again reverses the order. */
export function TableHeader({ columns, ...sortProps }) {
  const tableStyles = useTableStyles();
  return (
    <View style={[tableStyles.row, tableStyles.firstRow, tableStyles.line]}>
      <ColumnHeading column={PLAYER_COLUMN} style={tableStyles.playerCell} {...sortProps} />
      {columns.map(column => (
        <ColumnHeading
          key={column.key}
          column={column}
          align="right"
          style={[styles.valueHeading, column.style]}
          {...sortProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  valueHeading: { alignItems: 'center', flexDirection: 'row', gap: 1, justifyContent: 'flex-end' },
  label: { flexShrink: 1, paddingVertical: 6 },
});
