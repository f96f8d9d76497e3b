import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { Card, RowCard } from '../../../components/Card';
import { DeferredContent } from '../../../components/DeferredContent';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { RouteName } from '../../../navigation/routeNames';
import { useGetPersonalBestsQuery } from '../../assessments/assessmentsApi';
import { useGetRadarQuery } from '../../comparison/comparisonApi';
import { RadarCard } from '../../comparison/components/RadarCard';
import { useGetPlayerQuery } from '../../players/playersApi';
import { AssessmentSections } from '../components/AssessmentSections';
import { LeaguesSection } from '../components/LeaguesSection';
import { PlayerStatusActions } from '../components/PlayerStatusActions';
import { ProfileHeader } from '../components/ProfileHeader';
import { useGetProfileLeaguesQuery } from '../playerProfileApi';

function AssessmentInvitation() {
  return (
    <>
      <SectionHeading title="Assessments" />
      <RowCard>
        <ListRow
          title="No radar yet"
          detail="Record a sprint, a jump or a lift to see strengths and personal bests."
          leading={<Avatar icon="spider-web" />}
        />
      </RowCard>
    </>
  );
}

/** The radar leads for a player with a result to plot, and the leagues for any other. */
function ProfileSections({ player, leagues, personalBests }) {
  const leaguesSection = <LeaguesSection playerId={player.id} leagues={leagues} />;
  const hasRadar = personalBests.some(({ type }) => !type.isNeutral);
  return (
    <>
      {hasRadar ? <RadarCard playerId={player.id} /> : leaguesSection}
      {!hasRadar && <AssessmentInvitation />}
      <DeferredContent>
        {hasRadar && leaguesSection}
        {personalBests.length > 0 && (
          <AssessmentSections playerId={player.id} personalBests={personalBests} />
        )}
        {player.notes !== '' && (
          <>
            <SectionHeading title="Notes" />
            <Card>
              <AppText>{player.notes}</AppText>
            </Card>
          </>
        )}
        <PlayerStatusActions player={player} />
      </DeferredContent>
    </>
  );
}

export function PlayerProfileScreen({ navigation, route }) {
  const { playerId } = route.params;
  const queries = [
    useGetPlayerQuery(playerId),
    useGetProfileLeaguesQuery(playerId),
    useGetPersonalBestsQuery(playerId),
    // RadarCard reads this from the cache, so it has its full height in the first render.
    useGetRadarQuery({ playerId }),
  ];

  const actions = (
    <>
      <IconButton
        icon="export-variant"
        label="Share athlete card"
        onPress={() => navigation.navigate(RouteName.SHARE_ATHLETE, { playerId })}
      />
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
            <ProfileSections player={player} leagues={leagues} personalBests={personalBests} />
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
