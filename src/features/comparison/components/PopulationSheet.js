import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/overlay/Sheet';
import { QueryState } from '../../../components/QueryState';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { RouteName } from '../../../navigation/routeNames';
import { formatCount, joinDetails } from '../../../utils/text';
import { useGetPopulationOptionsQuery, useSavePopulationMutation } from '../comparisonApi';
import { MemberList } from './MemberList';
import { PopulationOptionRow } from './PopulationOptionRow';

/** Chooses and stores the population of player `playerId`, and shows who is in each option. */
export function PopulationSheet({ playerId, selectedKey, onClose }) {
  const navigation = useNavigation();
  const optionsQuery = useGetPopulationOptionsQuery(playerId);
  const [savePopulation] = useSavePopulationMutation();
  const runWrite = useWriteAction();
  const [openedOption, setOpenedOption] = useState(null);

  async function selectOption({ kind, leagueId, groupId }) {
    if (await runWrite(savePopulation({ playerId, population: { kind, leagueId, groupId } }))) {
      onClose();
    }
  }

  function openGroups() {
    onClose();
    navigation.navigate(RouteName.GROUPS);
  }

  if (openedOption) {
    const { title, detail, memberIds } = openedOption;
    return (
      <Sheet
        hasList
        title={title}
        subtitle={joinDetails(detail, formatCount(memberIds.length, 'player'))}
        footer={<Button title="Compare against these" onPress={() => selectOption(openedOption)} />}
        onClose={() => setOpenedOption(null)}
      >
        <MemberList memberIds={memberIds} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title="Compare against"
      subtitle="Tap a head count to see the players."
      footer={<Button title="Manage custom groups" variant="secondary" onPress={openGroups} />}
      onClose={onClose}
    >
      <QueryState queries={[optionsQuery]}>
        {options => (
          <View role="radiogroup">
            {options.map(option => (
              <PopulationOptionRow
                key={option.key}
                option={option}
                isSelected={option.key === selectedKey}
                onSelect={() => selectOption(option)}
                onShowMembers={() => setOpenedOption(option)}
              />
            ))}
          </View>
        )}
      </QueryState>
    </Sheet>
  );
}
