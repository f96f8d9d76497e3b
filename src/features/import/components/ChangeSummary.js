import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { StatStrip } from '../../../components/StatStrip';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';

const MAX_STRIP_ITEM_COUNT = 3;

/** `changes` come from countChanges, and must not be empty. `note` follows them. */
export function ChangeSummary({ changes, note }) {
  const stripItems = changes.slice(0, MAX_STRIP_ITEM_COUNT).map(({ count, label }, index) => ({
    label,
    value: count.toLocaleString('en'),
    color: index === 0 ? 'accentText' : 'text',
  }));
  const otherChanges = changes.slice(MAX_STRIP_ITEM_COUNT);
  const detail = joinDetails(...otherChanges.map(({ count, label }) => `${count} ${label}`), note);
  return (
    <Card style={styles.card}>
      <StatStrip items={stripItems} />
      {detail !== '' && (
        <AppText variant="detail" color="textSecondary" align="center">
          {detail}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
