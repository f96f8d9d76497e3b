import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SectionHeading } from '../../../components/SectionHeading';
import { spacing } from '../../../theme';
import { BLANK_TEXT } from '../../../utils/numberFormatting';
import { formatCount } from '../../../utils/text';
import { describeRecord, formatRecord } from '../../games/gameRecord';
import { PagedRowCard } from '../components/PagedRowCard';

const TITLE = 'Opponents met and missed';

function formatCell(record) {
  return record.gameCount === 0 ? BLANK_TEXT : formatRecord(record);
}

function describeCell(record) {
  return record.gameCount === 0 ? 'none' : describeRecord(record);
}

function OpponentRow({ texts: [title, ...cellTexts], label, ...textProps }) {
  return (
    <View accessible role={label && 'group'} aria-label={label} style={styles.row}>
      <AppText numberOfLines={2} style={styles.title} {...textProps}>
        {title}
      </AppText>
      {cellTexts.map((text, index) => (
        <AppText key={index} align="right" isTabular style={styles.cell} {...textProps}>
          {text}
        </AppText>
      ))}
    </View>
  );
}

/** The team's record against each opponent, in the games that a player played and missed. */
export function OpponentsSection({ opponents }) {
  const metCount = opponents.filter(({ recordWith }) => recordWith.gameCount > 0).length;
  return (
    <>
      <SectionHeading title={TITLE} />
      <AppText variant="detail" color="textSecondary">
        Met {metCount} of {formatCount(opponents.length, 'opponent')}. The team’s win–loss–draw
        record in the games played and missed:
      </AppText>
      <PagedRowCard
        title={TITLE}
        items={opponents}
        initialRowCount={8}
        header={
          <OpponentRow
            texts={['Opponent', 'Played', 'Missed']}
            variant="caption"
            color="textSecondary"
          />
        }
        renderItem={({ key, name, recordWith, recordWithout }) => (
          <OpponentRow
            key={key}
            texts={[name, formatCell(recordWith), formatCell(recordWithout)]}
            label={`${name}. Played: ${describeCell(recordWith)}. Missed: ${describeCell(recordWithout)}.`}
            variant="labelStrong"
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.md },
  title: { flexBasis: 0, flexGrow: 5 },
  cell: { flexBasis: 0, flexGrow: 3 },
});
