import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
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
import { SCREEN_GUTTER, spacing } from '../../../theme';
import { indexById } from '../../../utils/collections';
import { formatCount } from '../../../utils/text';
import { useGetRadarSettingsQuery, useSaveRadarSettingsMutation } from '../comparisonApi';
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

/** The form holds the metrics of both scopes. Null ones are inherited: see saveRadarSettings. */
const RadarSettingsFields = memo(function RadarSettingsFieldsView({ form, settings }) {
  const { player, groups, types, automaticTypeIds } = settings;
  const navigation = useNavigation();
  const [saveRadarSettings] = useSaveRadarSettingsMutation();
  const [isDefault, setIsDefault] = useState(player === null);
  const [isChoosingMetrics, setIsChoosingMetrics] = useState(false);
  const { control } = form;
  const { field: playerMetrics } = useController({ control, name: 'playerTypeIds' });
  const { field: defaultMetrics } = useController({ control, name: 'defaultTypeIds' });
  const { errors } = useFormState({ control });
  const formSave = useFormSave({
    form,
    save: values => saveRadarSettings({ ...values, playerId: player?.id }).unwrap(),
    onSaved: () => navigation.goBack(),
  });
  useFormLeaveGuard(form, { formSave });

  const metrics = isDefault ? defaultMetrics : playerMetrics;
  const typeIds = metrics.value ?? defaultMetrics.value ?? automaticTypeIds;
  const typesById = indexById(types);

  function describeMetrics() {
    if (metrics.value === null && defaultMetrics.value === null) {
      return 'Automatic: each radar shows what that player was tested on, until you change this list.';
    }
    return `Choose ${MIN_AXIS_COUNT} to ${MAX_AXIS_COUNT}, in clockwise order from the top. Drag a handle, or use the arrows.`;
  }

  const footer = (
    <View style={styles.footer}>
      {isDefault && playerMetrics.value !== null && (
        <Banner message={`${player.name} has their own metrics, which this list doesn’t change.`} />
      )}
      {metrics.value !== null && (
        <Button
          title={isDefault ? 'Choose metrics automatically' : 'Use the default metrics again'}
          variant="text"
          onPress={() => metrics.onChange(null)}
        />
      )}
      {isDefault && <DefaultPopulationField control={control} groups={groups} />}
    </View>
  );

  return (
    <Screen
      isClosable
      title={TITLE}
      subtitle={isDefault ? 'Default for all players' : player?.name}
    >
      <View style={styles.header}>
        {player && (
          <SegmentedControl options={SCOPE_OPTIONS} value={isDefault} onChange={setIsDefault} />
        )}
        <SectionHeading title={formatCount(typeIds.length, 'metric')}>
          <Button
            title="Choose metrics"
            icon="plus"
            variant="text"
            onPress={() => setIsChoosingMetrics(true)}
          />
        </SectionHeading>
        <AppText variant="detail" color="textSecondary">
          {describeMetrics()}
        </AppText>
      </View>
      <MetricOrderList
        types={typeIds.map(typeId => typesById.get(typeId))}
        onChange={orderedTypes => metrics.onChange(orderedTypes.map(type => type.id))}
        footer={footer}
      />
      <BottomBar>
        <FieldError message={(errors.playerTypeIds ?? errors.defaultTypeIds)?.message} />
        <SaveButton formSave={formSave} title="Save radar" />
      </BottomBar>
      {isChoosingMetrics && (
        <MetricSheet
          types={types}
          selectedIds={typeIds}
          onChange={metrics.onChange}
          onClose={() => setIsChoosingMetrics(false)}
        />
      )}
    </Screen>
  );
});

/** useForm renders its caller a second time before the first paint, so the fields are a memoized child. */
function RadarSettingsForm({ settings }) {
  const form = useForm({
    defaultValues: settings.storedValues,
    resolver: yupResolver(radarSettingsSchema),
  });
  return <RadarSettingsFields form={form} settings={settings} />;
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
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
});
