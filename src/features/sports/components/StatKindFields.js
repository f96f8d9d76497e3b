import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { TextField } from '../../../components/form/TextField';
import { ToggleField } from '../../../components/form/ToggleField';
import { canAddToScore, TIME_SCALE_OPTIONS, STAT_TYPE_OPTIONS } from '../statSchema';

const DIRECTION_OPTIONS = [
  { value: true, label: 'Higher' },
  { value: false, label: 'Lower' },
];

const RANKING_OPTIONS = [
  { value: false, label: 'Average', description: 'The steadiest player leads, as in golf.' },
  {
    value: true,
    label: 'Personal best',
    description: 'The best single result leads, as in a sprint.',
  },
];

function getDescription(options, value) {
  return options.find(option => option.value === value).description;
}

/** The fields that say what a stat's number means. `isTypeLocked` disables the choice of type. */
export function StatKindFields({ form, isNew, isTypeLocked }) {
  const { control } = form;
  const [valueType, notation, ranksByBest, isScoring] = useWatch({
    control,
    name: ['valueType', 'notation', 'ranksByBest', 'isScoring'],
  });
  const isDirectionChosenRef = useRef(!isNew);

  function suggestDirection(selectedType) {
    if (!isDirectionChosenRef.current) {
      form.setValue('higherIsBetter', selectedType !== 'duration');
    }
  }

  return (
    <>
      <ChoiceField
        control={control}
        name="valueType"
        label="Kind of number"
        options={STAT_TYPE_OPTIONS}
        isDisabled={isTypeLocked}
        hint={
          isTypeLocked
            ? 'Fixed, because this stat already has values.'
            : getDescription(STAT_TYPE_OPTIONS, valueType)
        }
        onSelect={suggestDirection}
      />
      {valueType === 'duration' && (
        <ChoiceField
          control={control}
          name="notation"
          label="It usually takes"
          options={TIME_SCALE_OPTIONS}
          hint={getDescription(TIME_SCALE_OPTIONS, notation)}
        />
      )}
      <ChoiceField
        control={control}
        name="higherIsBetter"
        label="Which is better?"
        options={DIRECTION_OPTIONS}
        onSelect={() => {
          isDirectionChosenRef.current = true;
        }}
      />
      {valueType !== 'count' && (
        <ChoiceField
          control={control}
          name="ranksByBest"
          label="Rank players by"
          options={RANKING_OPTIONS}
          hint={getDescription(RANKING_OPTIONS, ranksByBest)}
        />
      )}
      <ToggleField
        control={control}
        name="isScoring"
        label="Counts as scoring"
        title="Counts as scoring"
        detail="Like goals or points. Shows how often a player scores."
      />
      {canAddToScore({ valueType, isScoring }) && (
        <TextField
          control={control}
          name="pointValueText"
          label="Each one adds to our score"
          placeholder="Nothing"
          inputMode="numeric"
          hint="5 for a try, say. Leave blank if another stat already counts it."
        />
      )}
    </>
  );
}
