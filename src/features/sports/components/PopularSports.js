import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { spacing } from '../../../theme';
import { POPULAR_SPORT_KEYS } from '../sportTemplates';
import { SportTile } from './SportTile';

/** Shortcuts to a few of `sports`, selectable without opening the picker. */
export function PopularSports({ sports, onSelect }) {
  const popularSports = POPULAR_SPORT_KEYS.map(key => sports.find(sport => sport.key === key));
  return (
    <Card style={styles.card}>
      {popularSports.map(sport => (
        <SportTile key={sport.id} role="button" sport={sport} onPress={() => onSelect(sport)} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', marginTop: spacing.md, padding: spacing.sm },
});
