import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { useIsFirstRender } from '../../../hooks/useIsFirstRender';
import { RouteName } from '../../../navigation/routeNames';
import { useGetPersonalBestsQuery } from '../../assessments/assessmentsApi';
import { useGetRadarQuery } from '../../comparison/comparisonApi';
import { RadarCard } from '../../comparison/components/RadarCard';
import { useGetPlayerQuery } from '../../players/playersApi';
import { AssessmentSections } from '../components/AssessmentSections';
import { LeaguesSection } from '../components/LeaguesSection';
import { PlayerStatusActions } from '../components/PlayerStatusActions';
import { ProfileHeader } from '../components/ProfileHeader';
import { useGetPlayerLeaguesQuery } from '../playerProfileApi';

/** The sections below the radar. They are mostly off screen, so they render after the first paint. */
function ProfileDetails({ player, leagues, personalBests }) {
  const isFirstRender = useIsFirstRender();
  if (isFirstRender) {
    return null;
  }
  return (
    <>
      <AssessmentSections playerId={player.id} personalBests={personalBests} />
      <LeaguesSection playerId={player.id} leagues={leagues} />
      {player.notes !== '' && (
        <>
          <SectionHeading title="Notes" />
          <Card>
            <AppText>{player.notes}</AppText>
          </Card>
        </>
      )}
      <PlayerStatusActions player={player} />
    </>
  );
}

export function PlayerProfileScreen({ navigation, route }) {
  const { playerId } = route.params;
  const queries = [
    useGetPlayerQuery(playerId),
    useGetPlayerLeaguesQuery(playerId),
    useGetPersonalBestsQuery(playerId),
    // RadarCard reads this from the cache, so it has its full height in the first render.
    useGetRadarQuery({ playerId }),
  ];

  const actions = (
    <>
      <IconButton
        icon="compare-horizontal"
        label="Compare"
        onPress={() => navigation.navigate(RouteName.COMPARE, { playerId })}
      />
      <IconButton
        icon="pencil-outline"
        label="Edit player"
        onPress={() => navigation.navigate(RouteName.PLAYER_EDITOR, { playerId })}
      />
    </>
  );

  return (
    <QueryState queries={queries} screenTitle="Player">
      {(player, leagues, personalBests) => (
        <Screen actions={actions}>
          <ScreenScrollView contentContainerStyle={styles.content}>
            <ProfileHeader player={player} leagues={leagues} />
            <RadarCard playerId={playerId} />
            <ProfileDetails player={player} leagues={leagues} personalBests={personalBests} />
          </ScreenScrollView>
          <BottomBar>
            <Button
              icon="timer-outline"
              title="Record assessments"
              onPress={() => navigation.navigate(RouteName.BATCH_ENTRY, { playerIds: [playerId] })}
            />
          </BottomBar>
        </Screen>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 0 } });
