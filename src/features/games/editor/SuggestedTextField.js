import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { Chip, ChipRow } from '../../../components/Chip';
import { TextField } from '../../../components/form/TextField';
import { filterByName, isSameName, listDistinctNames } from '../../../utils/text';

const MAX_SUGGESTION_COUNT = 20;

/** Returns `{name}` for each distinct value of `fieldName` in `games`, in order of appearance. */
function listSuggestions(games, fieldName) {
  const names = games.map(game => game[fieldName]).filter(Boolean);
  return listDistinctNames(names).map(name => ({ name }));
}

function SuggestionChips({ form, name, games }) {
  const suggestions = useMemo(() => listSuggestions(games, name), [games, name]);
  const text = useWatch({ control: form.control, name });
  const selected = suggestions.find(item => isSameName(item.name, text));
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

/** The text field `name`, over chips of the matching values that it has in `games`. */
export function SuggestedTextField({ form, name, games, ...props }) {
  return (
    <TextField
      control={form.control}
      name={name}
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    >
      <SuggestionChips form={form} name={name} games={games} />
    </TextField>
  );
}
