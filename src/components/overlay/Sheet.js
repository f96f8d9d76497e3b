import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { Modal, StyleSheet, TouchableWithoutFeedback, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, radii, SCREEN_GUTTER, spacing } from '../../theme';
import { AppText } from '../AppText';
import { FormScrollView } from '../form/FormScrollView';
import { IconButton } from '../IconButton';
import { OverlayHost } from './OverlayHost';
import { OverlayStateContext } from './OverlayProvider';

const ENTER_ANIMATION = FadeInDown.duration(160);

function SheetPanel({ title, subtitle, onClose, hasList, footer, children }) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <Animated.View
      entering={ENTER_ANIMATION}
      style={[styles.panel, hasList && styles.tallPanel, { paddingBottom }]}
    >
      <View style={styles.header}>
        <View style={styles.fill}>
          <AppText role="heading" variant="subheading" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="detail" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      {hasList ? (
        <View style={[styles.content, styles.fill]}>{children}</View>
      ) : (
        <FormScrollView contentStyle={styles.content}>{children}</FormScrollView>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

function OpenSheet(props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { dialog } = useContext(OverlayStateContext);
  return (
    <Modal
      aria-label={props.title}
      navigationBarTranslucent
      statusBarTranslucent
      transparent
      onRequestClose={dialog ? () => dialog.onAnswer(false) : props.onClose}
    >
      <OverlayHost>
        <TouchableWithoutFeedback accessible={false} focusable={false} onPress={props.onClose}>
          <View style={[StyleSheet.absoluteFill, styles.scrim]} />
        </TouchableWithoutFeedback>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={[styles.container, { paddingTop: top + spacing.xxl }]}
        >
          <SheetPanel {...props} />
        </KeyboardAvoidingView>
      </OverlayHost>
    </Modal>
  );
}

/**
 * A bottom sheet with `title`, `subtitle`, `footer` and `onClose`. It fits and scrolls `children`;
 * with `hasList` it is tall and `children` bring their own FlatList. iOS cannot open one sheet
 * while another closes, so change a sheet's content, or render the second inside the first.
 */
export function Sheet({ isVisible = true, ...props }) {
  // A native modal would outlive its screen when an opened file pushes another one.
  const isScreenFocused = useIsFocused();
  return isVisible && isScreenFocused ? <OpenSheet {...props} /> : null;
}

const useStyles = createStyleHook(colors => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    alignSelf: 'center',
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    flexShrink: 1,
    maxWidth: 480,
    width: '100%',
  },
  tallPanel: { height: 680 },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    padding: SCREEN_GUTTER,
    paddingBottom: spacing.sm,
  },
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: SCREEN_GUTTER, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.md },
}));
