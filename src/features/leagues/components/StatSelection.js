import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { SectionHeading } from '../../../components/SectionHeading';
import { spacing } from '../../../theme';
import { toggleItem } from '../../../utils/collections';
import { EditableStatList } from '../../sports/components/EditableStatList';
import { StatCheckRow } from '../../sports/components/StatCheckRow';
import { getRecommendedStatIds } from '../leagueFormValues';
import { RateList } from './RateList';

/** The checkboxes of the sport's stats and of the league's own, and the rates that they allow. */
export function StatSelection({ control, sport, recordedStatIds = [] }) {
  const { field } = useController({ control, name: 'enabledStatIds' });
  const customStats = useWatch({ control, name: 'customStats' });
  const enabledStatIds = field.value;
  const isEnabled = stat => enabledStatIds.includes(stat.id);
  const enabledCount =
    sport.stats.filter(isEnabled).length + customStats.filter(stat => stat.isEnabled).length;
  const recommendedIds = getRecommendedStatIds(sport);
  const isRecommendedSet = sport.stats.every(stat => isEnabled(stat) === stat.recommended);

  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <SectionHeading
          title={`Stats · ${enabledCount} of ${sport.stats.length + customStats.length}`}
        >
          <Button
            title="Use recommended"
            variant="text"
            isDisabled={isRecommendedSet}
            onPress={() => field.onChange(recommendedIds)}
          />
        </SectionHeading>
        <AppText variant="detail" color="textSecondary">
          {recordedStatIds.length > 0
            ? 'Unticking a stat hides it and keeps its values.'
            : 'Tick what you’ll record. You can change this later.'}
        </AppText>
      </View>
      {sport.stats.length > 0 && (
        <RowCard>
          {sport.stats.map(stat => (
            <StatCheckRow
              key={stat.id}
              stat={stat}
              isChecked={isEnabled(stat)}
              onPress={() => field.onChange(toggleItem(enabledStatIds, stat.id))}
            />
          ))}
        </RowCard>
      )}
      <EditableStatList
        control={control}
        name="customStats"
        flagName="isEnabled"
        addLabel="Add custom stat"
        reservedStats={sport.stats}
        recordedStatIds={recordedStatIds}
      />
      <RateList
        sport={sport}
        enabledStatIds={enabledStatIds}
        onEnable={statIds => field.onChange([...enabledStatIds, ...statIds])}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 10 }, heading: { marginTop: -spacing.sm } });
