import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../theme';
import { formatCount, joinDetails } from '../../../utils/text';
import { PopulationSheet } from './PopulationSheet';

/** Names the population of `radar`, and opens the sheet that changes it. */
export function PopulationPicker({ radar: { player, population }, style }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const detail = joinDetails(formatCount(population.memberIds.length, 'player'), population.detail);
  return (
    <View style={style}>
      <Touchable
        label={`Compare against: ${joinDetails(population.title, detail)}`}
        onPress={() => setIsSheetVisible(true)}
      >
        <AppText variant="caption" color="textSecondary">
          Compare against
        </AppText>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.title}>
            {population.title}
          </AppText>
          <Icon name="chevron-down" size={20} color="accentText" />
        </View>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {detail}
        </AppText>
      </Touchable>
      {isSheetVisible && (
        <PopulationSheet
          playerId={player.id}
          selectedKey={population.key}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  title: { flexShrink: 1 },
});
