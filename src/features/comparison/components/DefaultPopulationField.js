import { useState } from 'react';
import { useController } from 'react-hook-form';
import { SelectField } from '../../../components/form/SelectField';
import { OptionSheet } from '../../../components/overlay/OptionSheet';
import { POPULATION_KINDS } from '../populations';

const KIND_DETAILS = {
  roster: 'Everyone in the league they last played in',
  activeRoster: 'The active players of that league',
  sport: 'Every league of that sport',
  position: 'Everyone who shares a position',
  all: 'Everyone on this phone',
};

function listOptions(groups) {
  const kindOptions = Object.entries(KIND_DETAILS).map(([kind, detail]) => ({
    value: kind,
    label: POPULATION_KINDS[kind].title,
    detail,
    icon: POPULATION_KINDS[kind].icon,
    population: { kind },
  }));
  const groupOptions = groups.map(group => ({
    value: group.id,
    label: group.name,
    detail: POPULATION_KINDS.group.title,
    icon: POPULATION_KINDS.group.icon,
    population: { kind: 'group', groupId: group.id },
  }));
  return [...kindOptions, ...groupOptions];
}

/** Edits the form's `defaultPopulation`, which has no leagueId: that is resolved per player. */
export function DefaultPopulationField({ control, groups }) {
  const { field } = useController({ control, name: 'defaultPopulation' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = listOptions(groups);

  function findOption(value) {
    return options.find(option => option.value === value);
  }

  // A deleted group matches no option, and radars then use all players.
  const selectedOption = findOption(field.value.groupId ?? field.value.kind) ?? findOption('all');
  return (
    <>
      <SelectField
        label="Compare against"
        hint="Used until you choose on a player’s own radar."
        icon={selectedOption.icon}
        text={selectedOption.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title="Compare against"
        options={options}
        value={selectedOption.value}
        onSelect={value => field.onChange(findOption(value).population)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
