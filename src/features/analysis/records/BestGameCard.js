import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { RouteName } from '../../../navigation/routeNames';
import { createStyleHook, radii, spacing } from '../../../theme';
import { groupBy } from '../../../utils/collections';
import { GameListSheet } from '../components/GameListSheet';

/** Shows a summary of describeRecords. It opens the record's game, or lists them after a tie. */
export function BestGameCard({ summary, icon }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { name, valueText, playersText, detail, holders } = summary;

  function openRecord() {
    if (holders.length === 1) {
      navigation.navigate(RouteName.GAME_DETAIL, { gameId: holders[0].game.id });
    } else {
      setIsSheetVisible(true);
    }
  }

  function renderSheet() {
    const holdersByGame = groupBy(holders, holder => holder.game);
    const listNames = game => holdersByGame.get(game).map(holder => holder.player?.displayName);
    return (
      <GameListSheet
        title={`${name}: ${valueText}`}
        games={[...holdersByGame.keys()]}
        getCaption={game => listNames(game).join(', ')}
        onClose={() => setIsSheetVisible(false)}
      />
    );
  }

  return (
    <>
      <Card
        label={[`${name}: ${valueText}`, playersText, detail].filter(Boolean).join(', ')}
        onPress={openRecord}
        style={styles.card}
      >
        <View style={styles.icon}>
          <Icon name={icon} size={22} color="accentText" />
        </View>
        <View style={styles.texts}>
          <AppText variant="detail" color="textSecondary">
            {name}
          </AppText>
          <View style={styles.valueLine}>
            <AppText variant="heading" color="accentText" isTabular>
              {valueText}
            </AppText>
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.players}>
              {playersText}
            </AppText>
          </View>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {detail}
          </AppText>
        </View>
        <Icon name="chevron-right" size={20} color="textSecondary" />
      </Card>
      {isSheetVisible && renderSheet()}
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  card: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  icon: {
    alignItems: 'center',
    backgroundColor: colors.accentTint,
    borderRadius: radii.md,
    height: 44,
    justifyContent: 'center',
    width: 44,
  },
  texts: { flex: 1 },
  valueLine: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  players: { flex: 1 },
}));
