import {
  MAX_WORKLOAD_RATIO,
  MIN_ATTEMPT_COUNT,
  MIN_AVERAGE_GAME_COUNT,
} from './leaderboards/buildBoards';
import { MIN_CONFIDENT_GAME_COUNT, MIN_MEANINGFUL_GAME_COUNT } from './warnings';

export const GUIDE_TOPICS = [
  {
    icon: 'link-variant',
    title: 'Associations, not causes',
    text: 'The team may win more when someone plays because they missed the hardest opponents, or always turn up with a strong teammate. Substitutions matter too. These numbers show what went together, not why.',
  },
  {
    icon: 'scale-balance',
    title: 'With and without',
    text: 'A win rate is the share of games won, with a draw as half a win. “With” is the games a player attended; “without” is all the others. The number after each is how many. The difference is in percentage points: 70% with and 50% without is +20.',
  },
  {
    icon: 'arrow-expand-horizontal',
    title: 'The 95% confidence interval (CI)',
    text: 'The dot is what happened. The band is the range of long-run rates that could plausibly have produced it. More games make the band narrower.',
    examples: [
      { label: '4 of 5 won', successCount: 4, trialCount: 5 },
      { label: '40 of 50 won', successCount: 40, trialCount: 50 },
    ],
  },
  {
    icon: 'alert-outline',
    title: 'The warnings',
    text: `Below ${MIN_MEANINGFUL_GAME_COUNT} games on either side, the difference is hidden. Below ${MIN_CONFIDENT_GAME_COUNT}, or with a very wide interval, confidence is low. Someone who plays more than 9 games in 10 leaves few to compare with.`,
  },
  {
    icon: 'tune-vertical',
    title: 'Adjusted impact',
    text: 'Someone who only meets weak teams looks better than they are. The adjusted figure weighs every game at once, allowing for the opponent and who else played, and gives the change in the score margin that goes with a player. Without comparable scores it uses the win rate. Estimates are pulled toward zero on purpose, so a few lucky games count for little, and two players who always come together share the credit. They remain associations.',
  },
  {
    icon: 'trending-up',
    title: 'When a player stands out',
    text: 'In a whole squad, someone will look special by luck alone. A difference is only coloured when it has no warning, passes a stricter test that allows for how many players were compared, and is still there after allowing for opponents and teammates.',
  },
  {
    icon: 'podium',
    title: 'Per game, and per recorded game',
    text: 'For something you count, such as goals, a blank adds nothing and “per game” covers every game played. For something you measure, such as a time, blank games are left out. “Recorded” is the number of games in which the stat wasn’t blank. Some stats, such as a high game or a swim, rank by the single best.',
  },
  {
    icon: 'account-star-outline',
    title: 'Bowlers, pitchers and keepers',
    text: 'Runs conceded or goals against rank only the players who did that job, over the games in which they did it. Any of the job’s stats, even a 0, counts the game.',
  },
  {
    icon: 'numeric-3-circle-outline',
    title: 'Small samples',
    text: `An average from fewer than ${MIN_AVERAGE_GAME_COUNT} games ranks after the others. So does a success rate from fewer than ${MIN_ATTEMPT_COUNT} attempts, and a bowler or pitcher with less than 1/${MAX_WORKLOAD_RATIO} of the biggest workload.`,
  },
  {
    icon: 'percent-outline',
    title: 'Scoring likelihood and rates',
    text: 'Scoring likelihood, such as “Games with a goal”, is the share of a player’s games in which they scored at least once. Rates come from totals: 1 of 1 and then 1 of 9 is 20%. The range under a percentage is its 95% interval.',
  },
  {
    icon: 'flag-outline',
    title: 'Forfeits and shoot-outs',
    text: 'A forfeit counts in the team’s record, form and streaks, and nowhere else. A game decided by a shoot-out stays a draw.',
  },
];
