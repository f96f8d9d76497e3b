import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createStyleHook, radii, spacing } from '../theme';
import { Touchable } from './Touchable';

/** A bordered surface. With `onPress` it is a button and needs a `label`. */
export function Card({ onPress, style, ...props }) {
  const styles = useStyles();
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]} {...props} />
  ) : (
    <View style={[styles.card, style]} {...props} />
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of a few rows with a divider between each two. */
export function RowCard({ children }) {
  const styles = useStyles();
  return (
    <Card style={styles.rowCard}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderRadius: radii.lg,
    borderWidth: 1,
    padding: 14,
  },
  rowCard: { paddingVertical: spacing.xs },
  divider: { backgroundColor: colors.divider, height: 1 },
}));
