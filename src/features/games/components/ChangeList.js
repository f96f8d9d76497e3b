import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { formatCount } from '../../../utils/text';

/** One line per change that `revision` made, shortened to `maxLineCount` lines. */
export function ChangeList({
  revision: { revision, restoredRevision, changes },
  maxLineCount = Infinity,
}) {
  const placeholder = revision === 1 ? 'Game recorded' : 'Saved without changes';
  const changeLines = restoredRevision
    ? [`Restored revision ${restoredRevision}`, ...changes]
    : changes;
  const lines = changeLines.length > 0 ? changeLines : [placeholder];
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

const styles = StyleSheet.create({ lines: { gap: 2, paddingVertical: 2 } });
