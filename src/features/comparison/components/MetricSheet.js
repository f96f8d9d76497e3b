import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { CheckRow } from '../../../components/CheckRow';
import { Sheet } from '../../../components/overlay/Sheet';
import { SectionHeading } from '../../../components/SectionHeading';
import { toggleItem } from '../../../utils/collections';
import { formatCount, joinDetails } from '../../../utils/text';
import { getDisplayCategory } from '../../assessments/categories';
import { formatTypeLabel } from '../../assessments/formatResult';
import { MAX_AXIS_COUNT } from '../radarMetrics';

/** Selects up to MAX_AXIS_COUNT of `types`. A newly checked one becomes the last axis. */
export function MetricSheet({ types, selectedIds, onChange, onClose }) {
  const isFull = selectedIds.length >= MAX_AXIS_COUNT;
  const sections = [
    { title: 'With results', types: types.filter(type => type.resultCount > 0) },
    { title: 'No results yet', types: types.filter(type => type.resultCount === 0) },
  ].filter(section => section.types.length > 0);

  function renderType(type) {
    const category = getDisplayCategory(type);
    const isChecked = selectedIds.includes(type.id);
    const resultsText = type.resultCount > 0 && formatCount(type.resultCount, 'result');
    return (
      <CheckRow
        key={type.id}
        label={formatTypeLabel(type)}
        title={formatTypeLabel(type)}
        detail={joinDetails(category.label, resultsText)}
        leading={<Avatar icon={category.icon} />}
        isChecked={isChecked}
        isDisabled={isFull && !isChecked}
        onPress={() => onChange(toggleItem(selectedIds, type.id))}
      />
    );
  }

  return (
    <Sheet
      title="Choose metrics"
      subtitle={
        isFull
          ? `${MAX_AXIS_COUNT} is the most that fit. Untick one to add another.`
          : `${selectedIds.length} of ${MAX_AXIS_COUNT} chosen`
      }
      footer={<Button title="Done" onPress={onClose} />}
      onClose={onClose}
    >
      {sections.map(section => (
        <View key={section.title}>
          <SectionHeading title={section.title} />
          {section.types.map(renderType)}
        </View>
      ))}
    </Sheet>
  );
}
