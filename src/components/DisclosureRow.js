import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A button that expands or collapses the rows after it. `leading` precedes the `title`. */
export function DisclosureRow({ title, label = title, leading, isExpanded, onPress, style }) {
  return (
    <Touchable
      label={label}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[style, styles.row]}
    >
      {leading}
      <AppText variant="label" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  title: { flex: 1 },
});
