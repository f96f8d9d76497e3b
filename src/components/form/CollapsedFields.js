import { StyleSheet } from 'react-native';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

/** One row that summarizes fields which are hidden, and expands them. `action` starts its label. */
export function CollapsedFields({ action, title, detail, onExpand }) {
  return (
    <Card style={styles.card}>
      <ListRow
        label={`${action}: ${title}, ${detail}`}
        title={title}
        detail={detail}
        trailing={<Icon name="pencil-outline" size={20} color="accentText" />}
        onPress={onExpand}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
