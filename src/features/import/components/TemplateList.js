import { Avatar } from '../../../components/Avatar';
import { RowCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { formatCsv } from '../../export/csvEncoding';
import { CSV_MIME_TYPE, DELIMITER_PREFERENCE_KEY } from '../../export/csvLayouts';
import { useShareFiles } from '../../export/useShareFiles';
import { leaguesApi } from '../../leagues/leaguesApi';
import { usePreference } from '../../preferences/usePreference';
import { FILE_KINDS } from '../fileKinds';

// A template has no example row, which could be imported by accident.
const TEMPLATES = [
  {
    title: 'Games',
    detail: 'One row for each game',
    kind: 'games',
    fields: ['date', 'opponent', 'venue', 'ourScore', 'theirScore', 'result', 'notes', 'attendees'],
  },
  {
    title: 'Player stats',
    detail: 'One row for each player in a game',
    icon: 'table-account',
    kind: 'games',
    fields: ['date', 'opponent', 'ourScore', 'theirScore', 'result', 'player'],
    hasStats: true,
  },
  {
    title: 'Assessments',
    detail: 'One row for each result',
    kind: 'assessments',
    fields: ['player', 'positions', 'date', 'assessment', 'unit', 'better', 'value'],
  },
];

/** With `leagueId`, the player stats template has that league's stats as columns. */
export function TemplateList({ leagueId }) {
  const [getLeague] = leaguesApi.useLazyGetLeagueQuery();
  const [delimiter] = usePreference(DELIMITER_PREFERENCE_KEY, ',');
  const { shareFiles } = useShareFiles();

  async function buildRequest({ title, kind, fields, hasStats }) {
    const league = hasStats && leagueId ? await getLeague(leagueId).unwrap() : null;
    const headers = [
      ...fields.map(field => FILE_KINDS[kind].headers[field]),
      ...(league?.enabledStats ?? []).map(stat => stat.name),
    ];
    const fileName = `tallyside-${title.toLowerCase().replace(' ', '-')}-template.csv`;
    return {
      mimeType: CSV_MIME_TYPE,
      files: [{ fileName, content: formatCsv([headers], delimiter) }],
    };
  }

  return (
    <RowCard>
      {TEMPLATES.map(template => (
        <ListRow
          key={template.title}
          label={`Share the ${template.title} template`}
          title={template.title}
          detail={template.detail}
          leading={<Avatar icon={template.icon ?? FILE_KINDS[template.kind].icon} />}
          trailing={<Icon name="tray-arrow-down" color="textSecondary" />}
          onPress={() => shareFiles(() => buildRequest(template))}
        />
      ))}
    </RowCard>
  );
}
