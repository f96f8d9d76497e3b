import { View } from 'react-native';
import { createStyleHook, radii, spacing } from '../theme';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export function SearchField({ label, placeholder = label, value, onChangeText }) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="magnify" color="textSecondary" />
      <AppTextInput
        label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  field: {
    alignItems: 'center',
    backgroundColor: colors.muted,
    borderRadius: radii.md,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  input: { flex: 1 },
}));
