import { MINIMUM_AVERAGE_GAME_COUNT } from './leaderboards/buildBoards';
import { MINIMUM_CONFIDENT_GAME_COUNT, MINIMUM_MEANINGFUL_GAME_COUNT } from './warnings';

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
    text: `Below ${MINIMUM_MEANINGFUL_GAME_COUNT} games on either side, the difference is hidden. Below ${MINIMUM_CONFIDENT_GAME_COUNT}, or with a very wide interval, confidence is low. Someone who plays more than 9 games in 10 leaves few to compare with.`,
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
    title: 'Leaderboards',
    text: `For something you count, such as goals, a blank adds nothing and the average covers every game played. For something you measure, such as a time, blank games are left out. An average from fewer than ${MINIMUM_AVERAGE_GAME_COUNT} games ranks after the others.`,
  },
  {
    icon: 'percent-outline',
    title: 'Scoring likelihood and rates',
    text: '“Scores in” is the share of games in which a player scored at least once. Rates such as shooting percentage come from totals: 1 of 1 and then 1 of 9 is 20%.',
  },
];
