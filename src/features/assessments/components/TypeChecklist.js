import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '../../../components/Chip';
import { SectionHeading } from '../../../components/SectionHeading';
import { spacing } from '../../../theme';
import { toggleItem } from '../../../utils/collections';
import { groupTypesByCategory } from '../categories';
import { formatTypeLabel } from '../formatResult';

export function TypeChecklist({ types, selectedIds, onChange }) {
  return (
    <ScrollView>
      {groupTypesByCategory(types).map(category => (
        <View key={category.key} style={styles.category}>
          <SectionHeading title={category.label} />
          <ChipGroup>
            {category.types.map(type => (
              <Chip
                key={type.id}
                role="checkbox"
                title={formatTypeLabel(type)}
                isSelected={selectedIds.includes(type.id)}
                onPress={() => onChange(toggleItem(selectedIds, type.id))}
              />
            ))}
          </ChipGroup>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ category: { gap: spacing.xs, marginBottom: spacing.xs } });
