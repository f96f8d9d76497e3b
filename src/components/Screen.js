import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, SCREEN_GUTTER, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

function ScreenFrame({ header, actions, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        {header}
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </View>
      {children}
    </View>
  );
}

/** The first screen of a tab. `actions` are the header's icon buttons. */
export function TabScreen({ title, ...props }) {
  const header = (
    <View style={useStyles().titles}>
      <AppText variant="overline" color="textSecondary">
        Tallyside
      </AppText>
      <AppText role="heading" variant="hero">
        {title}
      </AppText>
    </View>
  );
  return <ScreenFrame header={header} {...props} />;
}

/**
 * A pushed screen with a back button, or with a close button when `isClosable`. Its titles are cut
 * to one line each, unless it `wrapsTitles`.
 */
export function Screen({
  title,
  subtitle,
  isClosable,
  titleVariant = 'heading',
  wrapsTitles,
  ...props
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const lineCount = wrapsTitles ? undefined : 1;
  const header = (
    <>
      <IconButton
        icon={isClosable ? 'close' : 'arrow-left'}
        label={isClosable ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        {title ? (
          <AppText role="heading" variant={titleVariant} numberOfLines={lineCount}>
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="detail" color="textSecondary" numberOfLines={lineCount}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </>
  );
  return <ScreenFrame header={header} {...props} />;
}

const useStyles = createStyleHook(colors => ({
  screen: { backgroundColor: colors.screen, flex: 1 },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: spacing.md,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.xs },
}));
