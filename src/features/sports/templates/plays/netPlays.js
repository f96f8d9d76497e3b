import { ASSIST, BLOCK } from './sharedPlays';

const ATTACKS = [
  { label: 'Attack in play', stats: ['attackAttempts'] },
  { label: 'Attack error', stats: ['attackErrors', 'attackAttempts'] },
];
const DIG = { label: 'Dig', stats: ['digs'] };

export const VOLLEYBALL_SCORING = {
  plays: [
    { label: 'Kill', stats: ['kills', 'attackAttempts'], followUps: [ASSIST] },
    ...ATTACKS,
    { label: 'Ace', stats: ['aces', 'serves'] },
    { label: 'Serve in', stats: ['serves'] },
    { label: 'Service error', stats: ['serviceErrors', 'serves'] },
    BLOCK,
    DIG,
    { label: 'Reception error', stats: ['receptionErrors'] },
  ],
};

export const BEACH_VOLLEYBALL_SCORING = {
  plays: [
    { label: 'Kill', stats: ['kills', 'attackAttempts'] },
    ...ATTACKS,
    { label: 'Ace', stats: ['aces'] },
    { label: 'Service error', stats: ['serviceErrors'] },
    BLOCK,
    { label: 'Controlled block', stats: ['controlledBlocks'] },
    DIG,
    { label: 'Side-out won', stats: ['sideOutsWon', 'servesReceived'] },
    { label: 'Side-out lost', stats: ['servesReceived'] },
  ],
};
