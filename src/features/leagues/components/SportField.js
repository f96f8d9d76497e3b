import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { SelectField } from '../../../components/form/SelectField';
import { useCreatedItems } from '../../../hooks/useCreatedItems';
import { RouteName } from '../../../navigation/routeNames';
import { PopularSports } from '../../sports/components/PopularSports';
import { SportPickerSheet } from '../../sports/components/SportPickerSheet';
import { getRecommendedStatIds } from '../leagueFormValues';

function describeScoreUnit(sport) {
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

  // Saving the sport has enabled these in its stored leagues, so they are no change to this form.
  function enableRecommendedStats(stats) {
    const addStatIds = statIds => [...new Set([...statIds, ...getRecommendedStatIds({ stats })])];
    const enabledStatIds = addStatIds(form.getValues('enabledStatIds'));
    form.resetField('enabledStatIds', {
      defaultValue: addStatIds(form.formState.defaultValues.enabledStatIds),
    });
    form.setValue('enabledStatIds', enabledStatIds, { shouldDirty: true });
  }

  // The sport editor opens above this form, which adopts the sport or stats that it creates.
  const beginSportCreation = useCreatedItems(sports, ([createdSport]) => selectSport(createdSport));
  const beginStatCreation = useCreatedItems(
    sports.flatMap(({ stats }) => stats),
    createdStats =>
      enableRecommendedStats(createdStats.filter(stat => sport?.stats.includes(stat))),
  );

  function openPicker() {
    beginSportCreation();
    beginStatCreation();
    setIsPickerOpen(true);
  }

  function editSport() {
    beginStatCreation();
    navigation.navigate(RouteName.SPORT_EDITOR, { sportId: sport.id });
  }

  return (
    <View>
      <SelectField
        ref={field.ref}
        label="Sport"
        icon={sport?.icon}
        text={sport?.name}
        placeholder="Choose a sport"
        hint={isLocked ? 'The sport is fixed once a league has games.' : describeScoreUnit(sport)}
        error={fieldState.error?.message}
        isDisabled={isLocked}
        onPress={openPicker}
      />
      {!sport && <PopularSports sports={sports} onSelect={selectSport} />}
      {sport?.isCustom && (
        <Button
          title="Edit this sport"
          icon="pencil-outline"
          variant="text"
          onPress={editSport}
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
