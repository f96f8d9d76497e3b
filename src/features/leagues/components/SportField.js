import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { SelectField } from '../../../components/form/SelectField';
import { PopularSports } from '../../sports/components/PopularSports';
import { SportPickerSheet } from '../../sports/components/SportPickerSheet';
import { getRecommendedStatIds } from '../leagueFormValues';

/** Calls `onCreated` with a sport that appears in `sports` after the first render. */
function useCreatedSport(sports, onCreated) {
  const knownIdsRef = useRef(sports.map(sport => sport.id));
  useEffect(() => {
    const createdSport = sports.find(sport => !knownIdsRef.current.includes(sport.id));
    if (createdSport) {
      knownIdsRef.current.push(createdSport.id);
      onCreated(createdSport);
    }
  }, [sports, onCreated]);
}

function describeScore(sport) {
  if (!sport) {
    return null;
  }
  return sport.scoreUnit === null
    ? 'No team score: you choose win, loss or draw.'
    : `Games are scored in ${sport.scoreUnit}.`;
}

/** Selects the league's sport, and with it the sport's recommended stats. */
export function SportField({ form, sports, sport, isLocked }) {
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control: form.control, name: 'sportId' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectSport(selectedSport) {
    if (!isLocked && selectedSport.id !== field.value) {
      field.onChange(selectedSport.id);
      form.setValue('enabledStatIds', getRecommendedStatIds(selectedSport), { shouldDirty: true });
    }
  }
  useCreatedSport(sports, selectSport);

  return (
    <View>
      <SelectField
        ref={field.ref}
        label="Sport"
        icon={sport?.icon}
        text={sport?.name}
        placeholder="Choose a sport"
        hint={isLocked ? 'The sport is fixed once a league has games.' : describeScore(sport)}
        error={fieldState.error?.message}
        isDisabled={isLocked}
        onPress={() => setIsPickerOpen(true)}
      />
      {!sport && <PopularSports sports={sports} onSelect={selectSport} />}
      {sport?.isCustom && (
        <Button
          title="Edit this sport"
          icon="pencil-outline"
          variant="text"
          onPress={() => navigation.navigate('SportEditor', { sportId: sport.id })}
          style={styles.link}
        />
      )}
      {isPickerOpen && (
        <SportPickerSheet
          sports={sports}
          selectedId={field.value}
          onSelect={selectSport}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start' } });
