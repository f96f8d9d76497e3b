import { playerNameSchema } from '../../players/playerSchema';
import { createSchemaParser, memoizeByText } from '../reading/createRowReader';
import { createPlayerReference } from './matchPlayers';

/** `name` may already be a full name, which a Last Name column repeats for sorting. */
function appendLastName(name, lastName) {
  return lastName === '' || name.endsWith(` ${lastName}`) ? name : `${name} ${lastName}`;
}

/** Returns a function from a row to the reference of its player; undefined for an invalid name. */
export function createPlayerReader(reader) {
  const parseName = createSchemaParser(playerNameSchema);
  const getReferenceFactory = memoizeByText(name =>
    memoizeByText(playerIdText => createPlayerReference(name, playerIdText)),
  );
  return function readPlayer(row) {
    const lastName = reader.getText(row, 'lastName');
    const name = reader.readField(row, 'player', text => parseName(appendLastName(text, lastName)));
    return name && getReferenceFactory(name)(reader.getText(row, 'playerId'));
  };
}
