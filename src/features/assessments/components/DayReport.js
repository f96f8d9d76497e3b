import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/overlay/Sheet';
import { ScreenList } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { Touchable } from '../../../components/Touchable';
import { RouteName } from '../../../navigation/routeNames';
import { spacing } from '../../../theme';
import { countReportDecimals, describeNoiseThreshold, formatRowsTitle } from '../reportTexts';
import { ReportRow } from './ReportRow';
import { SquadChangeCard } from './SquadChangeCard';

const EXPLANATIONS = [
  [
    'Normal variation',
    'Nobody scores the same twice. From the gaps between these players’ attempts, the app works out how far two results can differ by chance. It is the grey band, and only a change beyond it counts as real.',
  ],
  [
    '95% CI',
    'The range in which the squad’s true average change probably lies. The average is coloured only when the whole range is on one side of zero.',
  ],
  [
    'Personal best',
    'A star marks a result that beats all of the player’s earlier ones. It can still be within normal variation.',
  ],
];

function ExplanationSheet({ onClose }) {
  return (
    <Sheet title="Reading this report" onClose={onClose}>
      {EXPLANATIONS.map(([term, explanation]) => (
        <View key={term}>
          <AppText variant="bodyStrong">{term}</AppText>
          <AppText variant="label" color="textSecondary">
            {explanation}
          </AppText>
        </View>
      ))}
    </Sheet>
  );
}

/** `report` is the result of selectDayReport. `footer` follows its rows. */
export function DayReport({ report, footer }) {
  const navigation = useNavigation();
  const [isExplaining, setIsExplaining] = useState(false);
  const { type, noiseThreshold, rows } = report;
  const decimals = countReportDecimals(report);
  const maxChange = Math.max(noiseThreshold ?? 0, ...rows.map(row => Math.abs(row.change ?? 0)));
  const noteText = describeNoiseThreshold(report) ?? 'How to read this';

  const header = (
    <>
      <SquadChangeCard report={report} decimalCount={decimals.estimates} />
      <SectionHeading title={formatRowsTitle(report)}>
        <Touchable label={noteText} onPress={() => setIsExplaining(true)} style={styles.note}>
          <AppText variant="caption" color="textSecondary" align="right" style={styles.noteText}>
            {noteText}
          </AppText>
          <Icon name="information-outline" size={16} color="accentText" />
        </Touchable>
      </SectionHeading>
    </>
  );

  return (
    <>
      <ScreenList
        data={rows}
        initialNumToRender={8}
        keyExtractor={row => String(row.playerId)}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        renderItem={({ item: row }) => (
          <ReportRow
            report={report}
            row={row}
            decimalCount={decimals.values}
            maxChange={maxChange}
            onPress={() =>
              navigation.navigate(RouteName.METRIC_HISTORY, {
                playerId: row.playerId,
                typeId: type.id,
              })
            }
          />
        )}
      />
      {isExplaining && <ExplanationSheet onClose={() => setIsExplaining(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  note: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs, maxWidth: '65%' },
  noteText: { flexShrink: 1 },
});
