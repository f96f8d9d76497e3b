import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Screen } from '../../../components/Screen';
import { SCREEN_GUTTER, spacing, typography } from '../../../theme';
import { joinDetails } from '../../../utils/text';

// The header's gutters, gaps and three buttons.
const BUTTONS_WIDTH = 184;
// An average character's width, as a fraction of the font size, with a margin for word breaks.
const CHARACTER_WIDTH_RATIO = 0.6;
const TITLE_LINE_COUNT = 2;

/** A Screen titled with the league's whole name, which moves under the buttons when it is long. */
export function LeagueFrame({ league, actions, children }) {
  const { width, fontScale } = useWindowDimensions();
  const characterWidth = typography.heading.fontSize * fontScale * CHARACTER_WIDTH_RATIO;
  const fitsBesideButtons =
    league.name.length * characterWidth <= (width - BUTTONS_WIDTH) * TITLE_LINE_COUNT;

  return (
    <Screen
      title={fitsBesideButtons ? league.name : undefined}
      subtitle={joinDetails(league.sport.name, league.season)}
      wrapsTitles
      actions={actions}
    >
      {!fitsBesideButtons && (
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
