import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Warning, WARNING_TEXTS } from '../warnings';

/** A short remark after an icon, both in `color`. */
export function Note({ text, icon = 'information-outline', color = 'textSecondary' }) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="detail" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

export function WarningNotes({ warnings }) {
  return warnings.map(warning =>
    warning === Warning.INSUFFICIENT_DATA ? (
      <Note key={warning} text={WARNING_TEXTS[warning]} />
    ) : (
      <Note key={warning} text={WARNING_TEXTS[warning]} icon="alert-outline" color="warning" />
    ),
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'flex-start', flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
});
