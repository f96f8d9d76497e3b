import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { CheckRow } from '../../../components/CheckRow';
import { SelectField } from '../../../components/form/SelectField';
import { Sheet } from '../../../components/overlay/Sheet';
import { indexById, toggleItem } from '../../../utils/collections';
import { formatCount, joinDetails } from '../../../utils/text';

/** A league among `playerLeagues` in which the player has a game cannot be unchecked. */
export function LeaguesField({ control, leagues, playerLeagues }) {
  const { field } = useController({ control, name: 'leagueIds' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const playerLeagueById = indexById(playerLeagues);
  const selectedLeagues = leagues.filter(league => field.value.includes(league.id));
  const closeSheet = () => setIsSheetVisible(false);

  return (
    <>
      <SelectField
        label="Leagues"
        icon="trophy-outline"
        placeholder="None"
        text={selectedLeagues.map(league => league.name).join(', ')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        title="Leagues"
        subtitle="A player stays on the roster of any league they have played in."
        isVisible={isSheetVisible}
        onClose={closeSheet}
        footer={<Button title="Done" onPress={closeSheet} />}
      >
        <View>
          {leagues.map(league => {
            const gameCount = playerLeagueById.get(league.id)?.gameCount ?? 0;
            return (
              <CheckRow
                key={league.id}
                title={league.name}
                detail={joinDetails(
                  league.sport.name,
                  league.season,
                  gameCount > 0 && formatCount(gameCount, 'game'),
                )}
                leading={<Avatar icon={league.sport.icon} />}
                isChecked={field.value.includes(league.id)}
                isDisabled={gameCount > 0}
                onPress={() => field.onChange(toggleItem(field.value, league.id))}
              />
            );
          })}
        </View>
      </Sheet>
    </>
  );
}
