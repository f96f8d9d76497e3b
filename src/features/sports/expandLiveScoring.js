import { expandTerms, qualifyKey } from './templateKeys';

function expandPlay(sport, { stats, keeperStats = [], followUps = [], onlyWith, ...play }) {
  return {
    ...play,
    key: play.label,
    terms: expandTerms(sport, stats),
    keeperTerms: expandTerms(sport, keeperStats),
    followUps: followUps.map(followUp => expandPlay(sport, followUp)),
    onlyWithKey: onlyWith ? qualifyKey(sport, onlyWith) : null,
  };
}

function expandScoreStep(sport, { keeperStats = [], ...step }) {
  return { ...step, key: step.label, keeperTerms: expandTerms(sport, keeperStats) };
}

/** Applies the defaults of docs/sports.md to a template's `liveScoring`, and qualifies its keys. */
export function expandLiveScoring(sport) {
  const {
    plays = [],
    scoreSteps = [],
    keeperLabel = 'Goalkeeper',
    periods,
    playersOn,
    timeStat = 'minutes',
  } = sport.liveScoring;
  return {
    plays: plays.map(play => expandPlay(sport, play)),
    scoreSteps: scoreSteps.map(step => expandScoreStep(sport, step)),
    keeperLabel,
    periods: periods ? { minutes: null, ...periods } : null,
    substitutions: playersOn
      ? {
          playersOn,
          timeKey: qualifyKey(sport, timeStat),
          scoredKey: qualifyKey(sport, 'scoredWhileOn'),
          concededKey: qualifyKey(sport, 'concededWhileOn'),
        }
      : null,
  };
}
