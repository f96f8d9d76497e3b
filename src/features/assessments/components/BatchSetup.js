import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { CollapsedFields } from '../../../components/form/CollapsedFields';
import { DateField } from '../../../components/form/DateField';
import { formatFullDate } from '../../../utils/dates';
import { formatCount, joinDetails } from '../../../utils/text';
import { MAX_BATCH_PLAYER_COUNT } from '../batchForm';
import { BatchPlayersField, BatchTypesField } from './BatchSelectionFields';

/** The date, players and types. Once the grid is in use they shrink to one row that reopens them. */
export function BatchSetup({ control, options, players, types, grid }) {
  const date = useWatch({ control, name: 'date' });
  const isFilled = players.length > 0 && types.length > 0;
  const [isExpanded, setIsExpanded] = useState(
    !isFilled || players.length > MAX_BATCH_PLAYER_COUNT,
  );
  if (isExpanded && grid.focusedCell) {
    setIsExpanded(false);
  }

  function expandFields() {
    grid.clearFocus();
    setIsExpanded(true);
  }

  if (isFilled && !isExpanded) {
    const detail = joinDetails(
      formatCount(players.length, 'player'),
      formatCount(types.length, 'assessment'),
    );
    return (
      <CollapsedFields
        action="Change the date, players or assessments"
        title={formatFullDate(date)}
        detail={detail}
        onExpand={expandFields}
      />
    );
  }
  return (
    <>
      <DateField control={control} name="date" />
      <BatchPlayersField control={control} options={options} selectedPlayers={players} />
      <BatchTypesField
        control={control}
        options={options}
        selectedTypes={types}
        onChosen={() => setIsExpanded(players.length === 0)}
      />
    </>
  );
}
