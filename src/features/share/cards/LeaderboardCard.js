import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { radii, useAppTheme } from '../../../theme';
import { formatCount, joinDetails } from '../../../utils/text';
import { describeFilters } from '../../analysis/leaderboards/filters';
import { getTeamName } from '../../leagues/teamName';
import { describeLatestGame } from '../cardTexts';
import { CardFrame, CardSection, CardTitle } from '../components/CardFrame';
import { CardRow } from '../components/CardRow';

function RankDisc({ rank }) {
  const { colors } = useAppTheme();
  const backgroundColor = rank === 1 ? colors.accent : colors.muted;
  return (
    <View style={[styles.disc, rank !== null && { backgroundColor }]}>
      <AppText variant="detailStrong" color={rank === 1 ? 'onAccent' : 'textSecondary'}>
        {rank}
      </AppText>
    </View>
  );
}

function BoardLine({ line: { rank, title, detail, isSmallSample, valueText, valueDetail } }) {
  const smallSampleMark = isSmallSample && (
    <AppText variant="caption" color="warning">
      {' · Small\u00a0sample'}
    </AppText>
  );
  return (
    <CardRow
      leading={<RankDisc rank={rank} />}
      title={title}
      detail={
        detail && (
          <>
            {detail}
            {smallSampleMark}
          </>
        )
      }
      valueText={valueText}
      valueColor={rank === 1 ? 'accentText' : 'text'}
      valueDetail={valueDetail}
    />
  );
}

/** The image of a `summary` from buildBoardSummary. */
export function LeaderboardCard({ league, games, filters, summary }) {
  const { name, columnLabel, lines, omittedCount, warnings, formula } = summary;
  return (
    <CardFrame
      icon={league.sport.icon}
      overline={joinDetails(getTeamName(league), league.season)}
      heading={<CardTitle title={name} subtitle={describeFilters(filters)} />}
      warnings={warnings}
      notes={[
        omittedCount > 0 && `${formatCount(omittedCount, 'more player')} not shown.`,
        formula,
      ]}
      footerText={describeLatestGame(games)}
    >
      <CardSection title={columnLabel}>
        {lines.map(line => (
          <BoardLine key={line.key} line={line} />
        ))}
      </CardSection>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    borderRadius: radii.pill,
    height: 28,
    justifyContent: 'center',
    width: 28,
  },
});
