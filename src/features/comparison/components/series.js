/** The theme colors of the first and second player, and the axis property with their standing. */
const SERIES = [
  { standingKey: 'standing', color: 'accentText', fill: 'accentTintStrong' },
  { standingKey: 'otherStanding', color: 'secondSeries', fill: 'secondSeriesTint' },
];

/** Returns the series that `axis` has, each with its `standing`. */
export function listSeries(axis) {
  return SERIES.filter(series => axis[series.standingKey]).map(series => ({
    ...series,
    standing: axis[series.standingKey],
  }));
}

export const [FIRST_SERIES, SECOND_SERIES] = SERIES;
