import { formatDate } from '../../../utils/dates';
import { formatCount, joinDetails } from '../../../utils/text';
import { formatResult } from '../../assessments/formatResult';
import { formatOutcome, RESULT_LABELS } from '../../games/gameOutcome';
import { formatShirtNumber } from '../../players/displayNames';
import { CREATE, IGNORE } from '../planning/choices';
import { describeGame } from '../planning/matchGames';
import { formatSamples, listDefinitions } from '../planning/planSummary';
import { ColumnsSheet } from './ColumnsSheet';
import { DefinitionsSheet } from './DefinitionsSheet';
import { DetailSheet } from './ListSheet';
import { PlayersSheet } from './PlayersSheet';
import { SecondLooksSheet } from './SecondLooksSheet';
import { TypesSheet } from './TypesSheet';

function describeMatches(items, noun) {
  const countTargets = target => items.filter(match => match.target === target).length;
  const [undecidedCount, newCount, ignoredCount] = [null, CREATE, IGNORE].map(countTargets);
  const matchedCount = items.length - undecidedCount - newCount - ignoredCount;
  const ignoredLabels = items.filter(({ target }) => target === IGNORE).map(({ label }) => label);
  return {
    items,
    detail: joinDetails(
      undecidedCount > 0 && `${undecidedCount} to choose`,
      matchedCount > 0 && `${matchedCount} matched`,
      newCount > 0 && `${newCount} new`,
      ignoredCount > 0 && `${ignoredCount} left out: ${formatSamples(ignoredLabels)}`,
    ),
    requiredAction: undecidedCount > 0 ? `Match ${formatCount(undecidedCount, noun)}` : null,
  };
}

function describeConfirmations(items, isConfirmed, verb, noun) {
  const openCount = items.filter(item => !isConfirmed(item)).length;
  return {
    items,
    detail: openCount > 0 ? `${openCount} to ${verb.toLowerCase()}` : `${items.length} confirmed`,
    requiredAction: openCount > 0 ? `${verb} ${formatCount(openCount, noun)}` : null,
  };
}

function listDecisionSections(plan) {
  const { choices, context } = plan;
  const noun = context.league ? 'stat' : 'assessment';
  return [
    {
      key: 'columns',
      icon: 'table-column',
      title: 'Columns',
      Sheet: ColumnsSheet,
      ...describeMatches(plan.columns, 'column'),
    },
    {
      key: 'players',
      icon: 'account-group-outline',
      title: 'Players',
      Sheet: PlayersSheet,
      ...describeMatches(plan.players.matches, 'player'),
    },
    {
      key: 'types',
      icon: 'timer-outline',
      title: 'Assessments',
      Sheet: TypesSheet,
      ...describeMatches(plan.typeMatches, 'assessment'),
    },
    {
      key: 'definitions',
      icon: 'shape-plus-outline',
      title: `New ${noun}s`,
      Sheet: DefinitionsSheet,
      ...describeConfirmations(
        listDefinitions(plan),
        item => choices.definitions[item.definitionKey],
        'Confirm',
        `new ${noun}`,
      ),
    },
    {
      key: 'secondLooks',
      icon: 'eye-outline',
      title: 'Unusual values',
      Sheet: SecondLooksSheet,
      ...describeConfirmations(
        plan.secondLooks,
        look => choices.secondLooks[look.key],
        'Check',
        'unusual value',
      ),
    },
  ];
}

/** Each has a `describeItem`, which gives the `name` and `detail` of a row in its sheet. */
function listDetailSections(plan) {
  const { context, players, skippedRows } = plan;
  const findById = (lists, id) =>
    lists.map(list => list.find(item => item.id === id)).find(Boolean);
  const describeGameRow = game => {
    const outcome = formatOutcome(game, context.league.sport.shootOut);
    const resultLabel = game.ourScore !== null && RESULT_LABELS[game.result];
    return {
      name: `vs ${describeGame(game)}`,
      detail: joinDetails(
        resultLabel,
        outcome,
        formatCount(game.lines.size, 'player'),
        game.changeSummary,
      ),
    };
  };
  return [
    {
      title: 'New games',
      icon: 'scoreboard-outline',
      items: plan.newGames,
      noun: 'game',
      describeItem: describeGameRow,
    },
    {
      title: 'Updated games',
      icon: 'history',
      items: plan.revisedGames,
      noun: 'game',
      subtitle: 'The earlier version of each stays in its edit history.',
      describeItem: describeGameRow,
    },
    {
      title: 'New results',
      icon: 'clipboard-text-outline',
      items: plan.newResults,
      noun: 'result',
      describeItem({ playerId, typeId, date, value }) {
        const { type } = plan.typeMatches.find(match => match.type.id === typeId);
        const player = findById([players.newPlayers, context.players], playerId);
        return {
          name: `${player.name}, ${type.name}`,
          detail: joinDetails(formatResult(value, type), formatDate(date)),
        };
      },
    },
    {
      title: 'Roster',
      icon: 'tshirt-crew-outline',
      items: players.rosterEntries,
      noun: 'player',
      describeItem: ({ player, ...entry }) => ({
        name: player.name,
        detail: joinDetails(
          !player.isOnRoster && (entry.isGuest ? 'Joins as a guest' : 'Joins the roster'),
          formatShirtNumber(entry),
          player.shirtNumber && `Was ${formatShirtNumber(player)}`,
          players.positionUpdates.find(update => update.player === player)?.positions.join(', '),
        ),
      }),
    },
    {
      title: 'Replaced values',
      icon: 'swap-horizontal',
      items: plan.replacements,
      noun: 'value',
      describeItem: ({ label, title, oldText, newText }) => ({
        name: label,
        detail: joinDetails(`${oldText} becomes ${newText}`, title),
      }),
    },
    {
      title: 'Skipped rows',
      icon: 'table-row-remove',
      items: skippedRows,
      noun: 'row',
      describeItem: ({ row, reason }) => ({
        name: `Row ${row.number}: ${formatSamples(row.cells.filter(Boolean))}`,
        detail: reason,
      }),
    },
  ].map(section => ({
    ...section,
    key: section.title,
    detail: formatCount(section.items.length, section.noun),
    Sheet: DetailSheet,
  }));
}

/**
 * Returns the parts of `plan` that the user can inspect, as `{key, icon, title, detail, items,
 * Sheet}`. One with a `requiredAction`, which is a button title, must be completed first.
 */
export function listReviewSections(plan) {
  return [...listDecisionSections(plan), ...listDetailSections(plan)].filter(
    section => section.items.length > 0,
  );
}
