import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { OptionSheet } from '../../../components/overlay/OptionSheet';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { RouteName } from '../../../navigation/routeNames';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';
import { buildFileName } from '../buildFileName';
import { DashboardPreview } from '../components/DashboardPreview';
import { useGetDashboardQuery } from '../exportApi';
import { useImageCapture } from '../useImageCapture';
import { useShareFiles } from '../useShareFiles';

function DashboardContent({ dashboard, onSelectPlayer }) {
  const { league, radar, assessedPlayers } = dashboard;
  const navigation = useNavigation();
  const { clock } = useServices();
  const { captureProps, captureImage } = useImageCapture();
  const { shareFiles, isSharing } = useShareFiles();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  async function buildShareRequest() {
    const fileName = buildFileName(clock, [league.name, league.season, 'dashboard'], 'png');
    const content = await captureImage();
    return { mimeType: 'image/png', files: [{ fileName, content, encoding: 'base64' }] };
  }

  return (
    <Screen title="Share dashboard" subtitle={league.name} isClosable>
      <ScreenScrollView focusable contentContainerStyle={styles.content}>
        <DashboardPreview dashboard={dashboard} captureProps={captureProps} />
        {!radar && (
          <Banner
            icon="spider-web"
            title="Add a radar."
            message="Record assessments for this team to show a player’s strengths."
            onPress={() => navigation.navigate(RouteName.BATCH_ENTRY, { leagueId: league.id })}
          />
        )}
      </ScreenScrollView>
      <BottomBar>
        <View style={styles.actions}>
          {assessedPlayers.length > 1 && (
            <Button
              title="Player"
              label="Change the radar’s player"
              icon="account-switch-outline"
              variant="secondary"
              onPress={() => setIsPickerVisible(true)}
            />
          )}
          <Button
            title="Share image"
            icon="export-variant"
            isBusy={isSharing}
            onPress={() => shareFiles(buildShareRequest)}
            style={styles.shareButton}
          />
        </View>
      </BottomBar>
      <OptionSheet
        title="Whose radar?"
        subtitle="Players on this roster with assessment results"
        isVisible={isPickerVisible}
        options={assessedPlayers.map(player => ({ value: player.id, label: player.name }))}
        value={radar?.player.id}
        onSelect={onSelectPlayer}
        onClose={() => setIsPickerVisible(false)}
      />
    </Screen>
  );
}

export function DashboardScreen({ route }) {
  const [playerId, setPlayerId] = useState(null);
  const dashboardQuery = useGetDashboardQuery({ leagueId: route.params.leagueId, playerId });
  return (
    <QueryState queries={[dashboardQuery]} screenTitle="Share dashboard">
      {dashboard => <DashboardContent dashboard={dashboard} onSelectPlayer={setPlayerId} />}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  shareButton: { flex: 1 },
});
