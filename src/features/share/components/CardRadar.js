import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { spacing } from '../../../theme';
import { RadarChart } from '../../comparison/components/RadarChart';
import { RADAR_SCALE_TEXT } from '../../comparison/standingTexts';
import { CardSection } from './CardFrame';

export function CardRadar({ title, axes }) {
  return (
    <CardSection title={title}>
      <View style={styles.chart}>
        <RadarChart axes={axes} />
      </View>
      <AppText variant="caption" color="textSecondary" align="center" style={styles.caption}>
        {RADAR_SCALE_TEXT}
      </AppText>
    </CardSection>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: -spacing.sm },
  caption: { marginHorizontal: -spacing.md },
});
