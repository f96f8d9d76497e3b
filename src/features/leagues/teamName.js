/** Returns the label of the league's own side on a scoreboard. */
export function getTeamLabel(league) {
  return league.teamName || 'Us';
}
