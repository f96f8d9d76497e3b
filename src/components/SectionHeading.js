import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';

/** `children`, such as a text button, are placed at the right. */
export function SectionHeading({ title, children }) {
  return (
    <View style={[styles.row, !children && styles.titleOnly]}>
      <AppText role="heading" variant="overline" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  titleOnly: { marginTop: spacing.sm },
  title: { flex: 1, minWidth: 0 },
});
