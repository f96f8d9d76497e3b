import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radii, spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TONES = {
  info: {
    icon: 'information-outline',
    color: 'accentText',
    fill: 'accentTint',
    border: 'accentBorder',
  },
  warning: { icon: 'alert-outline', color: 'warning', fill: 'warningTint', border: 'warningTint' },
  error: { icon: 'alert-circle-outline', color: 'error', fill: 'errorTint', border: 'errorTint' },
};

/** A tinted notice. `title` leads into `message`; `children`, such as buttons, follow below. */
export function Banner({ tone = 'info', icon, title, message, onPress, children }) {
  const { colors } = useAppTheme();
  const { color, fill, border, icon: toneIcon } = TONES[tone];
  const Container = onPress ? Touchable : View;
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <Container
      role={tone === 'error' ? 'alert' : undefined}
      onPress={onPress}
      style={[styles.banner, { backgroundColor: colors[fill], borderColor: colors[border] }]}
    >
      <View style={styles.notice}>
        <Icon name={icon ?? toneIcon} color={color} />
        <AppText variant="detail" style={styles.text}>
          {title && <AppText variant="detailStrong">{title} </AppText>}
          {message}
        </AppText>
        {onPress && <Icon name="chevron-right" size={20} color="textSecondary" />}
      </View>
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.lg, borderWidth: 1, gap: spacing.sm, padding: spacing.md },
  notice: { alignItems: 'center', flexDirection: 'row', gap: 10 },
  text: { flex: 1 },
});
