import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { OptionSheet } from '../../../components/overlay/OptionSheet';
import { QueryState } from '../../../components/QueryState';
import { RouteName } from '../../../navigation/routeNames';
import { DashboardCard } from '../cards/DashboardCard';
import { SharePreview } from '../components/SharePreview';
import { useGetDashboardQuery } from '../shareApi';

const TITLE = 'Share dashboard';

function DashboardPreview({ dashboard, onSelectPlayer }) {
  const { league, radar, assessedPlayers } = dashboard;
  const navigation = useNavigation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <SharePreview
        title={TITLE}
        subtitle={league.name}
        league={league}
        card={<DashboardCard dashboard={dashboard} />}
        fileNameParts={[league.name, league.season, 'dashboard']}
        secondaryAction={
          assessedPlayers.length > 1 && {
            title: 'Player',
            label: 'Change the radar’s player',
            onPress: () => setIsPickerVisible(true),
          }
        }
      >
        {!radar && (
          <Banner
            icon="spider-web"
            title="Add a radar."
            message="Record assessments for this team to show a player’s strengths."
            onPress={() => navigation.navigate(RouteName.BATCH_ENTRY, { leagueId: league.id })}
          />
        )}
      </SharePreview>
      <OptionSheet
        title="Whose radar?"
        subtitle="Players on this roster with assessment results"
        isVisible={isPickerVisible}
        options={assessedPlayers.map(player => ({ value: player.id, label: player.name }))}
        value={radar?.player.id}
        onSelect={onSelectPlayer}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

export function DashboardScreen({ route }) {
  const [playerId, setPlayerId] = useState(null);
  const dashboardQuery = useGetDashboardQuery({ leagueId: route.params.leagueId, playerId });
  return (
    <QueryState queries={[dashboardQuery]} screenTitle={TITLE}>
      {dashboard => <DashboardPreview dashboard={dashboard} onSelectPlayer={setPlayerId} />}
    </QueryState>
  );
}
