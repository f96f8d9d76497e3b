import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';

/** Lays `texts` out along an axis as `style` directs. A single text is centred. */
export function AxisLabels({ texts, style }) {
  return (
    <View style={[style, texts.length === 1 && styles.centered]}>
      {texts.map((text, index) => (
        <AppText key={index} variant="caption" color="textSecondary" isTabular>
          {text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ centered: { justifyContent: 'center' } });
