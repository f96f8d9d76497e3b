import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Screen } from '../../../components/Screen';
import { SCREEN_GUTTER, spacing, typography } from '../../../theme';
import { joinDetails } from '../../../utils/text';

// The header's gutters, gaps and three buttons.
const BUTTONS_WIDTH = 184;
// An average character's width, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.55;

// The ways to show a name beside the buttons, largest first.
const TITLE_LAYOUTS = [
  { variant: 'heading', lineCount: 1 },
  { variant: 'bodyStrong', lineCount: 2 },
];

/** A Screen titled with the league's whole name, which moves under the buttons when it is long. */
export function LeagueFrame({ league, actions, children }) {
  const { width, fontScale } = useWindowDimensions();
  const widthPerFontPoint = league.name.length * CHARACTER_WIDTH_RATIO * fontScale;
  const titleLayout = TITLE_LAYOUTS.find(
    ({ variant, lineCount }) =>
      widthPerFontPoint * typography[variant].fontSize <= (width - BUTTONS_WIDTH) * lineCount,
  );

  return (
    <Screen
      title={titleLayout && league.name}
      titleVariant={titleLayout?.variant}
      subtitle={joinDetails(league.sport.name, league.season)}
      wrapsTitles
      actions={actions}
    >
      {!titleLayout && (
        <AppText role="heading" variant="subheading" style={styles.longName}>
          {league.name}
        </AppText>
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  longName: { paddingBottom: spacing.xs, paddingHorizontal: SCREEN_GUTTER },
});
