import { AccessibilityInfo, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook, radii, SCREEN_GUTTER, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { getCategory } from '../../assessments/categories';
import { formatDistinctName, getEntryUnit } from '../../assessments/formatResult';

// Without this distance the list's pan gesture takes every touch from its scroll view on Android.
const DRAG_ACTIVATION_DISTANCE = 12;

function MetricOrderRow({ type, types, isDragged, onDragStart, onChange }) {
  const styles = useStyles();
  const index = types.indexOf(type);
  const label = formatDistinctName(type, types);
  const otherTypes = types.filter(other => other !== type);

  function moveMetric(targetIndex) {
    onChange(otherTypes.toSpliced(targetIndex, 0, type));
    AccessibilityInfo.announceForAccessibility(`${label}, ${targetIndex + 1} of ${types.length}`);
  }

  return (
    <View style={[styles.row, isDragged && styles.draggedRow]}>
      <Touchable
        label={`Reorder ${label}, ${index + 1} of ${types.length}`}
        onPressIn={onDragStart}
        style={styles.handle}
      >
        <Icon name="drag-vertical" size={24} color="textSecondary" />
        <AppText variant="bodyStrong" color="accentText" isTabular>
          {index + 1}
        </AppText>
      </Touchable>
      <View style={styles.texts}>
        <AppText variant="labelStrong" numberOfLines={2}>
          {type.name}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {joinDetails(getCategory(type.category).label, getEntryUnit(type))}
        </AppText>
      </View>
      <IconButton
        icon="arrow-up"
        label={`Move ${label} up`}
        variant="plain"
        isDisabled={index === 0}
        onPress={() => moveMetric(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${label} down`}
        variant="plain"
        isDisabled={index === types.length - 1}
        onPress={() => moveMetric(index + 1)}
      />
      <IconButton
        icon="minus-circle-outline"
        label={`Remove ${label}`}
        variant="plain"
        onPress={() => onChange(otherTypes)}
      />
    </View>
  );
}

/** The radar's `types` in axis order. `onChange` receives them after a move or a removal. */
export function MetricOrderList({ types, onChange, footer }) {
  const styles = useStyles();
  return (
    <DraggableFlatList
      data={types}
      // The list detects a change by concatenating its keys, so bare ids would be ambiguous.
      keyExtractor={type => `type-${type.id}`}
      renderItem={({ item, drag, isActive }) => (
        <MetricOrderRow
          type={item}
          types={types}
          isDragged={isActive}
          onDragStart={drag}
          onChange={onChange}
        />
      )}
      onDragEnd={({ data }) => onChange(data)}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      containerStyle={styles.list}
      style={styles.list}
      contentContainerStyle={styles.content}
      ListFooterComponent={footer}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  list: { flex: 1 },
  content: { paddingBottom: spacing.lg, paddingHorizontal: SCREEN_GUTTER },
  row: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderRadius: radii.lg,
    borderWidth: 1,
    flexDirection: 'row',
    marginBottom: spacing.sm,
  },
  draggedRow: { backgroundColor: colors.muted, borderColor: colors.accentText },
  handle: {
    alignItems: 'center',
    alignSelf: 'stretch',
    flexDirection: 'row',
    minWidth: 50,
    paddingLeft: spacing.xs,
  },
  texts: { flex: 1, paddingVertical: spacing.sm },
}));
