import { formatCount, joinDetails } from '../../../utils/text';
import { CREATE, IGNORE } from '../planning/choices';
import { listDefinitions } from '../planning/planSummary';
import { NewGamesSheet, RevisedGamesSheet, SkippedRowsSheet } from './ChangeSheets';
import { ColumnsSheet } from './ColumnsSheet';
import { DefinitionsSheet } from './DefinitionsSheet';
import { PlayersSheet } from './PlayersSheet';
import { TypesSheet } from './TypesSheet';

/** Maps each section's key to the sheet that it opens. */
export const SECTION_SHEETS = {
  columns: ColumnsSheet,
  players: PlayersSheet,
  types: TypesSheet,
  definitions: DefinitionsSheet,
  newGames: NewGamesSheet,
  revisedGames: RevisedGamesSheet,
  skippedRows: SkippedRowsSheet,
};

function describeMatches(matches, noun) {
  const countTargets = target => matches.filter(match => match.target === target).length;
  const undecidedCount = countTargets(null);
  const newCount = countTargets(CREATE);
  const ignoredCount = countTargets(IGNORE);
  const matchedCount = matches.length - undecidedCount - newCount - ignoredCount;
  return {
    itemCount: matches.length,
    detail: joinDetails(
      undecidedCount > 0 && `${undecidedCount} to choose`,
      matchedCount > 0 && `${matchedCount} matched`,
      newCount > 0 && `${newCount} new`,
      ignoredCount > 0 && `${ignoredCount} not imported`,
    ),
    requiredAction: undecidedCount > 0 ? `Match ${formatCount(undecidedCount, noun)}` : null,
  };
}

function describeDefinitions(plan, choices) {
  const definitions = listDefinitions(plan);
  const noun = plan.kind === 'playerStats' ? 'stat' : 'assessment';
  const openCount = definitions.filter(item => !choices.definitions[item.definitionKey]).length;
  return {
    title: `New ${noun}s`,
    itemCount: definitions.length,
    detail: openCount > 0 ? `${openCount} to confirm` : `${definitions.length} confirmed`,
    requiredAction: openCount > 0 ? `Confirm ${formatCount(openCount, `new ${noun}`)}` : null,
  };
}

/**
 * Returns the parts of `plan` that the user can inspect, as `{key, icon, title, detail}`. A section
 * with a `requiredAction`, which is a button title, must be completed before the import.
 */
export function listReviewSections(plan, choices) {
  const { columns, players, typeMatches, newGames, revisedGames, skippedRows } = plan;
  return [
    {
      key: 'columns',
      icon: 'table-column',
      title: 'Columns',
      ...describeMatches(columns, 'column'),
      requiredAction: plan.hasMissingColumns ? 'Match the columns' : null,
    },
    {
      key: 'players',
      icon: 'account-group-outline',
      title: 'Players',
      ...describeMatches(players.matches, 'player'),
    },
    {
      key: 'types',
      icon: 'timer-outline',
      title: 'Assessments',
      ...describeMatches(typeMatches, 'assessment'),
    },
    { key: 'definitions', icon: 'shape-plus-outline', ...describeDefinitions(plan, choices) },
    {
      key: 'newGames',
      icon: 'scoreboard-outline',
      title: 'New games',
      itemCount: newGames.length,
      detail: 'Check the dates and results',
    },
    {
      key: 'revisedGames',
      icon: 'history',
      title: 'Updated games',
      itemCount: revisedGames.length,
      detail: `See what changes in ${formatCount(revisedGames.length, 'game')}`,
    },
    {
      key: 'skippedRows',
      icon: 'table-row-remove',
      title: 'Skipped rows',
      itemCount: skippedRows.length,
      detail: `${formatCount(skippedRows.length, 'row')} with totals or no result`,
    },
  ].filter(section => section.itemCount > 0);
}
