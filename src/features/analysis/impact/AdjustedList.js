import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RowCard } from '../../../components/Card';
import { DisclosureRow } from '../../../components/DisclosureRow';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { useMountedItems } from '../../../hooks/useMountedItems';
import { spacing } from '../../../theme';
import { capitalizeText, formatCount, sortByName } from '../../../utils/text';
import { Note } from '../components/Note';
import { formatAdjustedUnit } from './adjustedFormatting';
import { AdjustedRow } from './AdjustedRow';
import { MAX_ADJUSTED_PLAYER_COUNT, UnavailableReason } from './computeAdjustedImpact';
import { REQUIREMENT_TEXT } from './describeImpact';

const MAX_VISIBLE_ROW_COUNT = 8;

function describeUsedGames({ gameCount, scoreUnit }) {
  return `${formatCount(gameCount, 'game')} with attendance${scoreUnit ? ' and a score' : ''}`;
}

function describeUnavailability(adjustment) {
  if (adjustment.unavailableReason === UnavailableReason.TOO_MANY_PLAYERS) {
    return {
      title: 'Too many players to separate',
      message: `Adjusted impact covers leagues in which up to ${MAX_ADJUSTED_PLAYER_COUNT} people have played. A league for each season keeps the squad small enough.`,
    };
  }
  if (adjustment.unavailableReason === UnavailableReason.CONSTANT_OUTCOME) {
    return {
      title: 'Nothing to explain yet',
      message: `Every game had the same ${adjustment.scoreUnit ? 'margin' : 'result'}, whoever played.`,
    };
  }
  return {
    title: 'Too early to adjust',
    message: `It takes ${REQUIREMENT_TEXT}. So far you have ${describeUsedGames(adjustment)}.`,
  };
}

function UnestimatedPlayers({ rows, onOpenPlayer }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const title = `${formatCount(rows.length, 'player has', 'players have')} too few games with or without`;
  return (
    <>
      <DisclosureRow
        title={title}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.disclosure}
      />
      {isExpanded &&
        sortByName(rows).map(row => (
          <ListRow
            key={row.playerId}
            title={row.name}
            detail={`${row.gameCountWith} with · ${row.gameCountWithout} without`}
            onPress={() => onOpenPlayer(row.playerId)}
          />
        ))}
    </>
  );
}

/** The adjusted estimates, highest first, or the reason why there are none. */
export function AdjustedList({ rows, adjustment, gapBanners, onOpenPlayer }) {
  const estimatedRows = rows
    .filter(row => row.adjustedImpact !== null)
    .sort((left, right) => right.adjustedImpact.estimate - left.adjustedImpact.estimate);
  const mountedRows = useMountedItems(estimatedRows, MAX_VISIBLE_ROW_COUNT);
  if (adjustment.unavailableReason !== null) {
    return <EmptyState icon="scale-balance" {...describeUnavailability(adjustment)} />;
  }
  const unestimatedRows = rows.filter(row => row.adjustedImpact === null);
  const limit = Math.max(
    ...estimatedRows.flatMap(({ adjustedImpact }) => [-adjustedImpact.lower, adjustedImpact.upper]),
  );
  return (
    <View style={styles.list}>
      <AppText variant="detail" color="textSecondary">
        {capitalizeText(formatAdjustedUnit(adjustment.scoreUnit))} with each player, allowing for
        the opponent and who else played.
      </AppText>
      {gapBanners}
      <RowCard>
        {mountedRows.map(row => (
          <AdjustedRow
            key={row.playerId}
            row={row}
            scoreUnit={adjustment.scoreUnit}
            limit={limit}
            onPress={() => onOpenPlayer(row.playerId)}
          />
        ))}
        {unestimatedRows.length > 0 && (
          <UnestimatedPlayers rows={unestimatedRows} onOpenPlayer={onOpenPlayer} />
        )}
      </RowCard>
      <Note
        text={`From ${describeUsedGames(adjustment)}. Estimates are pulled toward zero on purpose. Each band is a 95% interval; one that crosses the line could be no effect.`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  disclosure: { gap: spacing.sm, minHeight: 48 },
});
