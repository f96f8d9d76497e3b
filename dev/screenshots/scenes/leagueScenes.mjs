const ROVERS_ID = 4;

async function openSportPicker(preview) {
  await preview.navigate('LeagueEditor');
  await preview.press('Sport: Choose a sport');
}

async function chooseSport(preview, name) {
  await openSportPicker(preview);
  await preview.typeText('Search sports', name);
  await preview.press(name, 'radio');
}

async function addStat(preview, buttonName, statName) {
  await preview.press(buttonName);
  await preview.typeText('Stat name', statName);
  await preview.press('Add stat');
}

async function fillCustomSport(preview) {
  await openSportPicker(preview);
  await preview.press('Create a custom sport');
  await preview.typeText('Sport name', 'Quadball');
  await addStat(preview, 'Add a stat', 'Hoops');
  await addStat(
    preview,
    'Add a stat',
    'Flag catches in the last five minutes of a game that is tied',
  );
}

async function openRoster(preview, leagueId = ROVERS_ID) {
  await preview.navigate('LeagueDetail', { leagueId, segment: 'roster' });
  await preview.getControl('Add player').waitFor();
}

async function openAddPlayers(preview) {
  await openRoster(preview);
  await preview.press('Add player');
}

export const scenes = [
  { name: 'league-list', async open() {} },
  { name: 'league-list-long-names', dataset: 'longNames', async open() {} },
  {
    name: 'league-detail-error',
    async open(preview) {
      await preview.injectFailure('database', 'selectRows');
      await preview.navigate('LeagueDetail', { leagueId: ROVERS_ID });
      await preview.waitForText('Couldn’t load this');
    },
  },
  { name: 'league-new', dataset: 'empty', open: preview => preview.navigate('LeagueEditor') },
  {
    name: 'league-new-invalid',
    dataset: 'empty',
    async open(preview) {
      await preview.press('Create your first league');
      await preview.press('Create league');
    },
  },
  {
    name: 'league-new-stats',
    dataset: 'empty',
    height: 1700,
    async open(preview) {
      await chooseSport(preview, 'Cricket');
      await addStat(preview, 'Add custom stat', 'Dropped catches');
    },
  },
  {
    name: 'league-new-save-failed',
    dataset: 'empty',
    async open(preview) {
      await chooseSport(preview, 'Golf');
      await preview.typeText('Name', 'Heathside');
      await preview.injectFailure('database', 'executeTransaction');
      await preview.press('Create league');
    },
  },
  {
    name: 'league-stat-sheet',
    dataset: 'empty',
    async open(preview) {
      await chooseSport(preview, 'Soccer');
      await addStat(preview, 'Add custom stat', 'Chances created');
      await preview.press('Edit Chances created');
    },
  },
  {
    name: 'league-stat-sheet-time',
    dataset: 'empty',
    height: 1000,
    async open(preview) {
      await chooseSport(preview, 'Swimming');
      await preview.press('Add custom stat');
      await preview.typeText('Stat name', '50 butterfly');
      await preview.press('Time', 'radio');
      await preview.press('Seconds', 'radio');
      await preview.press('Personal best', 'radio');
    },
  },
  {
    name: 'league-stat-sheet-scoring',
    dataset: 'empty',
    height: 1000,
    async open(preview) {
      await chooseSport(preview, 'Netball');
      await preview.press('Add custom stat');
      await preview.typeText('Stat name', 'Super shots');
      await preview.press('Counts as scoring', 'switch');
      await preview.typeText('Each one adds to our score', '2');
    },
  },
  {
    name: 'league-edit',
    height: 1700,
    open: preview => preview.navigate('LeagueEditor', { leagueId: ROVERS_ID }),
  },
  {
    name: 'league-delete',
    dataset: 'longNames',
    async open(preview) {
      await preview.navigate('LeagueEditor', { leagueId: 1 });
      await preview.press('Delete league');
    },
  },
  {
    name: 'league-next-season',
    open: preview => preview.navigate('LeagueEditor', { previousLeagueId: ROVERS_ID }),
  },
  {
    name: 'league-next-season-exists',
    async open(preview) {
      await preview.navigate('LeagueEditor', { previousLeagueId: ROVERS_ID });
      await preview.press('Create league');
      await preview.getControl('Edit league').waitFor();
      await preview.navigate('LeagueEditor', { previousLeagueId: ROVERS_ID });
      await preview.waitForText('You already have');
    },
  },
  { name: 'sport-picker', dataset: 'empty', open: openSportPicker },
  {
    name: 'sport-picker-search',
    dataset: 'empty',
    async open(preview) {
      await openSportPicker(preview);
      await preview.typeText('Search sports', 'ball');
    },
  },
  {
    name: 'sport-picker-no-match',
    dataset: 'empty',
    async open(preview) {
      await openSportPicker(preview);
      await preview.typeText('Search sports', 'Quadball');
    },
  },
  {
    name: 'sport-picker-custom',
    dataset: 'empty',
    async open(preview) {
      await fillCustomSport(preview);
      await preview.press('Save sport');
      await preview.press('Sport: Quadball');
    },
  },
  { name: 'sport-new', dataset: 'empty', open: fillCustomSport },
  {
    name: 'sport-delete',
    dataset: 'empty',
    async open(preview) {
      await fillCustomSport(preview);
      await preview.press('Save sport');
      await preview.press('Edit this sport');
      await preview.press('Delete sport');
    },
  },
  {
    name: 'sport-in-use',
    dataset: 'empty',
    height: 1000,
    async open(preview) {
      await fillCustomSport(preview);
      await preview.press('Save sport');
      await preview.getControl('Edit this sport').waitFor();
      await preview.typeText('Name', 'Owls');
      await preview.press('Create league');
      await preview.press('Edit league');
      await preview.press('Edit this sport');
      await preview.waitForText('Used by Owls.');
    },
  },
  { name: 'roster', open: openRoster },
  { name: 'roster-long-names', dataset: 'longNames', open: preview => openRoster(preview, 1) },
  { name: 'roster-empty', dataset: 'longNames', open: preview => openRoster(preview, 3) },
  {
    name: 'roster-player',
    async open(preview) {
      await openRoster(preview);
      await preview.press(/^Maya Okafor,/);
    },
  },
  {
    name: 'roster-reactivate',
    async open(preview) {
      await openRoster(preview);
      await preview.page.mouse.move(160, 400);
      await preview.page.mouse.wheel(0, 600);
      await preview.press('Owen Price is active', 'switch');
    },
  },
  {
    name: 'roster-number',
    async open(preview) {
      await openRoster(preview);
      await preview.page.getByRole('button', { name: 'Shirt number of' }).first().click();
      await preview.typeText('Shirt number', '1');
    },
  },
  {
    name: 'roster-add-guest',
    async open(preview) {
      await preview.navigate('GameEditor', { leagueId: ROVERS_ID });
      await preview.press('Add player');
      await preview.typeText('Names', 'Noah Reed');
      await preview.press(/^Guest for this game only/, 'switch');
    },
  },
  {
    name: 'roster-add-correction',
    async open(preview) {
      await openAddPlayers(preview);
      await preview.typeText('Names', '2 Metre Pete');
      await preview.press('Edit Metre Pete');
    },
  },
  {
    name: 'roster-add-new',
    height: 1100,
    async open(preview) {
      await openAddPlayers(preview);
      await preview.typeText(
        'Names',
        '1 Maya Okafor\n27\tLi Wei\tGK\nTeo Lind\nSubs:\n27 Eve Dunn\nAsante, Kofi',
      );
    },
  },
  {
    name: 'roster-add-invalid',
    async open(preview) {
      await openAddPlayers(preview);
      await preview.typeText('Names', 'Ines Duarte\nines duarte');
      await preview.press('Add 2 players');
    },
  },
  {
    name: 'roster-add-existing',
    async open(preview) {
      await openAddPlayers(preview);
      await preview.press('Existing', 'tab');
      await preview.page.getByRole('checkbox').first().click();
    },
  },
];
