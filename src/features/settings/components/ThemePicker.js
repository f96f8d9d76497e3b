import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { createStyleHook, spacing } from '../../../theme';
import { usePreference } from '../../preferences/usePreference';

const THEME_OPTIONS = [
  { value: 'system', label: 'System', icon: 'theme-light-dark' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

export function ThemePicker() {
  const styles = useStyles();
  const [theme, setTheme] = usePreference('theme', 'system');
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.group}>
      {THEME_OPTIONS.map(({ value, label, icon }) => {
        const isSelected = value === theme;
        return (
          <Card
            key={value}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => setTheme(value)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Icon name={icon} size={26} color={isSelected ? 'accentText' : 'textSecondary'} />
            <AppText variant="labelStrong">{label}</AppText>
            {isSelected && (
              <View style={styles.checkMark}>
                <Icon name="check-circle" size={18} color="accentText" />
              </View>
            )}
          </Card>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  group: { flexDirection: 'row', gap: spacing.sm },
  option: {
    alignItems: 'center',
    borderWidth: 1.5,
    flex: 1,
    gap: spacing.xs,
    paddingHorizontal: 0,
  },
  selectedOption: { backgroundColor: colors.accentTint, borderColor: colors.accentText },
  checkMark: { position: 'absolute', right: 6, top: 6 },
}));
