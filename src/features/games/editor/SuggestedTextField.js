import { useWatch } from 'react-hook-form';
import { Chip, ChipRow } from '../../../components/Chip';
import { TextField } from '../../../components/form/TextField';
import { filterByName, normalizeName } from '../../../utils/text';

const MAX_SUGGESTION_COUNT = 20;

function SuggestionChips({ form, name, suggestions }) {
  const text = useWatch({ control: form.control, name });
  const selected = suggestions.find(item => normalizeName(item.name) === normalizeName(text));
  // A complete name keeps the others on offer, so that a mistaken tap takes one tap to correct.
  const matches = selected ? suggestions : filterByName(suggestions, text);
  return matches.length === 0 ? null : (
    <ChipRow>
      {matches.slice(0, MAX_SUGGESTION_COUNT).map(suggestion => (
        <Chip
          key={suggestion.name}
          role="radio"
          title={suggestion.name}
          isSelected={suggestion === selected}
          onPress={() =>
            form.setValue(name, suggestion.name, { shouldDirty: true, shouldValidate: true })
          }
        />
      ))}
    </ChipRow>
  );
}

/** A name field over chips of the `suggestions` ({name}) that match its text. */
export function SuggestedTextField({ form, name, suggestions, ...props }) {
  return (
    <TextField
      control={form.control}
      name={name}
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    >
      <SuggestionChips form={form} name={name} suggestions={suggestions} />
    </TextField>
  );
}
