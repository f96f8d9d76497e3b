import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { RowCard } from '../../../components/Card';
import { FloatingButton } from '../../../components/FloatingButton';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { RouteName } from '../../../navigation/routeNames';
import { formatCount, joinDetails } from '../../../utils/text';
import { useGetAssessmentTypesQuery } from '../assessmentsApi';
import { getDisplayCategory, groupTypesByCategory } from '../categories';
import { formatDirection, formatTypeLabel } from '../formatResult';

function listSections(types) {
  const customTypes = types.filter(type => type.isCustom);
  const builtInSections = groupTypesByCategory(types.filter(type => !type.isCustom));
  return customTypes.length > 0
    ? [{ key: 'own', label: 'Your own', types: customTypes }, ...builtInSections]
    : builtInSections;
}

function TypeSection({ section, onEditType }) {
  return (
    <View style={styles.section}>
      <SectionHeading title={section.label} />
      <RowCard>
        {section.types.map(type => (
          <ListRow
            key={type.id}
            title={formatTypeLabel(type)}
            detail={joinDetails(
              type.isCustom && getDisplayCategory(type).label,
              formatDirection(type),
              type.resultCount > 0 && formatCount(type.resultCount, 'result'),
            )}
            leading={<Avatar icon={getDisplayCategory(type).icon} />}
            onPress={type.isCustom ? () => onEditType(type.id) : undefined}
          />
        ))}
      </RowCard>
    </View>
  );
}

export function AssessmentTypesScreen({ navigation }) {
  const typesQuery = useGetAssessmentTypesQuery();
  const openEditor = typeId => navigation.navigate(RouteName.ASSESSMENT_TYPE_EDITOR, { typeId });
  return (
    <Screen title="Assessment types" subtitle="Built in, and your own">
      <QueryState queries={[typesQuery]}>
        {types => (
          <>
            <ScreenList
              hasFloatingButton
              data={listSections(types)}
              initialNumToRender={3}
              renderItem={({ item }) => <TypeSection section={item} onEditType={openEditor} />}
            />
            <FloatingButton title="New assessment" onPress={() => openEditor()} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: 10 } });
