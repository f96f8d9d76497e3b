import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { spacing } from '../../../theme';
import { getTeamLabel } from '../../leagues/teamName';
import { ResultBadge } from '../components/ResultBadge';
import { deriveResultFromTexts } from '../gameSchema';
import { ResultField } from './ResultField';
import { ScoreInputs } from './ScoreInputs';

function Separator({ text }) {
  return (
    <AppText variant="labelStrong" color="textSecondary">
      {text}
    </AppText>
  );
}

/** Offered for a drawn game. Typed scores stay in view whatever the result, with their error. */
function ShootoutField({ control, shootOut, isDrawn }) {
  const texts = useWatch({ control, name: ['ourShootoutScore', 'theirShootoutScore'] });
  const hasText = texts.some(text => text !== '');
  const [isOpen, setIsOpen] = useState(false);
  if (hasText && !isOpen) {
    setIsOpen(true);
  }
  const name = shootOut.name.toLowerCase();

  if (!isDrawn && !hasText) {
    return null;
  }
  return isOpen ? (
    <ScoreInputs
      control={control}
      label={`${shootOut.name} · the game stays a draw`}
      variant="title"
      ours={{ name: 'ourShootoutScore', label: `Our ${name} score` }}
      theirs={{ name: 'theirShootoutScore', label: `Their ${name} score` }}
    >
      <Separator text="–" />
    </ScoreInputs>
  ) : (
    <Button title={`Add a ${name}`} icon="plus" variant="text" onPress={() => setIsOpen(true)} />
  );
}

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
      >
        {derivedResult ? <ResultBadge result={derivedResult} /> : <Separator text="vs" />}
      </ScoreInputs>
      {isBlank && <ResultField control={control} label="No score? Choose the result" />}
      <ShootoutField control={control} shootOut={shootOut} isDrawn={result === 'D' && !isForfeit} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
