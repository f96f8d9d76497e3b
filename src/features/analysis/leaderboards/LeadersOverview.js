import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { spacing } from '../../../theme';
import { BLANK_TEXT } from '../../../utils/numberFormatting';
import { joinDetails } from '../../../utils/text';
import { getDefaultColumn } from './boardColumns';
import { formatLeaderNames } from './boardFormatting';
import { listLeaders } from './leaders';

function describeValue(board, column, leader) {
  const direction = board.higherIsBetter ? 'Highest' : 'Lowest';
  const measure = board.rate ? 'rate' : column.label.toLowerCase();
  return joinDetails(`${direction} ${measure}`, column.isSmallSample?.(leader) && 'small sample');
}

/** A player with only blanks can lead a count in which fewer is better. */
function formatLeadingValue(column, leader) {
  return leader.recordedCount === 0 ? 'None' : column.formatValue(leader);
}

function LeaderTile({ board, onPress }) {
  const leaders = listLeaders(board);
  const column = getDefaultColumn(board);
  const [leader] = leaders;
  const valueText = leader ? formatLeadingValue(column, leader) : BLANK_TEXT;
  const name = leader ? formatLeaderNames(leaders) : 'No leader yet';
  return (
    <Card label={`${board.name}: ${name}, ${valueText}`} onPress={onPress} style={styles.tile}>
      <View style={styles.heading}>
        <AppText
          variant="detailStrong"
          color="textSecondary"
          numberOfLines={2}
          style={styles.title}
        >
          {board.name}
        </AppText>
        <Icon name="chevron-right" size={18} color="textSecondary" />
      </View>
      <AppText variant="title" color={leader ? 'accentText' : 'textSecondary'}>
        {valueText}
      </AppText>
      <AppText variant="labelStrong" color={leader ? 'text' : 'textSecondary'} numberOfLines={1}>
        {name}
      </AppText>
      {leader && (
        <AppText variant="caption" color="textSecondary">
          {describeValue(board, column, leader)}
        </AppText>
      )}
    </Card>
  );
}

export function LeadersOverview({ boards, caption, onSelectBoard }) {
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <SectionHeading title={caption} />
      <View style={styles.grid}>
        {boards.map(board => (
          <LeaderTile key={board.key} board={board} onPress={() => onSelectBoard(board.key)} />
        ))}
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 10 },
  tile: { padding: spacing.md, width: '48.5%' },
  heading: { flexDirection: 'row', flexGrow: 1, marginBottom: spacing.xs },
  title: { flex: 1 },
});
