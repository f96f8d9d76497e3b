import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * A title and an optional detail line between a `leading` and a `trailing` element.
 * With `onPress` it is a button, and `trailing` defaults to a chevron.
 */
export function ListRow({
  title,
  detail,
  titleColor,
  leading,
  trailing,
  onPress,
  style,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.row, style]} {...props}>
      {leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="detail" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-right" color="textSecondary" />
      ) : (
        trailing
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
