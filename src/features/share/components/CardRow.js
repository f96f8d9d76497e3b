import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { createStyleHook, spacing } from '../../../theme';

export const PERSONAL_BEST_NOTE = 'A star marks a new personal best.';

/** A ruled row of a card: `title` over `detail`, and `valueText` over `valueDetail` at the right. */
export function CardRow({
  leading,
  title,
  detail,
  detailColor = 'textSecondary',
  valueText,
  valueColor,
  valueDetail,
  isStarred,
}) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <AppText variant="labelStrong" align="left">
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" color={detailColor}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {valueText ? (
        <View style={styles.values}>
          <View style={styles.value}>
            {isStarred && <Icon name="star" size={14} color="accentText" />}
            <AppText variant="subheading" color={valueColor} isTabular style={styles.valueText}>
              {valueText}
            </AppText>
          </View>
          {valueDetail ? (
            <AppText variant="caption" color="textSecondary" align="right">
              {valueDetail}
            </AppText>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {
    alignItems: 'center',
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    flexDirection: 'row',
    gap: 10,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
  values: { alignItems: 'flex-end', maxWidth: '52%' },
  value: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  valueText: { flexShrink: 1 },
}));
