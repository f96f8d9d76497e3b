import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/Banner';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useConfirm, useToast } from '../../../components/overlay/OverlayProvider';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { formatTimestamp } from '../../../utils/dates';
import { formatValue } from '../../../utils/numberFormatting';
import { joinDetails } from '../../../utils/text';
import { ChangeList } from '../components/ChangeList';
import { GameSummary } from '../components/GameSummary';
import { useGetRevisionQuery, useRestoreRevisionMutation } from '../gamesApi';

function MergedValuesBanner({ mergedValues }) {
  const lines = mergedValues.map(({ stat, entries }) => {
    const texts = entries.map(({ name, value }) => `${name} ${formatValue(value, stat)}`);
    return `${stat.name}: ${texts.join(', ')}.`;
  });
  return (
    <Banner
      icon="source-merge"
      title="Saved before two players were merged."
      message={lines.join(' ')}
    />
  );
}

function RestoreBar({ gameId, revision, notes }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const runWrite = useWriteAction();
  const [restoreRevision, { isLoading }] = useRestoreRevisionMutation();

  async function requestRestore() {
    const isConfirmed = await confirm({
      title: `Restore revision ${revision}?`,
      message: [
        'It is saved as a new revision, so the current one stays in the history.',
        ...notes,
      ].join('\n\n'),
      confirmLabel: 'Restore',
    });
    if (isConfirmed && (await runWrite(restoreRevision({ gameId, revision })))) {
      navigation.goBack();
      showToast({ message: `Revision ${revision} restored` });
    }
  }

  return (
    <BottomBar>
      <Button
        title="Restore this revision"
        icon="restore"
        isBusy={isLoading}
        onPress={requestRestore}
      />
    </BottomBar>
  );
}

export function GameRevisionScreen({ route }) {
  const { gameId, revision } = route.params;
  const revisionQuery = useGetRevisionQuery({ gameId, revision });
  const title = `Revision ${revision}`;
  return (
    <QueryState queries={[revisionQuery]} screenTitle={title}>
      {data => (
        <Screen
          title={title}
          subtitle={joinDetails(
            `Saved ${formatTimestamp(data.savedAt)}`,
            data.isCurrent && 'current',
          )}
        >
          <ScreenScrollView>
            {revision > 1 && (
              <>
                <SectionHeading title={`Changed from revision ${revision - 1}`} />
                <Card>
                  <ChangeList revision={data} />
                </Card>
                <SectionHeading title="The game as saved" />
              </>
            )}
            <GameSummary league={data.league} snapshot={data.snapshot} boxScore={data.boxScore} />
            {data.snapshot.mergedValues.length > 0 && (
              <MergedValuesBanner mergedValues={data.snapshot.mergedValues} />
            )}
          </ScreenScrollView>
          {!data.isCurrent && (
            <RestoreBar gameId={gameId} revision={revision} notes={data.restoreNotes} />
          )}
        </Screen>
      )}
    </QueryState>
  );
}
