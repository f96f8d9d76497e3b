const BALLS_PER_OVER = 6;
const OVER_COUNT = 35;
// The outcome of a ball that takes no wicket, in proportion to how often it happens.
const RUNS_PER_BALL = [...Array(20).fill(0), ...Array(9).fill(1), 2, 2, 3, 4, 4, 4];
const BOWLING_POSITIONS = ['Pace bowler', 'Spin bowler', 'All-rounder'];

/** Plays one batter's innings of at most `maxBallCount` balls. Like a scorer, it leaves zeros blank. */
function simulateBatter(random, battingIndex, maxBallCount) {
  const runsByBall = [];
  let isOut = false;
  while (!isOut && runsByBall.length < maxBallCount) {
    isOut = random.generateBoolean(0.024 + 0.007 * battingIndex);
    const isSix = random.generateBoolean(0.012);
    runsByBall.push(isOut ? 0 : Math.max(6 * isSix, random.pickItem(RUNS_PER_BALL)));
  }
  const countBalls = runs => runsByBall.filter(other => other === runs).length || null;
  return {
    runs: runsByBall.reduce((total, runs) => total + runs, 0),
    ballsFaced: runsByBall.length,
    timesOut: isOut ? 1 : null,
    fours: countBalls(4),
    sixes: countBalls(6),
  };
}

/** The last batter, and those who come after the overs run out, are not out or do not bat. */
function simulateBatting(random, batterCount) {
  let remainingBallCount = OVER_COUNT * BALLS_PER_OVER;
  return Array.from({ length: batterCount }, (_, index) => {
    if (remainingBallCount === 0) {
      return {};
    }
    const isLast = index === batterCount - 1;
    const values = simulateBatter(random, index, Math.min(remainingBallCount, isLast ? 3 : 80));
    remainingBallCount -= values.ballsFaced;
    return isLast ? { ...values, timesOut: null } : values;
  });
}

/** The bowlers share the overs until ten wickets fall, and a batter bowls one now and then. */
function simulateBowling(random, attendees) {
  const bowlers = attendees.filter(
    player => BOWLING_POSITIONS.includes(player.position) || random.generateBoolean(0.04),
  );
  const valuesByPlayer = new Map();
  let wicketCount = 0;
  for (let ball = 0; ball < OVER_COUNT * BALLS_PER_OVER && wicketCount < 10; ball += 1) {
    const bowler = bowlers.at(-1 - (Math.floor(ball / BALLS_PER_OVER) % bowlers.length));
    const values = valuesByPlayer.get(bowler) ?? { ballsBowled: 0, runsConceded: 0, wickets: 0 };
    const isWicket = random.generateBoolean(0.042);
    wicketCount += Number(isWicket);
    valuesByPlayer.set(bowler, {
      ballsBowled: values.ballsBowled + 1,
      runsConceded: values.runsConceded + (isWicket ? 0 : random.pickItem(RUNS_PER_BALL)),
      wickets: values.wickets + Number(isWicket),
    });
  }
  return valuesByPlayer;
}

/** Returns a game's scores, which include extras, and a line for each of `attendees`, in batting order. */
export function simulateCricketGame(random, attendees) {
  const batting = simulateBatting(random, attendees.length);
  const bowlingByPlayer = simulateBowling(random, attendees);
  const lines = attendees.map((player, index) => ({
    player,
    values: {
      ...batting[index],
      ...bowlingByPlayer.get(player),
      catches: random.generateBoolean(player.position === 'Wicketkeeper' ? 0.7 : 0.2) ? 1 : null,
    },
  }));
  const computeScore = statKey =>
    lines.reduce(
      (total, line) => total + (line.values[statKey] ?? 0),
      random.generateInteger(4, 16),
    );
  return { lines, ourScore: computeScore('runs'), theirScore: computeScore('runsConceded') };
}
