const PLAYER_NAME = 'Maya Okafor';

const openPlayersTab = preview => preview.press('Players', 'tab');

async function openPlayerRoute(preview, routeName, playerName = PLAYER_NAME) {
  await preview.navigate(routeName, { playerId: await preview.findId('Player', playerName) });
}

async function openCardLayout(preview) {
  await openPlayersTab(preview);
  await preview.press('Show as cards');
}

async function addPlayerWithoutLeague(preview) {
  await openPlayersTab(preview);
  await preview.press('Add a player');
  await preview.typeText('Name', PLAYER_NAME);
  await preview.press('Save player');
  await preview.press(/^Maya Okafor/);
}

export const scenes = [
  { name: 'players-list', open: openPlayersTab },
  { name: 'players-list-empty', dataset: 'empty', open: openPlayersTab },
  { name: 'players-list-long-names', dataset: 'longNames', open: openPlayersTab },
  { name: 'players-cards', open: openCardLayout },
  { name: 'players-cards-long-names', dataset: 'longNames', open: openCardLayout },
  {
    name: 'players-filter-sheet',
    async open(preview) {
      await openPlayersTab(preview);
      await preview.press('Freshness: Any');
    },
  },
  {
    name: 'players-sort-sheet',
    async open(preview) {
      await openPlayersTab(preview);
      await preview.press('Sort by: Name');
      await preview.press(/^Last assessed/, 'radio');
      await preview.press('Sort by: Last assessed');
    },
  },
  {
    name: 'players-no-match',
    async open(preview) {
      await openPlayersTab(preview);
      await preview.press('Status: Any');
      await preview.press('Inactive', 'radio');
      await preview.typeText('Search players', 'Maya');
    },
  },
  {
    name: 'players-list-error',
    async open(preview) {
      await preview.injectFailure('database', 'selectRows');
      await openPlayersTab(preview);
    },
  },
  {
    name: 'player-profile',
    height: 2000,
    open: preview => openPlayerRoute(preview, 'PlayerProfile'),
  },
  {
    name: 'player-profile-long-names',
    dataset: 'longNames',
    height: 1900,
    open: preview => preview.navigate('PlayerProfile', { playerId: 1 }),
  },
  {
    name: 'player-profile-unassessed',
    open: preview => openPlayerRoute(preview, 'PlayerProfile', 'Noah Kim'),
  },
  {
    name: 'player-profile-swimmer',
    dataset: 'outcomes',
    async open(preview) {
      await preview.navigate('PlayerProfile', { playerId: 1 });
      await preview.waitForText('No radar yet');
    },
  },
  { name: 'player-profile-new', dataset: 'empty', height: 1000, open: addPlayerWithoutLeague },
  {
    name: 'player-delete-dialog',
    dataset: 'empty',
    async open(preview) {
      await addPlayerWithoutLeague(preview);
      await preview.press('Delete player');
    },
  },
  {
    name: 'players-new-list',
    async open(preview) {
      await preview.navigate('NewPlayers');
      await preview.typeText('Names', `7 Ana Costa\nBen Adeyemi\n${PLAYER_NAME}\nCara Doyle`);
    },
  },
  { name: 'player-editor', open: preview => openPlayerRoute(preview, 'PlayerEditor') },
  {
    name: 'player-editor-duplicate-name',
    async open(preview) {
      await preview.navigate('PlayerEditor');
      await preview.typeText('Name', PLAYER_NAME);
    },
  },
  {
    name: 'player-editor-leagues-sheet',
    async open(preview) {
      await openPlayerRoute(preview, 'PlayerEditor');
      await preview.press(/^Leagues:/);
    },
  },
];
