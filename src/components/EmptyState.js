import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Avatar } from './Avatar';

/** Says what is missing and what to do next. `children` are its buttons. */
export function EmptyState({ icon, illustration, title, message, children }) {
  return (
    <View style={styles.container}>
      {illustration ?? <Avatar icon={icon} size={88} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.xl,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  texts: { alignSelf: 'stretch', gap: spacing.sm },
  actions: { gap: spacing.sm, maxWidth: 340, width: '100%' },
});
