import { createConcededGoalStep, createQuarters, GOAL, SAVE, STEAL } from './sharedPlays';

export const WATER_POLO_SCORING = {
  periods: createQuarters(8),
  playersOn: 7,
  scoreSteps: [createConcededGoalStep('goalsAgainst')],
  plays: [
    GOAL,
    { label: 'Miss', stats: ['shots'] },
    SAVE,
    STEAL,
    { label: 'Field block', stats: ['fieldBlocks'] },
    { label: 'Exclusion drawn', stats: ['exclusionsDrawn'] },
    { label: 'Exclusion', stats: ['exclusions'] },
    { label: 'Sprint won', stats: ['sprintsWon'] },
  ],
};
