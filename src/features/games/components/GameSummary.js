import { Fragment } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SectionHeading } from '../../../components/SectionHeading';
import { formatShirtNumber } from '../../players/displayNames';
import { listContributions } from '../contributions';
import { splitBoxScore } from '../splitBoxScore';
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

function formatNames(rows) {
  return rows
    .map(row => [formatShirtNumber(row), row.name].filter(Boolean).join('\u00a0'))
    .join(', ');
}

function Attendance({ snapshot, rows }) {
  return (
    <>
      <SectionHeading title={rows.length > 0 ? `Who played · ${rows.length}` : 'Who played'} />
      <Card>
        {rows.length > 0 && <AppText>{formatNames(rows)}</AppText>}
        <AppText variant="label" color="textSecondary">
          {describeMissingStats(snapshot)}
        </AppText>
      </Card>
    </>
  );
}

function BoxScore({ tables, blankRows }) {
  return (
    <>
      {tables.map(table => (
        <Fragment key={table.title}>
          <SectionHeading title={table.title} />
          <StatTable table={table} />
        </Fragment>
      ))}
      {blankRows.length > 0 && (
        <Card>
          <AppText variant="label">
            <AppText variant="label" color="textSecondary">
              Also played:{' '}
            </AppText>
            {formatNames(blankRows)}
          </AppText>
        </Card>
      )}
    </>
  );
}

/** The fields, attendance and stats of one snapshot of a game. */
export function GameSummary({ league, snapshot, boxScore }) {
  const { tables, blankRows } = splitBoxScore(boxScore, league);
  return (
    <>
      <Scoreboard
        league={league}
        game={snapshot}
        contributions={listContributions(boxScore, league)}
      />
      {snapshot.notes !== '' && (
        <>
          <SectionHeading title="Notes" />
          <Card>
            <AppText selectable>{snapshot.notes}</AppText>
          </Card>
        </>
      )}
      {tables.length > 0 ? (
        <BoxScore tables={tables} blankRows={blankRows} />
      ) : (
        <Attendance snapshot={snapshot} rows={blankRows} />
      )}
    </>
  );
}
