import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useFormScroll } from './FormScrollView';

export function FieldError({ message }) {
  useAnnouncement(message);
  return message ? (
    <View role="alert" style={styles.error}>
      <Icon name="alert-circle-outline" size={16} color="error" />
      <AppText variant="detail" color="error" style={styles.errorText}>
        {message}
      </AppText>
    </View>
  ) : null;
}

/**
 * The label, hint and error around a control. Pass react-hook-form's `field.ref` as `ref`: the
 * form calls its `focus()` on the first invalid field, which scrolls it into view.
 */
export function Field({ ref, label, hint, error, style, children }) {
  const containerRef = useRef(null);
  const formScroll = useFormScroll();
  useImperativeHandle(ref, () => ({ focus: () => formScroll?.revealView(containerRef) }), [
    formScroll,
  ]);

  return (
    <View ref={containerRef} collapsable={false} style={[styles.field, style]}>
      {label ? (
        <AppText variant="labelMedium" color="textSecondary">
          {label}
        </AppText>
      ) : null}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="detail" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  errorText: { flex: 1 },
});
