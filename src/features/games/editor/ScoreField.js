import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { spacing } from '../../../theme';
import { getTeamLabel } from '../../leagues/teamName';
import { ResultBadge } from '../components/ResultBadge';
import { deriveResultFromTexts } from '../gameSchema';
import { ResultField } from './ResultField';
import { ScoreInputs } from './ScoreInputs';
import { ShootoutField } from './ShootoutField';

/** Both scores with the result between them. While both are blank, the result can be chosen. */
export function ScoreField({ control, league }) {
  const [opponent, ourScore, theirScore, chosenResult, isForfeit] = useWatch({
    control,
    name: ['opponent', 'ourScore', 'theirScore', 'result', 'isForfeit'],
  });
  const { scoreUnit, shootOut } = league.sport;
  const isBlank = ourScore.trim() === '' && theirScore.trim() === '';
  const derivedResult = deriveResultFromTexts(ourScore, theirScore);
  const result = isBlank ? chosenResult : derivedResult;

  return (
    <Card style={styles.card}>
      <ScoreInputs
        control={control}
        label={`${isForfeit ? 'Awarded score' : 'Score'} in ${scoreUnit}`}
        variant="hero"
        ours={{ name: 'ourScore', label: 'Our score', title: getTeamLabel(league) }}
        theirs={{ name: 'theirScore', label: 'Their score', title: opponent.trim() || 'Them' }}
        separatorText="vs"
      >
        {derivedResult && <ResultBadge result={derivedResult} />}
      </ScoreInputs>
      {isBlank && <ResultField control={control} label="No score? Choose the result" />}
      <ShootoutField control={control} shootOut={shootOut} isDrawn={result === 'D' && !isForfeit} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
