import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RowCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { SCREEN_GUTTER, spacing, useAppTheme } from '../../../theme';
import { formatPercent } from '../../../utils/numberFormatting';

const STAGE_LABELS = {
  reading: 'Reading the rows',
  checking: 'Checking games, players and values',
  saving: 'Saving',
};

/** `stage` is a key of STAGE_LABELS, and `fraction` is how much of it is done. */
export function ImportProgress({ stage, fraction }) {
  const { colors } = useAppTheme();
  const currentIndex = Object.keys(STAGE_LABELS).indexOf(stage);

  function renderMark(index) {
    if (index === currentIndex) {
      return <ActivityIndicator aria-hidden color={colors.accentText} />;
    }
    return index < currentIndex ? (
      <Icon name="check-circle" color="success" />
    ) : (
      <Icon name="circle-outline" color="outline" />
    );
  }

  return (
    <View accessible role="progressbar" aria-label={STAGE_LABELS[stage]} style={styles.container}>
      <RowCard>
        {Object.values(STAGE_LABELS).map((label, index) => (
          <ListRow
            key={label}
            title={label}
            detail={
              index === currentIndex && fraction > 0 && fraction < 1
                ? formatPercent(fraction)
                : null
            }
            titleColor={index > currentIndex ? 'textSecondary' : 'text'}
            leading={<View style={styles.mark}>{renderMark(index)}</View>}
          />
        ))}
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.sm },
  mark: { alignItems: 'center', width: 24 },
});
