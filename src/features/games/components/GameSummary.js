import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SectionHeading } from '../../../components/SectionHeading';
import { sortByName } from '../../../utils/text';
import { Scoreboard } from './Scoreboard';
import { StatTable } from './StatTable';

function Attendance({ snapshot }) {
  const { attendees, stats } = snapshot;
  if (stats.length > 0) {
    return <StatTable snapshot={snapshot} />;
  }
  const names = sortByName(attendees).map(attendee => attendee.name);
  return (
    <Card>
      {names.length > 0 && <AppText>{names.join(', ')}</AppText>}
      <AppText variant="label" color="textSecondary">
        {names.length > 0
          ? 'No stats recorded.'
          : 'No attendance recorded, so the analysis counts everyone as absent from this game.'}
      </AppText>
    </Card>
  );
}

/** The fields, attendance and stats of one snapshot of a game. */
export function GameSummary({ snapshot }) {
  const attendeeCount = snapshot.attendees.length;
  return (
    <>
      <Scoreboard game={snapshot} />
      {snapshot.notes !== '' && (
        <>
          <SectionHeading title="Notes" />
          <Card>
            <AppText selectable>{snapshot.notes}</AppText>
          </Card>
        </>
      )}
      <SectionHeading title={attendeeCount > 0 ? `Who played · ${attendeeCount}` : 'Who played'} />
      <Attendance snapshot={snapshot} />
    </>
  );
}
