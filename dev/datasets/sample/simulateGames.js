import { WEAK_OPPONENTS } from './sampleSquads';

// Each simulator returns a game's scores or result, and a line of stats for each of `attendees`.

function countSuccesses(random, attemptCount, probability) {
  return Array.from({ length: attemptCount }).filter(() => random.generateBoolean(probability))
    .length;
}

function sumStat(lines, statKey) {
  return lines.reduce((total, line) => total + (line.values[statKey] ?? 0), 0);
}

const MAX_SHOTS_BY_POSITION = { Forward: 5, Winger: 3, Midfielder: 2, Defender: 1, Goalkeeper: 0 };

export function simulateSoccerGame(random, availablePlayers, opponent) {
  const isWeakOpponent = WEAK_OPPONENTS.includes(opponent);
  const attendees = availablePlayers.filter(
    player => isWeakOpponent || player.name !== 'Callum Frost',
  );
  const lines = attendees.map(player => {
    const shots = random.generateInteger(0, MAX_SHOTS_BY_POSITION[player.position]);
    const values = {
      shots: shots || null,
      goals: countSuccesses(random, shots, isWeakOpponent ? 0.22 : 0.1) || null,
      saves: player.position === 'Goalkeeper' ? random.generateInteger(2, 8) : null,
      yellowCards: random.generateBoolean(0.06) ? 1 : null,
    };
    return { player, values };
  });
  const ourScore = sumStat(lines, 'goals');
  const creators = lines.filter(line => !line.values.goals && !line.values.saves);
  creators.slice(0, 6).forEach(line => {
    if (sumStat(lines, 'assists') < ourScore && random.generateBoolean(0.35)) {
      line.values.assists = 1;
    }
  });
  const hasCaptain = attendees.some(player => player.name === 'Maya Okafor');
  const concedeProbability = (hasCaptain ? 0.05 : 0.5) + (isWeakOpponent ? 0 : 0.3);
  return { lines, ourScore, theirScore: countSuccesses(random, 5, concedeProbability) };
}

export function simulateBasketballGame(random, attendees) {
  const lines = attendees.map((player, index) => {
    const isTall = ['Center', 'Power forward'].includes(player.position);
    const fieldGoalsAttempted = random.generateInteger(3, 16 - index);
    const fieldGoalsMade = countSuccesses(random, fieldGoalsAttempted, isTall ? 0.5 : 0.4);
    const values = {
      points: 2 * fieldGoalsMade + random.generateInteger(0, 3),
      rebounds: random.generateInteger(1, isTall ? 11 : 5),
      assists: random.generateInteger(0, isTall ? 2 : 6),
      steals: random.generateInteger(0, 2),
      blocks: random.generateInteger(0, isTall ? 3 : 0),
      fieldGoalsMade,
      fieldGoalsAttempted,
    };
    return { player, values };
  });
  const ourScore = sumStat(lines, 'points');
  return { lines, ourScore, theirScore: ourScore + (random.generateInteger(-14, 10) || 2) };
}

export function simulateGolfGame(random, attendees) {
  const lines = attendees.map((player, index) => ({
    player,
    values: {
      strokes: 78 + 2 * index + random.generateInteger(0, 9),
      putts: random.generateInteger(29, 38),
      birdies: random.generateInteger(0, 2),
      pars: random.generateInteger(4, 9),
    },
  }));
  return { lines, result: random.pickItem(['W', 'W', 'L', 'D']) };
}
