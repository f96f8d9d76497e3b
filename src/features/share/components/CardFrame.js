import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { spacing, useAppTheme, WATERMARK_OPACITY } from '../../../theme';

const MAX_LARGE_TITLE_LENGTH = 24;

/** The heading of a card's band, smaller for a long `title`. */
export function CardTitle({ title, subtitle }) {
  return (
    <View>
      <AppText
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'hero'}
        color="onAccent"
      >
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="labelMedium" color="onAccent">
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

/**
 * The frame of every shared image: a band in the team's colour with `overline` and `heading` over a
 * large `icon`, then `children`, the `notes` that explain them, and `footerText` beside the app's
 * name. `warnings` precede the notes.
 */
export function CardFrame({
  icon,
  overline,
  heading,
  warnings = [],
  notes = [],
  footerText,
  children,
}) {
  const { colors } = useAppTheme();
  const renderNote = (text, color) => (
    <AppText key={text} variant="caption" color={color}>
      {text}
    </AppText>
  );
  return (
    <>
      <View style={[styles.band, { backgroundColor: colors.accent }]}>
        <View style={styles.watermark}>
          <Icon name={icon} size={168} color="screen" />
        </View>
        <AppText variant="overline" color="onAccent">
          {overline}
        </AppText>
        {heading}
      </View>
      <View style={styles.body}>
        {children}
        <View style={styles.footer}>
          {warnings.filter(Boolean).map(text => renderNote(text, 'warning'))}
          {notes.filter(Boolean).map(text => renderNote(text, 'textSecondary'))}
          <View style={styles.signature}>
            <AppText variant="caption" color="textSecondary" style={styles.footerText}>
              {footerText}
            </AppText>
            <AppText variant="detailStrong" color="accentText">
              Tallyside
            </AppText>
          </View>
        </View>
      </View>
    </>
  );
}

/** A titled part of a card's body. */
export function CardSection({ title, children }) {
  return (
    <View>
      <AppText variant="overline" color="textSecondary" style={styles.sectionTitle}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { gap: spacing.sm, overflow: 'hidden', padding: spacing.xl },
  watermark: { opacity: WATERMARK_OPACITY, position: 'absolute', right: -16, top: -16 },
  body: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  sectionTitle: { marginBottom: spacing.sm },
  footer: { gap: 6 },
  signature: { alignItems: 'flex-end', flexDirection: 'row', gap: spacing.md },
  footerText: { flex: 1 },
});
