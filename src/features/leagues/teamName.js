/** Returns the label of the league's own side on a scoreboard. */
export function getTeamLabel(league) {
  return league.teamName || 'Us';
}

/** Returns the name by which others know the team: its own, or else the league's. */
export function getTeamName(league) {
  return league.teamName.trim() || league.name.trim();
}
