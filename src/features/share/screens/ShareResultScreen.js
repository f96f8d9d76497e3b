import { QueryState } from '../../../components/QueryState';
import { getTeamName } from '../../leagues/teamName';
import { ResultCard } from '../cards/ResultCard';
import { SharePreview } from '../components/SharePreview';
import { formatResultMessage } from '../resultTexts';
import { useGetResultQuery } from '../shareApi';
import { useShareText } from '../useShareText';

const TITLE = 'Share result';

export function ShareResultScreen({ route }) {
  const shareText = useShareText();
  return (
    <QueryState queries={[useGetResultQuery(route.params.gameId)]} screenTitle={TITLE}>
      {result => (
        <SharePreview
          title={TITLE}
          subtitle={`vs ${result.game.opponent}`}
          league={result.league}
          card={<ResultCard result={result} />}
          fileNameParts={[getTeamName(result.league), 'vs', result.game.opponent]}
          secondaryAction={{
            title: 'As text',
            label: 'Share as text',
            onPress: () => shareText(formatResultMessage(result)),
          }}
        />
      )}
    </QueryState>
  );
}
