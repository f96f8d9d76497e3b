import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { createStyleHook, spacing } from '../../../theme';

function getStatIcon({ isScoring, valueType }, sport, isFirst) {
  if (valueType === 'duration') {
    return 'timer-outline';
  }
  return isScoring || isFirst ? sport.icon : 'star-outline';
}

// Separate texts keep a value beside its name, whatever the direction of the name's script.
function Performer({ performer: { name, valueText }, isLast }) {
  const styles = useStyles();
  return (
    <View style={styles.performer}>
      <AppText variant="labelStrong" style={styles.name}>
        {name}
      </AppText>
      {valueText && (
        <AppText variant="labelStrong" color="accentText" style={styles.value}>
          {valueText}
        </AppText>
      )}
      {!isLast && (
        <AppText variant="labelStrong" color="textSecondary">
          ,
        </AppText>
      )}
    </View>
  );
}

/** The result of listContributions, as ruled rows. */
export function ContributionRows({ contributions, sport }) {
  const styles = useStyles();
  return contributions.map(({ stat, performers }, index) => (
    <View key={stat.id} accessible style={[styles.row, index > 0 && styles.ruledRow]}>
      <Icon name={getStatIcon(stat, sport, index === 0)} size={19} color="accentText" />
      <AppText variant="detail" color="textSecondary" style={styles.label}>
        {stat.name}
      </AppText>
      <View style={styles.performers}>
        {performers.map(performer => (
          <Performer
            key={performer.id}
            performer={performer}
            isLast={performer === performers.at(-1)}
          />
        ))}
      </View>
    </View>
  ));
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.md },
  ruledRow: { borderTopColor: colors.divider, borderTopWidth: 1 },
  label: { paddingTop: 1, width: '25%' },
  performers: { columnGap: 6, flex: 1, flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
  performer: { alignItems: 'flex-end', flexDirection: 'row', maxWidth: '100%' },
  name: { flexShrink: 1, minWidth: 0 },
  value: { marginLeft: spacing.xs },
}));
