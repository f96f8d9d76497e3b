// Each entry is a name, a position and the share of games attended.
export const SOCCER_SQUAD = [
  ['Maya Okafor', 'Forward', 0.55],
  ['Theo Lind', 'Forward', 0.72],
  ['Jonas Berg', 'Winger', 0.85],
  ['Priya Shah', 'Midfielder', 0.95],
  ['Amir Haddad', 'Midfielder', 0.8],
  ['Zoë Müller', 'Midfielder', 0.7],
  ['Kwame Mensah', 'Winger', 0.62],
  ['Luis Ortega', 'Defender', 0.7],
  ['Hannah Reid', 'Defender', 0.86],
  ['Tomás Silva', 'Defender', 0.8],
  ['Ife Adeyemi', 'Defender', 0.88],
  ['Callum Frost', 'Midfielder', 1],
  ['Sam Whitlock', 'Goalkeeper', 1],
  ['Mei Tanaka', 'Defender', 0.6],
  ['Noah Kim', 'Midfielder', 0.07],
  ['Owen Price', 'Defender', 0.2],
];

export const BASKETBALL_SQUAD = [
  ['Jonas Berg', 'Shooting guard', 0.8],
  ['Dre Coleman', 'Point guard', 1],
  ['Chloe Martin', 'Small forward', 0.85],
  ['Marcus Webb', 'Center', 0.6],
  ['Sofia Rossi', 'Shooting guard', 0.85],
  ['Eli Navarro', 'Power forward', 0.9],
  ['Tariq Aziz', 'Power forward', 0.65],
  ['Maya Okafor', 'Point guard', 0.55],
  ['Grace Liu', 'Center', 0.8],
];

export const CRICKET_SQUAD = [
  ['Arjun Mehta', 'Batter', 0.9],
  ['Ben Hollis', 'Batter', 0.85],
  ['Freya Walsh', 'Batter', 0.6],
  ['Rohan Iyer', 'Wicketkeeper', 1],
  ['Jack Tindall', 'All-rounder', 0.9],
  ['Imran Qureshi', 'All-rounder', 0.85],
  ['Will Ashby', 'Batter', 0.8],
  ['Nadia Perera', 'Spin bowler', 0.9],
  ['Tom Garrick', 'Pace bowler', 1],
  ['Luis Ortega', 'Pace bowler', 0.6],
  ['Harry Dunn', 'Spin bowler', 0.85],
];

export const GOLF_SQUAD = [
  ['Ingrid Olsen', null, 0.9],
  ['Pat Donnelly', null, 0.9],
  ['Ruth Kaplan', null, 0.8],
  ['Theo Lind', null, 0.7],
  ['Victor Huang', null, 1],
  ['Alan Moss', null, 0.3],
];

export const OPPONENTS = [
  'Harbour Athletic',
  'Old Foundry',
  "St Anne's United",
  'Eastgate Wanderers',
  'Red Lion',
  'Canal Street',
  'Oakfield',
];

/** The soccer team usually beats these, and Callum Frost plays only against them. */
export const WEAK_OPPONENTS = ['Old Foundry', 'Red Lion', 'Oakfield'];
