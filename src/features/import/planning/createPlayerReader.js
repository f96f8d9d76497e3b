import { playerNameSchema } from '../../players/playerSchema';
import { createSchemaParser, memoizeByText } from '../reading/createRowReader';
import { createPlayerReference } from './matchPlayers';

/** Returns a function from a row to the reference of its player; undefined for an invalid name. */
export function createPlayerReader(reader) {
  const parseName = createSchemaParser(playerNameSchema);
  const getReferenceFactory = memoizeByText(name =>
    memoizeByText(playerIdText => createPlayerReference(name, playerIdText)),
  );
  return function readPlayer(row) {
    const name = reader.readField(row, 'player', parseName);
    return name && getReferenceFactory(name)(reader.getText(row, 'playerId'));
  };
}
