import { Avatar } from '../../../components/Avatar';
import { RowCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { CSV_MIME_TYPE } from '../../export/csvLayouts';
import { useShareFiles } from '../../export/useShareFiles';
import { leaguesApi } from '../../leagues/leaguesApi';
import { buildTemplateFile } from '../buildTemplateFile';
import { FILE_KINDS } from '../fileKinds';

/** With `leagueId`, the player stats template has that league's stats as columns. */
export function TemplateList({ leagueId }) {
  const [getLeague] = leaguesApi.useLazyGetLeagueQuery();
  const { shareFiles } = useShareFiles();

  function shareTemplate(kind) {
    shareFiles(async () => {
      const league = leagueId ? await getLeague(leagueId).unwrap() : null;
      return { mimeType: CSV_MIME_TYPE, files: [buildTemplateFile(kind, league)] };
    });
  }

  return (
    <RowCard>
      {Object.entries(FILE_KINDS).map(([kind, { label, description, icon }]) => (
        <ListRow
          key={kind}
          label={`Share the ${label} template`}
          title={label}
          detail={description}
          leading={<Avatar icon={icon} />}
          trailing={<Icon name="tray-arrow-down" color="textSecondary" />}
          onPress={() => shareTemplate(kind)}
        />
      ))}
    </RowCard>
  );
}
