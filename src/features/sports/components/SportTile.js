import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook, radii, spacing } from '../../../theme';

export function SportTile({ sport, role = 'radio', isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={sport.name}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      <View>
        <Avatar icon={sport.icon} size={56} style={isSelected && styles.selectedIcon} />
        {isSelected && (
          <View style={styles.checkMark}>
            <Icon name="check-bold" size={14} color="onAccent" />
          </View>
        )}
      </View>
      <AppText variant={isSelected ? 'detailStrong' : 'detail'} align="center">
        {sport.name}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  tile: {
    alignItems: 'center',
    flexBasis: '33.33%',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  selectedIcon: { borderColor: colors.accent, borderWidth: 3 },
  checkMark: {
    backgroundColor: colors.accent,
    borderRadius: radii.pill,
    bottom: -2,
    padding: spacing.xs,
    position: 'absolute',
    right: -4,
  },
}));
