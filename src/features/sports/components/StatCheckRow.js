import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CheckRow } from '../../../components/CheckRow';
import { createStyleHook, radii, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';

const VALUE_TYPE_DETAILS = { measurement: 'Averaged', duration: 'Time' };

export function StatCheckRow({ stat, ...props }) {
  const styles = useStyles();
  const code = (
    <View style={styles.code}>
      <AppText
        variant="captionStrong"
        color={props.isChecked ? 'accentText' : 'textSecondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {stat.code}
      </AppText>
    </View>
  );
  const detail = joinDetails(
    stat.isScoring && 'Scoring',
    VALUE_TYPE_DETAILS[stat.valueType],
    !stat.higherIsBetter && 'Lower is better',
  );
  return <CheckRow label={stat.name} title={stat.name} detail={detail} leading={code} {...props} />;
}

const useStyles = createStyleHook(colors => ({
  code: {
    alignItems: 'center',
    backgroundColor: colors.muted,
    borderRadius: radii.sm,
    paddingVertical: 6,
    minWidth: 52,
    paddingHorizontal: spacing.xs,
  },
}));
