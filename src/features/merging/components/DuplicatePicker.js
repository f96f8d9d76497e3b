import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { SearchableList } from '../../../components/SearchableList';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { SCREEN_GUTTER, spacing } from '../../../theme';
import { PlayerCheckRow } from '../../players/components/PlayerCheckRow';
import { createSimilarPlayerFinder } from '../../players/similarPlayers';

/** Chooses the one of `players` who is the same person as `player`. Similar names come first. */
export function DuplicatePicker({ title, player, players, onSelect }) {
  const paddingBottom = useBottomInset();
  const { similarPlayers, candidates } = useMemo(() => {
    const matches = createSimilarPlayerFinder(players)(player);
    const others = players.filter(other => other.id !== player.id && !matches.includes(other));
    return { similarPlayers: matches, candidates: [...matches, ...others] };
  }, [player, players]);

  return (
    <Screen isClosable title={title}>
      {candidates.length === 0 ? (
        <EmptyState
          icon="account-multiple-check-outline"
          title="Nobody to merge with"
          message="Merging joins two entries of one person, and this is your only player."
        />
      ) : (
        <View style={[styles.content, { paddingBottom }]}>
          <AppText color="textSecondary">
            Who else is {player.name}? You’ll see what moves before anything changes.
          </AppText>
          <SearchableList
            items={candidates}
            searchLabel="Search players"
            renderItem={candidate => (
              <PlayerCheckRow
                role="radio"
                player={candidate}
                note={similarPlayers.includes(candidate) && 'Likely duplicate'}
                isChecked={false}
                onPress={() => onSelect(candidate.id)}
              />
            )}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: SCREEN_GUTTER },
});
