import { ActionEmptyState, GameEditorEmptyState } from '../components/emptyStates';
import { describeFilters, hasFilters } from './filters';

/** Says that no value matches `filters` if any is set, and otherwise shows `message`. */
export function NoValuesState({ league, games, filters, message, onClearFilters }) {
  return hasFilters(filters) ? (
    <ActionEmptyState
      icon="filter-remove-outline"
      title="Nothing matches these filters"
      message={describeFilters(filters)}
      actionTitle="Clear filters"
      onAction={onClearFilters}
    />
  ) : (
    <GameEditorEmptyState
      league={league}
      games={games}
      icon="podium"
      title="Nothing recorded yet"
      message={message}
    />
  );
}
