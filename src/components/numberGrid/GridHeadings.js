import { memo } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createStyleHook, spacing } from '../../theme';
import { AppText } from '../AppText';
import { CELL_GAP, getCellWidth, HEADER_HEIGHT, ROW_HEIGHT } from './gridMetrics';

export const RowNames = memo(function RowNamesView({
  rows,
  width,
  focusedRowId,
  totalsLabel,
  stickyStyle,
}) {
  const styles = useStyles();
  const hasShirtNumbers = rows.some(row => row.shirtNumber);
  return (
    <View style={{ width }}>
      <Animated.View style={[styles.header, stickyStyle]} />
      {rows.map(row => (
        <View key={row.id} style={styles.name}>
          {hasShirtNumbers && (
            <AppText
              variant="caption"
              color="textSecondary"
              isTabular
              maxFontSizeMultiplier={1.2}
              style={styles.shirtNumber}
            >
              {row.shirtNumber}
            </AppText>
          )}
          <AppText
            variant="labelStrong"
            color={row.id === focusedRowId ? 'accentText' : 'text'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
            style={styles.nameText}
          >
            {row.name}
          </AppText>
        </View>
      ))}
      {totalsLabel && <AppText variant="labelStrong">{totalsLabel}</AppText>}
    </View>
  );
});

export const ColumnHeadings = memo(function ColumnHeadingsView({
  columns,
  focusedColumnId,
  stickyStyle,
}) {
  return (
    <Animated.View style={[useStyles().header, stickyStyle]}>
      {columns.map(column => (
        <AppText
          key={column.id}
          aria-label={column.name}
          variant="captionStrong"
          color={column.id === focusedColumnId ? 'accentText' : 'textSecondary'}
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={{ width: getCellWidth(column) }}
        >
          {column.code ?? column.name}
        </AppText>
      ))}
    </Animated.View>
  );
});

const useStyles = createStyleHook(colors => ({
  header: {
    alignItems: 'center',
    backgroundColor: colors.card,
    flexDirection: 'row',
    gap: CELL_GAP,
    height: HEADER_HEIGHT,
    zIndex: 1,
  },
  name: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    height: ROW_HEIGHT,
    paddingBottom: CELL_GAP,
    paddingRight: spacing.sm,
  },
  shirtNumber: { flexShrink: 0, marginRight: 2, minWidth: 16, textAlign: 'right' },
  nameText: { flexShrink: 1 },
}));
