import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { spacing } from '../../../theme';
import { formatTimestamp } from '../../../utils/dates';
import { ChangeList } from './ChangeList';

const MAX_ROW_LINE_COUNT = 4;

export function RevisionRow({ revision, isCurrent, onPress }) {
  return (
    <Card onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <View style={styles.title}>
          <AppText variant="bodyStrong">Revision {revision.revision}</AppText>
          {isCurrent && <Badge text="Current" color="accentText" />}
        </View>
        <AppText variant="detail" color="textSecondary">
          {formatTimestamp(revision.savedAt)}
        </AppText>
        <ChangeList revision={revision} maxLineCount={MAX_ROW_LINE_COUNT} />
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
  title: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
});
