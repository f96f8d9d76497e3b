import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { prepareDatabase } from '../../src/app/prepareDatabase';
import { DAY_FIRST, MONTH_FIRST } from '../../src/features/import/reading/dateCells';
import { BY_RESULT, OURS_FIRST, THEIRS_FIRST } from '../../src/features/import/reading/scoreCells';
import { UserFacingError } from '../../src/utils/UserFacingError';
import { createNodeServices } from '../services/createNodeServices';
import { createReport } from './createReport';
import { REPORT_VIEWS } from './reportViews';

const DATE_ORDERS = { dmy: DAY_FIRST, mdy: MONTH_FIRST };
const SCORE_ORDERS = [OURS_FIRST, THEIRS_FIRST, BY_RESULT];

const USAGE = `Usage: npm run --silent report -- FILE... [options]
  --sport KEY                Sport template of the league, with all of its stats enabled
  --board KEY                One leaderboard, by stat key or rate code
  --view NAME                One of: ${Object.keys(REPORT_VIEWS).join(', ')}
  --scoring NAMES            Comma-separated stats that count as scoring
  --date-order dmy|mdy       Order of ambiguous dates such as 03/04/2026
  --decimal-separator .|,    Decimal separator of ambiguous numbers such as 1,500
  --score-order ${SCORE_ORDERS.join('|')}    Order of ambiguous scores such as 3-1
  --season TEXT              The season to import from a file with several
  --team NAME                Our team in a file with home and away teams
  --year N                   The year of the first date, for dates without one
  --date YYYY-MM-DD          The date of assessments in a file without one
  --blank-lines played|absent    What a player's row without any stat means; played by default
  --skip-bad-rows            Import the other rows of a file with bad ones`;

function parseArguments() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      sport: { type: 'string' },
      board: { type: 'string' },
      view: { type: 'string' },
      scoring: { type: 'string', default: '' },
      'date-order': { type: 'string' },
      'decimal-separator': { type: 'string' },
      'score-order': { type: 'string' },
      season: { type: 'string' },
      team: { type: 'string' },
      year: { type: 'string' },
      date: { type: 'string' },
      'blank-lines': { type: 'string' },
      'skip-bad-rows': { type: 'boolean' },
    },
  });
  const { scoring, 'date-order': dateOrder, 'decimal-separator': decimalSeparator } = values;
  const scoreOrder = values['score-order'];
  const areOptionsValid =
    [undefined, ...Object.keys(REPORT_VIEWS)].includes(values.view) &&
    [undefined, ...Object.keys(DATE_ORDERS)].includes(dateOrder) &&
    [undefined, '.', ','].includes(decimalSeparator) &&
    [undefined, ...SCORE_ORDERS].includes(scoreOrder);
  if (positionals.length === 0 || !areOptionsValid) {
    throw new UserFacingError(USAGE);
  }
  return {
    paths: positionals,
    sportKey: values.sport,
    boardName: values.board,
    viewName: values.view,
    scoringNames: scoring.split(',').filter(Boolean),
    skipsBadRows: values['skip-bad-rows'],
    answerTexts: {
      dateOrder: DATE_ORDERS[dateOrder],
      decimalSeparator,
      scoreOrder,
      season: values.season,
      team: values.team,
      year: values.year,
      date: values.date,
      blankLines: values['blank-lines'],
      dashLines: values['blank-lines'],
    },
  };
}

/** Rejects bytes that are not UTF-8, as the phone's file service does. */
function readTextFile(path) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path));
  } catch (error) {
    throw new UserFacingError(`${path} must be a readable "CSV UTF-8" file: ${error.message}`);
  }
}

async function printReport() {
  const { paths, ...options } = parseArguments();
  const services = createNodeServices();
  await prepareDatabase(services);
  const report = await createReport(services, { texts: paths.map(readTextFile), ...options });
  console.log(JSON.stringify(report, null, 2));
}

printReport().catch(error => {
  console.error(error instanceof UserFacingError ? error.message : error);
  process.exitCode = 1;
});
