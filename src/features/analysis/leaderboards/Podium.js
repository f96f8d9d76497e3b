import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook, radii, spacing, useAppTheme } from '../../../theme';
import { formatOrdinal } from '../../../utils/numberFormatting';
import { formatTiedNames } from './boardFormatting';

const MEDAL_COLORS = { 1: 'accent', 2: 'medalSilver', 3: 'medalBronze' };
// The indexes of the entries from left to right, which puts the winner in the middle.
const DISPLAY_ORDER = [1, 0, 2];

function PodiumEntry({ rows, column, onOpenPlayer }) {
  const styles = useStyles();
  const [row] = rows;
  const medalColor = useAppTheme().colors[MEDAL_COLORS[row.rank]];
  const isFirst = row.rank === 1;
  const isShared = rows.length > 1;
  const name = formatTiedNames(rows.map(({ player }) => player));
  const Container = isShared ? View : Touchable;
  return (
    <Container
      accessible
      aria-label={`${formatOrdinal(row.rank)} place: ${name}, ${column.formatValue(row)}`}
      onPress={isShared ? undefined : () => onOpenPlayer(row.player.id)}
      style={styles.entry}
    >
      <View style={[styles.ring, { borderColor: medalColor }]}>
        <Avatar
          name={row.player.name}
          icon={isShared ? 'account-group' : undefined}
          size={isFirst ? 66 : 52}
        />
        <View style={[styles.medal, { backgroundColor: medalColor }]}>
          <AppText variant="captionStrong" color="onAccent" allowFontScaling={false}>
            {row.rank}
          </AppText>
        </View>
      </View>
      <AppText variant="labelStrong" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      <AppText
        variant={isFirst ? 'title' : 'subheading'}
        color={isFirst ? 'accentText' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {column.formatValue(row)}
      </AppText>
    </Container>
  );
}

/** Draws the `entries` of buildPodium with their values in `column`. */
export function Podium({ entries, ...entryProps }) {
  const styles = useStyles();
  if (entries.length === 0) {
    return null;
  }
  return (
    <View style={styles.podium}>
      {DISPLAY_ORDER.filter(index => index < entries.length).map(index => (
        <PodiumEntry key={index} rows={entries[index]} {...entryProps} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  podium: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    justifyContent: 'center',
    paddingBottom: spacing.md,
    paddingTop: spacing.sm,
  },
  entry: { alignItems: 'center', paddingHorizontal: spacing.xs, width: '33.3%' },
  ring: { borderRadius: radii.pill, borderWidth: 2.5, padding: 3 },
  medal: {
    alignItems: 'center',
    borderColor: colors.screen,
    borderRadius: radii.pill,
    borderWidth: 2,
    bottom: -4,
    height: 26,
    justifyContent: 'center',
    position: 'absolute',
    right: -4,
    width: 26,
  },
  name: { marginTop: spacing.sm, maxWidth: '100%' },
}));
