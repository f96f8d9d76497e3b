import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenContent';

/** Replaces a preview that has no data. Its button opens `route`, a `[routeName, params]`. */
export function NothingToShare({ title, message, actionTitle, route }) {
  const navigation = useNavigation();
  return (
    <Screen title={title} isClosable>
      <ScreenScrollView>
        <EmptyState icon="image-outline" title="Nothing to share yet" message={message}>
          <Button title={actionTitle} icon="plus" onPress={() => navigation.navigate(...route)} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
