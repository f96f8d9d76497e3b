// Each operation makes one random user action through `write`, and mirrors it in `model`.

function pickSubset(random, items) {
  return items.filter(() => random.generateBoolean());
}

function generateDate(random) {
  return `2027-01-0${random.generateInteger(1, 4)}`;
}

function generateGameFields(random, league) {
  const attendeeIds = pickSubset(random, league.playerIds);
  return {
    leagueId: league.id,
    opponent: 'Oakfield',
    venue: '',
    notes: '',
    date: generateDate(random),
    ourScore: random.generateInteger(0, 2),
    theirScore: random.generateInteger(0, 2),
    attendeeIds,
    statValues: attendeeIds.flatMap(playerId =>
      pickSubset(random, league.enabledStatIds).map(statId => ({
        playerId,
        statId,
        value: random.generateInteger(0, 6) / 2,
      })),
    ),
  };
}

async function addPlayer({ model, random, write }) {
  const league = random.pickItem(model.leagues);
  const playerId = random.pickItem(model.playerIds);
  const isNew = playerId === undefined || random.generateBoolean();
  const [addedId] = await write('addToRoster', {
    leagueId: league.id,
    ...(isNew ? { lines: [{ name: 'Sam' }] } : { playerIds: [playerId] }),
  });
  model.playerIds = [...new Set([...model.playerIds, addedId])];
  league.playerIds = [...new Set([...league.playerIds, addedId])];
}

async function toggleRosterEntry({ model, random, write }) {
  const league = random.pickItem(model.leagues);
  const playerId = random.pickItem(league.playerIds);
  if (playerId !== undefined) {
    const active = league.inactiveIds.delete(playerId);
    if (!active) {
      league.inactiveIds.add(playerId);
    }
    await write('setRosterActive', { leagueId: league.id, playerId, active });
  }
}

async function changeEnabledStats({ model, random, write }) {
  const league = random.pickItem(model.leagues);
  league.enabledStatIds = pickSubset(random, league.statIds);
  const { id, name, season, sportId, enabledStatIds } = league;
  await write('saveLeague', { id, name, season, sportId, enabledStatIds });
}

async function recordGame({ model, random, write }) {
  const fields = generateGameFields(random, random.pickItem(model.leagues));
  const id = await write('saveGame', fields);
  model.games.push({ id, leagueId: fields.leagueId, revisions: [fields] });
}

async function editGame({ model, random, write }, game) {
  const league = model.leagues.find(({ id }) => id === game.leagueId);
  // New notes make it a change, whatever the other fields are.
  const fields = { ...generateGameFields(random, league), notes: `Edit ${game.revisions.length}` };
  await write('saveGame', { ...fields, id: game.id });
  const hiddenValues = game.revisions
    .at(-1)
    .statValues.filter(({ statId }) => !league.enabledStatIds.includes(statId))
    .filter(({ playerId }) => fields.attendeeIds.includes(playerId));
  game.revisions.push({ ...fields, statValues: [...fields.statValues, ...hiddenValues] });
}

async function restoreRevision({ random, write }, game) {
  const revision = random.generateInteger(1, game.revisions.length);
  await write('restoreRevision', { gameId: game.id, revision });
  game.revisions.push(game.revisions[revision - 1]);
}

async function deleteGame({ model, write }, game) {
  await write('deleteGame', game.id);
  model.games = model.games.filter(other => other !== game);
}

async function deleteAndUndo({ write }, game) {
  await write('restoreDeletedGame', await write('deleteGame', game.id));
}

async function recordBatch({ model, random, write }) {
  const date = generateDate(random);
  const results = pickSubset(random, model.playerIds).map(playerId => ({
    playerId,
    typeId: random.pickItem(model.types).id,
    value: random.generateInteger(1, 5),
  }));
  await write('saveBatch', { date, results });
  for (const result of results) {
    model.lastResultId += 1;
    model.results.push({ ...result, date, id: model.lastResultId });
  }
}

async function correctResult({ random, write }, result) {
  Object.assign(result, { date: generateDate(random), value: random.generateInteger(1, 5) });
  await write('correctResult', { resultId: result.id, date: result.date, value: result.value });
}

async function deleteResult({ model, write }, result) {
  await write('deleteResult', result.id);
  model.results = model.results.filter(other => other !== result);
}

/** Where both players have a value in `revision`, that of `preferredId` stays. */
function mergeRevision(revision, { preferredId, replaceId }) {
  const entries = [...revision.statValues].sort(
    (left, right) => (left.playerId === preferredId) - (right.playerId === preferredId),
  );
  const entryByCell = new Map(
    entries
      .map(entry => ({ ...entry, playerId: replaceId(entry.playerId) }))
      .map(entry => [`${entry.playerId}:${entry.statId}`, entry]),
  );
  return {
    ...revision,
    attendeeIds: [...new Set(revision.attendeeIds.map(replaceId))],
    statValues: [...entryByCell.values()],
  };
}

async function mergePlayers({ model, random, read, write }) {
  if (model.playerIds.length < 3) {
    return;
  }
  const [keptId, removedId] = random.pickItems(model.playerIds, 2);
  const preferredId = random.pickItem([keptId, removedId]);
  const { conflicts } = await read('getMergePreview', { keptId, removedId });
  const choices = Object.fromEntries(conflicts.map(({ key }) => [key, preferredId]));
  await write('mergePlayers', { keptId, removedId, choices });

  const replaceId = id => (id === removedId ? keptId : id);
  model.playerIds = model.playerIds.filter(id => id !== removedId);
  for (const league of model.leagues) {
    const activeIds = league.playerIds.filter(id => !league.inactiveIds.has(id)).map(replaceId);
    league.playerIds = [...new Set(league.playerIds.map(replaceId))];
    league.inactiveIds = new Set(league.playerIds.filter(id => !activeIds.includes(id)));
  }
  for (const game of model.games) {
    game.revisions = game.revisions.map(revision =>
      mergeRevision(revision, { preferredId, replaceId }),
    );
  }
  for (const result of model.results) {
    result.playerId = replaceId(result.playerId);
  }
}

async function backUpAndRestore({ write }) {
  const { content } = await write('buildBackupFile');
  await write('restoreBackup', content);
}

/** Applies `operation` to a random item of the model's list `listName`, if it has one. */
function applyToRandomItem(listName, operation) {
  return async context => {
    const item = context.random.pickItem(context.model[listName]);
    if (item) {
      await operation(context, item);
    }
  };
}

// An operation is repeated to make it more frequent.
export const OPERATIONS = [
  ...Array(4).fill(addPlayer),
  ...Array(6).fill(recordGame),
  ...Array(2).fill(recordBatch),
  ...Array(2).fill(applyToRandomItem('games', editGame)),
  toggleRosterEntry,
  mergePlayers,
  changeEnabledStats,
  backUpAndRestore,
  applyToRandomItem('games', restoreRevision),
  applyToRandomItem('games', deleteGame),
  applyToRandomItem('games', deleteAndUndo),
  applyToRandomItem('results', correctResult),
  applyToRandomItem('results', deleteResult),
];
