import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { createStyleHook, radii, spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { describeUnattendedGames } from '../../analysis/impact/describeImpact';
import { ASSOCIATION_NOTICE } from '../../analysis/warnings';
import { RadarChart } from '../../comparison/components/RadarChart';
import { FormGuide } from '../../games/components/FormGuide';
import { DashboardHeader } from './DashboardHeader';
import { DashboardImpactRow } from './DashboardImpactRow';

// Fits a 320-point screen, and keeps the picture short enough to read in a chat.
const RADAR_WIDTH = 272;

function Section({ title, children }) {
  return (
    <View>
      <AppText variant="overline" color="textSecondary" style={useStyles().sectionTitle}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

function Footer({ impactRows, latestGameDate }) {
  const styles = useStyles();
  const couldBeChance = impactRows.some(row => row.difference !== null && !row.isSignificant);
  const hasSignificantRow = impactRows.some(row => row.isSignificant);
  const chanceSubject = hasSignificantRow ? 'The other differences' : 'These differences';
  return (
    <View style={styles.footer}>
      <AppText variant="caption" color="textSecondary">
        {ASSOCIATION_NOTICE.title} {ASSOCIATION_NOTICE.message}
        {couldBeChance && ` ${chanceSubject} could be chance.`}
      </AppText>
      <View style={styles.signature}>
        <AppText variant="caption" color="textSecondary">
          {latestGameDate ? `Games up to ${formatDate(latestGameDate)}` : 'No games yet'}
        </AppText>
        <AppText variant="labelStrong" color="accentText">
          Tallyside
        </AppText>
      </View>
    </View>
  );
}

/** The shared picture of selectDashboard's result. Recent form takes the place of a missing radar. */
export function DashboardCard({ dashboard }) {
  const styles = useStyles();
  const { league, record, results, impactRows, radar } = dashboard;
  const unattendedText = describeUnattendedGames(dashboard.adjustment);
  return (
    <View style={styles.card}>
      <View style={styles.accentBar} />
      <View style={styles.content}>
        <DashboardHeader league={league} record={record} />
        <Section title="Win rate with and without">
          {impactRows.map(row => (
            <DashboardImpactRow key={row.playerId} row={row} />
          ))}
          {impactRows.length > 0 && unattendedText && (
            <AppText variant="caption" color="warning">
              {unattendedText}
            </AppText>
          )}
          {impactRows.length === 0 && (
            <AppText variant="label">Players appear here once games have attendance.</AppText>
          )}
        </Section>
        {radar && (
          <Section title={`${radar.player.name} vs the roster, 0–10`}>
            <View style={styles.chart}>
              <RadarChart axes={radar.axes} />
            </View>
          </Section>
        )}
        {!radar && results.length > 0 && (
          <Section title="Recent form">
            <FormGuide results={results} size={42} />
          </Section>
        )}
        <Footer {...dashboard} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.accentBorder,
    borderRadius: radii.xl,
    borderWidth: 1,
    overflow: 'hidden',
  },
  accentBar: { backgroundColor: colors.accent, height: 5 },
  content: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
  sectionTitle: { marginBottom: 6 },
  chart: { alignSelf: 'center', width: RADAR_WIDTH },
  footer: { gap: spacing.sm },
  signature: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
}));
