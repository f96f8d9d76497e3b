import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CheckRow } from '../../../components/CheckRow';
import { createStyleHook, radii, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { getStatTemplate } from '../sportTemplates';

function describeRanking({ valueType, ranksByBest }) {
  if (ranksByBest) {
    return 'Best counts';
  }
  return valueType === 'measurement' && 'Averaged';
}

/** "From goals, assists" for a derived stat. */
function describeSum(stat) {
  const inputNames = getStatTemplate(stat.key)?.terms?.map(term =>
    getStatTemplate(term.statKey).name.toLowerCase(),
  );
  return inputNames && `From ${inputNames.join(', ')}`;
}

const NOTATION_DETAILS = { overs: 'Typed as overs', innings: 'Typed as innings' };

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
    stat.valueType === 'duration' && 'Time',
    NOTATION_DETAILS[stat.notation],
    describeRanking(stat),
    describeSum(stat),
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
