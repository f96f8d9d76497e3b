const ROVERS_ID = 4;

/** Adds a misspelt Maya Okafor to the roster, and returns the ids of the two. */
async function addDuplicate(preview) {
  await preview.navigate('LeagueDetail', { leagueId: ROVERS_ID, segment: 'roster' });
  await preview.press('Add player');
  await preview.typeText('Names', '19 Maia Okafor');
  await preview.press('Maia Okafor is Someone new', 'radio');
  await preview.press('Add 1 player');
  await preview.getControl('Names', 'textbox').waitFor({ state: 'detached' });
  return {
    keptId: await preview.findId('Player', 'Maya Okafor'),
    removedId: await preview.findId('Player', 'Maia Okafor'),
  };
}

async function openTeamView(preview) {
  await preview.navigate('LeagueDetail', { leagueId: ROVERS_ID, segment: 'analysis' });
  await preview.press('Team', 'tab');
}

export const scenes = [
  {
    name: 'merge-picker',
    async open(preview) {
      const { keptId } = await addDuplicate(preview);
      await preview.navigate('MergePlayers', { keptId });
    },
  },
  {
    name: 'merge-preview',
    height: 1000,
    async open(preview) {
      const { keptId, removedId } = await addDuplicate(preview);
      await preview.navigate('MergePlayers', { keptId: removedId, removedId: keptId });
    },
  },
  {
    name: 'merge-conflicts-long-names',
    dataset: 'longNames',
    async open(preview) {
      await preview.navigate('MergePlayers', { keptId: 1, removedId: 3 });
      await preview.press('Merge players');
      await preview.waitForText('still to choose');
    },
  },
  {
    name: 'merge-revision',
    height: 1100,
    async open(preview) {
      const [{ gameId, keptId, removedId }] = await preview.selectRows(
        `SELECT gameId, kept.playerId AS keptId, removed.playerId AS removedId
        FROM StatEntry AS kept JOIN StatEntry AS removed USING (gameId, statId)
        JOIN Game ON Game.id = gameId
        WHERE kept.value > removed.value AND Game.leagueId = ? AND revision = 1 LIMIT 1`,
        [ROVERS_ID],
      );
      await preview.navigate('MergePlayers', { keptId, removedId });
      for (const name of [/^All from/, 'Merge players', 'Merge']) {
        await preview.press(name);
      }
      await preview.waitForText('Merged into');
      await preview.navigate('GameRevision', { gameId, revision: 1 });
      await preview.waitForText('before two players were merged');
    },
  },
  {
    name: 'merge-name-warning',
    async open(preview) {
      const { removedId } = await addDuplicate(preview);
      await preview.navigate('PlayerEditor', { playerId: removedId });
    },
  },
  {
    name: 'merge-data-quality',
    height: 2400,
    async open(preview) {
      await addDuplicate(preview);
      await openTeamView(preview);
      await preview.waitForText('one person?');
    },
  },
  {
    name: 'rename-venue',
    async open(preview) {
      const [first, second] = await preview.selectRows(
        "SELECT DISTINCT venue FROM Game WHERE leagueId = ? AND venue <> ''",
        [ROVERS_ID],
      );
      await preview.navigate('Rename', { leagueId: ROVERS_ID, field: 'venue', name: first.venue });
      await preview.typeText('New name', second.venue);
    },
  },
];
