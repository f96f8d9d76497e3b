import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { SelectField } from '../../../components/form/SelectField';
import { RouteName } from '../../../navigation/routeNames';
import { PopularSports } from '../../sports/components/PopularSports';
import { SportPickerSheet } from '../../sports/components/SportPickerSheet';
import { getRecommendedStatIds } from '../leagueFormValues';

/** Calls `onCreated` with those of `items` whose ids were not in an earlier render's. */
function useCreatedItems(items, onCreated) {
  const knownIdsRef = useRef(null);
  useEffect(() => {
    const knownIds = knownIdsRef.current;
    knownIdsRef.current = new Set(items.map(item => item.id));
    const createdItems = knownIds ? items.filter(item => !knownIds.has(item.id)) : [];
    if (createdItems.length > 0) {
      onCreated(createdItems);
    }
  }, [items, onCreated]);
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

  function enableRecommendedStats(stats) {
    const statIds = [...form.getValues('enabledStatIds'), ...getRecommendedStatIds({ stats })];
    form.setValue('enabledStatIds', [...new Set(statIds)], { shouldDirty: true });
  }

  // The sport editor opens above this form, which adopts the sport or stats that it creates.
  useCreatedItems(sports, ([createdSport]) => selectSport(createdSport));
  useCreatedItems(
    sports.flatMap(({ stats }) => stats),
    createdStats =>
      enableRecommendedStats(createdStats.filter(stat => sport?.stats.includes(stat))),
  );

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
          onPress={() => navigation.navigate(RouteName.SPORT_EDITOR, { sportId: sport.id })}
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
