import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card, Divider } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { formatOrdinal } from '../../../utils/numberFormatting';
import { formatOutcome } from '../gameOutcome';
import { useOrderGamesMutation } from '../gamesApi';

/** Puts `games`, those of one date from first to last, in order. `gameId` is the open one. */
export function DayOrderCard({ league, games, gameId }) {
  const runWrite = useWriteAction();
  const [orderGames] = useOrderGamesMutation();

  function moveEarlier(index) {
    const gameIds = games.map(game => game.id);
    gameIds.splice(index - 1, 2, gameIds[index], gameIds[index - 1]);
    return runWrite(orderGames(gameIds));
  }

  return (
    <>
      <SectionHeading title="Order on this day" />
      <Card style={styles.card}>
        {games.map((game, index) => (
          <Fragment key={game.id}>
            {index > 0 && <Divider />}
            <ListRow
              title={`vs ${game.opponent}`}
              titleColor={game.id === gameId ? 'accentText' : 'text'}
              detail={formatOutcome(game, league.sport.shootOut)}
              leading={
                <AppText variant="labelStrong" color="textSecondary" style={styles.ordinal}>
                  {formatOrdinal(index + 1)}
                </AppText>
              }
              trailing={
                index > 0 && (
                  <IconButton
                    icon="arrow-up"
                    label={`Move game ${index + 1}, vs ${game.opponent}, earlier`}
                    onPress={() => moveEarlier(index)}
                  />
                )
              }
            />
          </Fragment>
        ))}
      </Card>
      <AppText variant="caption" color="textSecondary">
        Form and streaks follow this order.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 }, ordinal: { minWidth: 28 } });
