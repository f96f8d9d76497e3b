// Declares how each migration changes the rows that existed before it. upgrades.test.js expects
// every other row and value to be kept. Added tables and columns need no entry.

/** The total shuttles of each level and shuttle in the fixtures. Levels 1 to 8 have 72. */
const SHUTTLE_COUNT_BY_LEVEL = { 7.5: 56, 8.11: 72, 8.2: 63, 9.1: 73, 9.11: 83, 9.9: 81, 12: 106 };

function isBeepTest(result, { AssessmentType }) {
  return AssessmentType.find(type => type.id === result.typeId).key === 'beepTest';
}

/**
 * Maps a migration's schema version and a table name to `(rows, tables) => expectedRows`.
 * `tables` holds every table before the migration. Return null for a dropped table.
 */
export const INTENDED_CHANGES = {
  2: {
    AssessmentType: types =>
      types.map(type => (type.key === 'beepTest' ? { ...type, unit: 'shuttles' } : type)),

    AssessmentResult: (results, tables) =>
      results.map(result =>
        isBeepTest(result, tables)
          ? { ...result, value: SHUTTLE_COUNT_BY_LEVEL[result.value] }
          : result,
      ),

    ResultCorrection: (corrections, tables) =>
      corrections.map(correction => {
        const result = tables.AssessmentResult.find(({ id }) => id === correction.resultId);
        return isBeepTest(result, tables)
          ? { ...correction, previousValue: SHUTTLE_COUNT_BY_LEVEL[correction.previousValue] }
          : correction;
      }),
  },
};
