import { useState } from 'react';
import { joinDetails, sortByName } from '../../../utils/text';
import { formatPositions } from '../../players/positions';
import { addChoices, CREATE } from '../planning/choices';
import { MatchSheet } from './MatchSheet';

const CREATE_OPTION = { value: CREATE, title: 'New player' };

function createPlayerOption(player) {
  const detail = joinDetails(player.isOnRoster && 'On this roster', formatPositions(player));
  return { value: player.id, title: player.displayName, detail };
}

/** Returns the likely players, a new player, the roster, the file's new players, and the rest. */
function listTargetOptions({ key, suggestions }, matches, players) {
  const others = players.filter(player => !suggestions.includes(player));
  return [
    ...suggestions.map(createPlayerOption),
    CREATE_OPTION,
    ...others.filter(player => player.isOnRoster).map(createPlayerOption),
    ...matches
      .filter(match => match.target === CREATE && match.key !== key)
      .map(match => ({ value: match.key, title: match.name, detail: 'New in these rows' })),
    ...others.filter(player => !player.isOnRoster).map(createPlayerOption),
  ];
}

/** Returns the keys of undecided, then new, then matched players, each group by name. */
function orderMatchKeys(matches) {
  const getPriority = ({ target }) => [CREATE, null].indexOf(target);
  return sortByName(matches)
    .sort((left, right) => getPriority(right) - getPriority(left))
    .map(match => match.key);
}

export function PlayersSheet({ plan, choices, onChangeChoices, onClose }) {
  const { matches } = plan.players;
  // The order is fixed when the sheet opens, so that a row stays in place when it is changed.
  const [orderedKeys] = useState(() => orderMatchKeys(matches));
  const matchByKey = new Map(matches.map(match => [match.key, match]));
  const rows = orderedKeys
    .flatMap(key => matchByKey.get(key) ?? [])
    .map(({ key, name, sourceId, isNameShared, suggestions = [], target, player }) => ({
      key,
      name,
      detail: joinDetails(
        isNameShared && sourceId && `Player ID ${sourceId.toUpperCase()}`,
        target === null && suggestions.length === 1 && `Is this ${suggestions[0].name}?`,
      ),
      suggestions,
      target,
      targetName: target === CREATE ? CREATE_OPTION.title : (player.displayName ?? player.name),
    }));
  return (
    <MatchSheet
      title="Players"
      subtitle="Tap a name to change who it is."
      matches={rows}
      listOptions={match => listTargetOptions(match, matches, plan.context.players)}
      onSelect={(key, target) => onChangeChoices(addChoices(choices, 'players', { [key]: target }))}
      onClose={onClose}
    />
  );
}
