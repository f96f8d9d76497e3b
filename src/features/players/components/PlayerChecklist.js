import { Button } from '../../../components/Button';
import { SearchableList } from '../../../components/SearchableList';
import { SectionHeading } from '../../../components/SectionHeading';
import { toggleItem, hasEveryItem, toggleItems } from '../../../utils/collections';
import { PlayerCheckRow } from './PlayerCheckRow';

/**
 * A searchable multi-select that fills its parent and scrolls itself. "Select all" applies to the
 * players that match the search.
 */
export function PlayerChecklist({ players, selectedIds, onChange }) {
  function renderHeading(matches) {
    const matchIds = matches.map(player => player.id);
    return (
      <SectionHeading title={`${selectedIds.length} selected`}>
        <Button
          variant="text"
          title={hasEveryItem(selectedIds, matchIds) ? 'Clear all' : 'Select all'}
          isDisabled={matches.length === 0}
          onPress={() => onChange(toggleItems(selectedIds, matchIds))}
        />
      </SectionHeading>
    );
  }

  return (
    <SearchableList
      items={players}
      searchLabel="Search players"
      emptyText="No players yet."
      renderHeading={renderHeading}
      renderItem={player => (
        <PlayerCheckRow
          player={player}
          isChecked={selectedIds.includes(player.id)}
          onPress={() => onChange(toggleItem(selectedIds, player.id))}
        />
      )}
    />
  );
}
