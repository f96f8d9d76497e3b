import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { CheckRow } from '../../../components/CheckRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { toggleItem } from '../../../utils/collections';
import { NamesField } from '../../players/components/NamesField';

/** The typed names of new players, with a choice for each one that a stored player already has. */
export function NameListField({ control, matchedNames, rosterIds }) {
  const { field } = useController({ control, name: 'distinctNames' });

  function describeMatch({ name, matches }) {
    if (field.value.includes(name)) {
      return 'A different person: a new player is created';
    }
    return rosterIds.includes(matches[0].id)
      ? 'Same person, already on this roster'
      : 'Same person: their profile is reused';
  }

  return (
    <>
      <NamesField control={control} />
      {matchedNames.length > 0 && (
        <View>
          <SectionHeading title="Already in Players" />
          {matchedNames.map(matchedName => (
            <CheckRow
              key={matchedName.name}
              label={`${matchedName.name} is the same person`}
              title={matchedName.name}
              detail={describeMatch(matchedName)}
              leading={<Avatar name={matchedName.name} />}
              isChecked={!field.value.includes(matchedName.name)}
              onPress={() => field.onChange(toggleItem(field.value, matchedName.name))}
            />
          ))}
        </View>
      )}
    </>
  );
}
