import { formatDate } from '../../../utils/dates';
import { formatCount, joinDetails } from '../../../utils/text';
import { describeChange, formatDistinctName, formatResult } from '../../assessments/formatResult';
import { getTeamName } from '../../leagues/teamName';
import { formatPositions } from '../../players/positions';
import { CardFrame, CardSection, CardTitle } from '../components/CardFrame';
import { CardRadar } from '../components/CardRadar';
import { CardRow, PERSONAL_BEST_NOTE } from '../components/CardRow';

function describeEntryChange({ value, previousValue, type, decimalCount }) {
  return previousValue === null
    ? 'First result'
    : describeChange(value - previousValue, type, decimalCount);
}

/** The image of a result of selectAthlete that has one or more entries. */
export function AthleteCard({ athlete: { radar, league, entries } }) {
  const { player, population, axes } = radar;
  const types = entries.map(entry => entry.type);
  const latestDate = entries
    .map(entry => entry.date)
    .sort()
    .at(-1);
  const playerCountText = formatCount(population.memberIds.length, 'player');
  return (
    <CardFrame
      icon={league?.sport.icon ?? 'run-fast'}
      overline={league ? getTeamName(league) : 'Athlete card'}
      heading={<CardTitle title={player.name} subtitle={formatPositions(player)} />}
      notes={[
        entries.some(entry => entry.previousValue !== null) &&
          'Changes are since the last test. Small ones can be chance.',
        entries.some(entry => entry.isNewBest) && PERSONAL_BEST_NOTE,
      ]}
      footerText={`Last tested ${formatDate(latestDate)}`}
    >
      {axes.some(axis => axis.standing.score !== null) && (
        <CardRadar title={joinDetails(`vs ${population.title}`, playerCountText)} axes={axes} />
      )}
      <CardSection title="Latest results">
        {entries.map(entry => (
          <CardRow
            key={entry.id}
            title={formatDistinctName(entry.type, types)}
            detail={joinDetails(
              describeEntryChange(entry),
              entry.date !== latestDate && formatDate(entry.date),
            )}
            valueText={formatResult(entry.value, entry.type, entry.decimalCount)}
            isStarred={entry.isNewBest}
          />
        ))}
      </CardSection>
    </CardFrame>
  );
}
