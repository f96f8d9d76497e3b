import { View } from 'react-native';
import { createStyleHook, radii } from '../theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

function CheckMark({ isChecked }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isChecked && styles.checkedMark]}>
      {isChecked && <Icon name="check-bold" size={16} color="onAccent" />}
    </View>
  );
}

/** A ListRow with a check mark. `role` is "checkbox" or "radio". */
export function CheckRow({ role = 'checkbox', isChecked, ...props }) {
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      trailing={<CheckMark isChecked={isChecked} />}
      {...props}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  mark: {
    alignItems: 'center',
    borderColor: colors.outline,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    height: 24,
    justifyContent: 'center',
    width: 24,
  },
  checkedMark: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
