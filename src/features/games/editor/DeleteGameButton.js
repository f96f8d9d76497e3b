import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../../components/IconButton';
import { useDeleteGame } from '../useDeleteGame';

/** Deletes the edited `game` and closes the editor, whose `autosave` must not outlive the game. */
export function DeleteGameButton({ game, autosave }) {
  const navigation = useNavigation();
  const requestDeletion = useDeleteGame();

  async function deleteGame() {
    if (await requestDeletion(game, autosave.finishDraft)) {
      navigation.goBack();
    }
  }

  return <IconButton icon="delete-outline" label="Delete game" onPress={deleteGame} />;
}
