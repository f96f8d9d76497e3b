import { useDeferredValue } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { createStyleHook, spacing } from '../../../theme';
import { formatValue } from '../../../utils/numberFormatting';
import { joinDetails, sortByName } from '../../../utils/text';

// Rows have a fixed height, so that the fixed names line up with the scrolling values.
const MAX_CELL_FONT_SCALE = 1.2;

// The columns that fit without scrolling. The others mount in a background render.
const INITIAL_COLUMN_COUNT = 5;

function sumColumn(attendees, index) {
  return attendees.reduce((total, attendee) => total + (attendee.values[index] ?? 0), 0);
}

function Cell({ style, ...textProps }) {
  return (
    <View style={[useStyles().cell, style]}>
      <AppText variant="labelStrong" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} {...textProps} />
    </View>
  );
}

function StatColumn({ stat, index, rows }) {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <Cell
        aria-label={stat.name}
        variant="captionStrong"
        color="textSecondary"
        align="center"
        style={styles.headerCell}
      >
        {stat.code}
      </Cell>
      {rows.map(({ id, name, values, color }) => {
        const value = values[index];
        const text = formatValue(value, stat);
        return (
          <Cell
            key={id}
            aria-label={`${name}, ${stat.name}: ${value === null ? 'not recorded' : text}`}
            color={value === null ? 'textSecondary' : color}
            align="center"
            isTabular
            style={styles.valueCell}
          >
            {text}
          </Cell>
        );
      })}
    </View>
  );
}

/** The read-only values of a snapshot, with names fixed at the left and a totals row. */
export function StatTable({ snapshot: { attendees, stats } }) {
  const styles = useStyles();
  const mountedColumnCount = useDeferredValue(stats.length, INITIAL_COLUMN_COUNT);
  const totals = stats.map((_stat, index) => sumColumn(attendees, index));
  const rows = [
    ...sortByName(attendees),
    { id: 'totals', name: 'Team', values: totals, color: 'accentText' },
  ];
  return (
    <>
      <Card style={styles.table}>
        <View style={stats.length > 2 ? styles.names : styles.wideNames}>
          <Cell variant="captionStrong" color="textSecondary" style={styles.headerCell}>
            Player
          </Cell>
          {rows.map(row => (
            <Cell key={row.id} color={row.color} numberOfLines={2}>
              {row.name}
            </Cell>
          ))}
        </View>
        <ScrollView horizontal style={styles.scroller} contentContainerStyle={styles.columns}>
          {stats.slice(0, mountedColumnCount).map((stat, index) => (
            <StatColumn key={stat.id} stat={stat} index={index} rows={rows} />
          ))}
        </ScrollView>
      </Card>
      <AppText variant="caption" color="textSecondary">
        {joinDetails(...stats.map(stat => `${stat.code}:\u00a0${stat.name}`))}
      </AppText>
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  table: { flexDirection: 'row', overflow: 'hidden', paddingRight: 0, paddingVertical: 0 },
  names: { width: '38%' },
  wideNames: { width: '55%' },
  scroller: { flex: 1 },
  columns: { flexGrow: 1 },
  column: { flexGrow: 1, minWidth: 46 },
  cell: { borderTopColor: colors.divider, borderTopWidth: 1, height: 48, justifyContent: 'center' },
  headerCell: { borderTopWidth: 0, height: 38 },
  valueCell: { paddingHorizontal: spacing.sm },
}));
