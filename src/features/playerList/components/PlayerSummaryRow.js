import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { spacing } from '../../../theme';
import { formatShortList, formatCount, joinDetails } from '../../../utils/text';
import { formatAssessmentAge } from '../../assessments/freshness';
import { formatPlayerStatus } from '../../players/playerStatus';
import { FreshnessLabel } from './FreshnessLabel';

export const PlayerSummaryRow = memo(function PlayerSummaryRowView({
  player,
  freshness,
  today,
  onOpen,
}) {
  return (
    <Card onPress={() => onOpen(player.id)} style={styles.card}>
      <ListRow
        title={player.displayName}
        titleColor={player.active ? 'text' : 'textSecondary'}
        detail={joinDetails(
          formatPlayerStatus(player),
          formatShortList(player.positions),
          player.gameCount > 0 && formatCount(player.gameCount, 'game').replace(' ', '\u00a0'),
        )}
        leading={<Avatar name={player.name} size={44} />}
        trailing={
          <View style={styles.freshness}>
            <FreshnessLabel freshness={freshness} />
            <AppText variant="caption" color="textSecondary">
              {formatAssessmentAge(player.lastAssessedDate, today)}
            </AppText>
          </View>
        }
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: 3 },
  freshness: { alignItems: 'flex-end', gap: 2 },
});
