import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { RowCard } from '../../../components/Card';
import { SelectField } from '../../../components/form/SelectField';
import { ListRow } from '../../../components/ListRow';
import { OptionSheet } from '../../../components/overlay/OptionSheet';
import { formatCount, joinDetails } from '../../../utils/text';
import { useBuildLeagueCsvFilesMutation } from '../exportApi';
import { CsvExportRow } from './CsvExportRow';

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
      <SelectField
        label="League"
        icon={league.sport.icon}
        text={joinDetails(league.name, league.season)}
        onPress={() => setIsPickerVisible(true)}
      />
      <RowCard>
        <ListRow
          leading={<Avatar icon="image-outline" />}
          title="Dashboard image"
          detail="The record, top players and a radar, ready for the team chat"
          onPress={() => navigation.navigate('Dashboard', { leagueId: league.id })}
        />
        <CsvExportRow
          icon="table-large"
          title="League CSV"
          detail={
            hasGames
              ? `Two files: ${formatCount(league.gameCount, 'game')}, and each player's stats`
              : 'Record a game first'
          }
          isDisabled={!hasGames}
          buildFiles={() => buildLeagueCsvFiles(league.id).unwrap()}
        />
      </RowCard>
      <OptionSheet
        title="Choose a league"
        isVisible={isPickerVisible}
        options={leagues.map(({ id, name, season, sport, gameCount }) => ({
          value: id,
          label: name,
          detail: joinDetails(season, formatCount(gameCount, 'game')),
          icon: sport.icon,
        }))}
        value={league.id}
        onSelect={setLeagueId}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
