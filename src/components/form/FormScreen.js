import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useBottomInset } from '../../hooks/useBottomInset';
import { SCREEN_GUTTER, spacing } from '../../theme';
import { BottomBar } from '../BottomBar';
import { Screen } from '../Screen';
import { FormScrollView } from './FormScrollView';
import { SaveButton, SaveError, SaveIconButton } from './SaveButton';

/**
 * A Screen whose fields scroll, and whose Save button stays above the keyboard.
 * `formSave` comes from useFormSave. `toolbar` is fixed under the header, `accessory` above Save.
 * With `isSaveInHeader`, Save leaves its height to the fields.
 */
export function FormScreen({
  formSave,
  saveLabel,
  toolbar,
  accessory,
  actions,
  isSaveInHeader,
  children,
  ...screenProps
}) {
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.fill}
    >
      <Screen
        isClosable
        actions={
          isSaveInHeader ? <SaveIconButton formSave={formSave} label={saveLabel} /> : actions
        }
        {...screenProps}
      >
        {toolbar}
        <FormScrollView contentStyle={styles.content}>{children}</FormScrollView>
        <BottomBar>
          {accessory}
          {isSaveInHeader ? (
            <SaveError formSave={formSave} />
          ) : (
            <SaveButton formSave={formSave} title={saveLabel} />
          )}
        </BottomBar>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.lg, padding: SCREEN_GUTTER, paddingTop: spacing.sm },
});
