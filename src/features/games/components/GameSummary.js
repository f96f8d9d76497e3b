import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SectionHeading } from '../../../components/SectionHeading';
import { formatShirtNumber } from '../../players/displayNames';
import { Scoreboard } from './Scoreboard';
import { StatTable } from './StatTable';

function describeMissingStats({ attendees, isForfeit }) {
  if (isForfeit) {
    return 'Nobody played. A forfeit counts in your record, but not for or against any player.';
  }
  return attendees.length > 0
    ? 'No stats recorded.'
    : 'No attendance recorded, so the analysis counts everyone as absent from this game.';
}

function Attendance({ snapshot, boxScore }) {
  if (boxScore.columns.length > 0) {
    return <StatTable boxScore={boxScore} />;
  }
  const names = boxScore.rows.map(row =>
    [formatShirtNumber(row), row.name].filter(Boolean).join('\u00a0'),
  );
  return (
    <Card>
      {names.length > 0 && <AppText>{names.join(', ')}</AppText>}
      <AppText variant="label" color="textSecondary">
        {describeMissingStats(snapshot)}
      </AppText>
    </Card>
  );
}

/** The fields, attendance and stats of one snapshot of a game. */
export function GameSummary({ league, snapshot, boxScore }) {
  const attendeeCount = snapshot.attendees.length;
  return (
    <>
      <Scoreboard league={league} game={snapshot} />
      {snapshot.notes !== '' && (
        <>
          <SectionHeading title="Notes" />
          <Card>
            <AppText selectable>{snapshot.notes}</AppText>
          </Card>
        </>
      )}
      <SectionHeading title={attendeeCount > 0 ? `Who played · ${attendeeCount}` : 'Who played'} />
      <Attendance snapshot={snapshot} boxScore={boxScore} />
    </>
  );
}
