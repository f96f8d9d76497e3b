import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { ScoreInputs } from './ScoreInputs';

/** Offered for a drawn game. Typed scores stay in view whatever the result, with their error. */
export function ShootoutField({ control, shootOut, isDrawn }) {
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
      separatorText="–"
    />
  ) : (
    <Button title={`Add a ${name}`} icon="plus" variant="text" onPress={() => setIsOpen(true)} />
  );
}
