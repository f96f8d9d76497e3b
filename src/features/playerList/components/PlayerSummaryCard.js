import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { StatStrip } from '../../../components/StatStrip';
import { createStyleHook, radii, spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { formatPlayerStatus } from '../../players/playerStatus';
import { formatPositions } from '../../players/positions';
import { FreshnessLabel } from './FreshnessLabel';

export const PlayerSummaryCard = memo(function PlayerSummaryCardView({
  player,
  freshness,
  onOpen,
}) {
  const styles = useStyles();
  const { lastAssessedDate } = player;
  const status = formatPlayerStatus(player);
  return (
    <Card onPress={() => onOpen(player.id)} style={styles.card}>
      <View style={styles.body}>
        <Avatar name={player.name} size={76} style={styles.portrait} />
        <View style={styles.details}>
          <View>
            <AppText variant="subheading" numberOfLines={2}>
              {player.displayName}
            </AppText>
            {player.positions.length > 0 && (
              <AppText variant="detailStrong" color="accentText" numberOfLines={1}>
                {formatPositions(player)}
              </AppText>
            )}
          </View>
          <StatStrip
            valueVariant="subheading"
            items={[
              { label: 'Games', value: player.gameCount },
              { label: 'Leagues', value: player.leagueIds.length },
              { label: 'Results', value: player.resultCount },
            ]}
          />
        </View>
      </View>
      <View style={styles.footer}>
        <FreshnessLabel freshness={freshness} />
        <AppText variant="detail" color="textSecondary" style={styles.date}>
          {lastAssessedDate ? `Assessed ${formatDate(lastAssessedDate)}` : 'Not assessed'}
        </AppText>
        {status && <Badge text={status} />}
      </View>
    </Card>
  );
});

const useStyles = createStyleHook(colors => ({
  card: { overflow: 'hidden', padding: 0 },
  body: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  portrait: { borderRadius: radii.md, height: 92 },
  details: { flex: 1, gap: spacing.xs },
  footer: {
    alignItems: 'center',
    backgroundColor: colors.muted,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  date: { flex: 1 },
}));
