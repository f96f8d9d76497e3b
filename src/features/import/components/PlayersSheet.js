import { useState } from 'react';
import { formatTimestamp } from '../../../utils/dates';
import { joinDetails, normalizeSearchText, sortByName } from '../../../utils/text';
import { addChoices, CREATE } from '../planning/choices';
import { MatchSheet } from './MatchSheet';

const CREATE_OPTION = { key: CREATE, name: 'New player' };

function createPlayerOption({ id, name, positions, isOnRoster }) {
  return {
    key: id,
    name,
    detail: joinDetails(isOnRoster && 'On this roster', positions.join(', ')),
  };
}

/** The date of creation helps to tell two players of one name apart. */
function createNamesakeOption(player) {
  const option = createPlayerOption(player);
  return {
    ...option,
    detail: joinDetails(option.detail, `Added ${formatTimestamp(player.createdAt)}`),
  };
}

/** Returns the match's namesakes, a new player, the roster, the file's new players, and the rest. */
function listTargetOptions(match, matches, players) {
  const searchKey = normalizeSearchText(match.name);
  const namesakes = players.filter(player => normalizeSearchText(player.name) === searchKey);
  const others = players.filter(player => !namesakes.includes(player));
  const newPlayerOptions = matches
    .filter(({ key, target }) => target === CREATE && key !== match.key)
    .map(({ key, name }) => ({ key, name, detail: 'New in these rows' }));
  return [
    ...namesakes.map(createNamesakeOption),
    CREATE_OPTION,
    ...others.filter(player => player.isOnRoster).map(createPlayerOption),
    ...newPlayerOptions,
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

export function PlayersSheet({ plan, context, choices, onChangeChoices, onClose }) {
  const { matches } = plan.players;
  // The order is fixed when the sheet opens, so that a row stays in place when it is changed.
  const [orderedKeys] = useState(() => orderMatchKeys(matches));
  const matchByKey = new Map(matches.map(match => [match.key, match]));
  const rows = orderedKeys
    .flatMap(key => matchByKey.get(key) ?? [])
    .map(({ key, name, sourceId, isNameShared, target, player }) => ({
      key,
      name,
      detail: isNameShared && sourceId ? `Player ID ${sourceId.toUpperCase()}` : undefined,
      target,
      targetName: target === CREATE ? CREATE_OPTION.name : player.name,
    }));
  return (
    <MatchSheet
      title="Players"
      subtitle="Tap a name to change who it is."
      matches={rows}
      listOptions={match => listTargetOptions(match, matches, context.players)}
      onSelect={(key, target) => onChangeChoices(addChoices(choices, 'players', { [key]: target }))}
      onClose={onClose}
    />
  );
}
