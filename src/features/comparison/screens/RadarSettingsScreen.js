import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/form/Field';
import { SaveButton } from '../../../components/form/SaveButton';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SectionHeading } from '../../../components/SectionHeading';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useFormSave } from '../../../hooks/useFormSave';
import { useFormLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { SCREEN_GUTTER, spacing } from '../../../theme';
import { indexById } from '../../../utils/collections';
import { formatCount } from '../../../utils/text';
import {
  useClearPlayerMetricsMutation,
  useGetRadarSettingsQuery,
  useSaveRadarSettingsMutation,
} from '../comparisonApi';
import { DefaultPopulationField } from '../components/DefaultPopulationField';
import { MetricOrderList } from '../components/MetricOrderList';
import { MetricSheet } from '../components/MetricSheet';
import { MAX_AXIS_COUNT, MIN_AXIS_COUNT } from '../radarMetrics';
import { radarSettingsSchema } from '../radarSettingsSchema';

const TITLE = 'Radar settings';

const SCOPE_OPTIONS = [
  { value: false, label: 'This player' },
  { value: true, label: 'Default for all' },
];

function RadarSettingsForm({ settings }) {
  const { player, groups, types, typeIds, hasOwnMetrics, defaultPopulation } = settings;
  const navigation = useNavigation();
  const runWrite = useWriteAction();
  const [saveRadarSettings] = useSaveRadarSettingsMutation();
  const [clearPlayerMetrics] = useClearPlayerMetricsMutation();
  const [isChoosingMetrics, setIsChoosingMetrics] = useState(false);
  const form = useForm({
    defaultValues: { isDefault: player === null, typeIds, defaultPopulation },
    resolver: yupResolver(radarSettingsSchema),
  });
  const { field: scope } = useController({ control: form.control, name: 'isDefault' });
  const { field: metrics, fieldState } = useController({ control: form.control, name: 'typeIds' });
  const formSave = useFormSave({
    form,
    save: values => saveRadarSettings({ playerId: player?.id, ...values }).unwrap(),
    onSaved: () => navigation.goBack(),
  });
  const { disableGuard } = useFormLeaveGuard(form, { formSave });
  const typesById = indexById(types);

  async function restoreDefault() {
    if (await runWrite(clearPlayerMetrics(player.id))) {
      disableGuard();
      navigation.goBack();
    }
  }

  const footer = (
    <View style={styles.footer}>
      {scope.value && <DefaultPopulationField control={form.control} groups={groups} />}
      {!scope.value && hasOwnMetrics && (
        <Button title="Use the default metrics again" variant="text" onPress={restoreDefault} />
      )}
    </View>
  );

  return (
    <Screen
      isClosable
      title={TITLE}
      subtitle={scope.value ? 'Default for all players' : player?.name}
    >
      <View style={styles.header}>
        {player && (
          <SegmentedControl options={SCOPE_OPTIONS} value={scope.value} onChange={scope.onChange} />
        )}
        <SectionHeading title={formatCount(metrics.value.length, 'metric')}>
          <Button
            title="Choose metrics"
            icon="plus"
            variant="text"
            onPress={() => setIsChoosingMetrics(true)}
          />
        </SectionHeading>
        <AppText variant="detail" color="textSecondary">
          Choose {MIN_AXIS_COUNT} to {MAX_AXIS_COUNT}. Drag a handle to set their order, clockwise
          from the top.
        </AppText>
      </View>
      <MetricOrderList
        types={metrics.value.map(typeId => typesById.get(typeId))}
        onChange={orderedTypes => metrics.onChange(orderedTypes.map(type => type.id))}
        footer={footer}
      />
      <BottomBar>
        <FieldError message={fieldState.error?.message} />
        <SaveButton formSave={formSave} title="Save radar" />
      </BottomBar>
      {isChoosingMetrics && (
        <MetricSheet
          types={types}
          selectedIds={metrics.value}
          onChange={metrics.onChange}
          onClose={() => setIsChoosingMetrics(false)}
        />
      )}
    </Screen>
  );
}

/** Without `playerId` it edits the default alone. */
export function RadarSettingsScreen({ route }) {
  const settingsQuery = useGetRadarSettingsQuery(route.params?.playerId ?? null);
  return (
    <QueryState queries={[settingsQuery]} screenTitle={TITLE}>
      {settings => <RadarSettingsForm settings={settings} />}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md, paddingHorizontal: SCREEN_GUTTER },
  footer: { paddingTop: spacing.sm },
});
