import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { RowCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { OptionSheet } from '../../../components/overlay/OptionSheet';
import { SectionHeading } from '../../../components/SectionHeading';
import { RouteName } from '../../../navigation/routeNames';
import { formatCount, joinDetails } from '../../../utils/text';
import { useBuildLeagueCsvFilesMutation } from '../exportApi';
import { CsvExportRow } from './CsvExportRow';

function describeLeague({ season, gameCount }) {
  return joinDetails(season, formatCount(gameCount, 'game'));
}

/** The choice of one of `leagues`, which is not empty, and the exports of that league. */
export function LeagueExports({ leagues, initialLeagueId }) {
  const navigation = useNavigation();
  const [leagueId, setLeagueId] = useState(initialLeagueId);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [buildLeagueCsvFiles] = useBuildLeagueCsvFilesMutation();
  const league = leagues.find(({ id }) => id === leagueId) ?? leagues[0];
  const hasGames = league.gameCount > 0;

  return (
    <>
      <SectionHeading title="League" />
      <RowCard>
        <ListRow
          label={`League: ${league.name}`}
          leading={<Avatar icon={league.sport.icon} />}
          title={league.name}
          detail={describeLeague(league)}
          trailing={<Icon name="chevron-down" color="textSecondary" />}
          onPress={() => setIsPickerVisible(true)}
        />
      </RowCard>
      <RowCard>
        <ListRow
          leading={<Avatar icon="image-outline" />}
          title="Dashboard image"
          detail="A summary for the team chat"
          onPress={() => navigation.navigate(RouteName.DASHBOARD, { leagueId: league.id })}
        />
        <ListRow
          leading={<Avatar icon="trophy-outline" />}
          title="Season review"
          detail="Your record, leaders and best games"
          onPress={() => navigation.navigate(RouteName.SHARE_SEASON, { leagueId: league.id })}
        />
        <CsvExportRow
          icon="table-large"
          title="League CSV"
          detail={hasGames ? 'Games and player stats' : 'Record a game first'}
          isDisabled={!hasGames}
          buildFiles={() => buildLeagueCsvFiles(league.id).unwrap()}
        />
      </RowCard>
      <OptionSheet
        title="Choose a league"
        isVisible={isPickerVisible}
        options={leagues.map(option => ({
          value: option.id,
          label: option.name,
          detail: describeLeague(option),
          icon: option.sport.icon,
        }))}
        value={league.id}
        onSelect={setLeagueId}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
