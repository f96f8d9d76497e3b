import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook, radii, spacing } from '../../../theme';
import { formatCount, joinDetails } from '../../../utils/text';
import { POPULATION_KINDS } from '../populations';

function SelectedMark() {
  return (
    <View style={useStyles().selectedMark}>
      <Icon name="check-bold" size={20} color="onAccent" />
    </View>
  );
}

/** One option of selectPopulationOptions: a radio, and a button with its size. */
export function PopulationOptionRow({ option, isSelected, onSelect, onShowMembers }) {
  const styles = useStyles();
  const { kind, title, detail, memberIds, unavailableReason } = option;
  const name = joinDetails(title, unavailableReason ?? detail);
  return (
    <View style={styles.row}>
      <ListRow
        role="radio"
        label={name}
        aria-checked={isSelected}
        title={title}
        detail={unavailableReason ?? detail}
        leading={isSelected ? <SelectedMark /> : <Avatar icon={POPULATION_KINDS[kind].icon} />}
        trailing={null}
        isDisabled={Boolean(unavailableReason)}
        onPress={onSelect}
        style={styles.choice}
      />
      {memberIds && (
        <Touchable
          label={`See ${formatCount(memberIds.length, 'player')} in ${name}`}
          onPress={onShowMembers}
          style={styles.sizeTarget}
        >
          <View style={styles.size}>
            <Icon name="account-multiple-outline" size={16} color="textSecondary" />
            <AppText variant="labelStrong" isTabular>
              {memberIds.length}
            </AppText>
            <Icon name="chevron-right" size={16} color="textSecondary" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  choice: { flex: 1 },
  selectedMark: {
    alignItems: 'center',
    backgroundColor: colors.accent,
    borderRadius: radii.pill,
    height: 40,
    justifyContent: 'center',
    width: 40,
  },
  sizeTarget: { justifyContent: 'center' },
  size: {
    alignItems: 'center',
    backgroundColor: colors.muted,
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: 32,
    paddingLeft: 10,
    paddingRight: spacing.xs,
  },
}));
