import { ListRow } from '../../../components/ListRow';
import { formatCount, joinDetails } from '../../../utils/text';
import { formatScore, RESULT_LABELS } from '../../games/gameOutcome';
import { describeGame } from '../planning/createGameIndex';
import { formatSamples } from '../planning/planSummary';
import { ListSheet } from './ListSheet';

function renderRow({ name, detail }) {
  return <ListRow title={name} detail={detail} />;
}

export function NewGamesSheet({ plan, onClose }) {
  return (
    <ListSheet
      title="New games"
      items={plan.newGames.map(game => ({
        key: game.id,
        name: `vs ${describeGame(game)}`,
        detail: joinDetails(
          RESULT_LABELS[game.result],
          formatScore(game),
          game.attendeeIds.length > 0 && formatCount(game.attendeeIds.length, 'player'),
        ),
      }))}
      renderItem={renderRow}
      onClose={onClose}
    />
  );
}

export function RevisedGamesSheet({ plan, onClose }) {
  return (
    <ListSheet
      title="Updated games"
      subtitle="The earlier version of each stays in its edit history."
      items={plan.revisedGames.map(game => ({
        key: game.id,
        name: `vs ${describeGame(game)}`,
        detail: joinDetails(...game.changes),
      }))}
      renderItem={renderRow}
      onClose={onClose}
    />
  );
}

export function SkippedRowsSheet({ plan, onClose }) {
  return (
    <ListSheet
      title="Skipped rows"
      subtitle="Totals, games that weren’t played and assessments without a value are not imported."
      items={plan.skippedRows.map(({ number, cells }) => ({
        key: number,
        name: `Row ${number}`,
        detail: formatSamples(cells.filter(Boolean)),
      }))}
      renderItem={renderRow}
      onClose={onClose}
    />
  );
}
