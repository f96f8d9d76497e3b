import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { spacing } from '../../../theme';
import { formatTimestamp } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';

const MAX_ROW_LINE_COUNT = 4;

/** One line per change that `revision` made, shortened to `maxLineCount` lines. */
export function ChangeList({ revision: { revision, changes }, maxLineCount = Infinity }) {
  const placeholder = revision === 1 ? 'Game recorded' : 'Saved without changes';
  const lines = changes.length > 0 ? changes : [placeholder];
  const shownLines = lines.length > maxLineCount ? lines.slice(0, maxLineCount - 1) : lines;
  const hiddenCount = lines.length - shownLines.length;
  return (
    <View style={styles.lines}>
      {shownLines.map((line, index) => (
        <AppText key={index} variant="label">
          {line}
        </AppText>
      ))}
      {hiddenCount > 0 && (
        <AppText variant="label" color="textSecondary">
          and {formatCount(hiddenCount, 'more change')}
        </AppText>
      )}
    </View>
  );
}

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
  lines: { gap: 2, paddingVertical: 2 },
});
