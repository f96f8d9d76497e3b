import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { createStyleHook, radii, spacing } from '../../../theme';
import { groupBy } from '../../../utils/collections';
import { computeRecord } from '../../games/gameRecord';
import { getTeamName } from '../../leagues/teamName';
import { describeLatestGame, describeSeason } from '../cardTexts';
import { CardFrame, CardSection, CardTitle } from '../components/CardFrame';
import { CardRow } from '../components/CardRow';
import { RecordStrip } from '../components/RecordStrip';
import { AwardGroup } from '../listAwards';

function AwardTile({ award: { name, valueText, winnerNames, detail }, isWide }) {
  const styles = useStyles();
  const value = (
    <AppText variant={isWide ? 'display' : 'hero'} color="accentText">
      {valueText}
    </AppText>
  );
  return (
    <View accessible style={[styles.tile, isWide && styles.wideTile]}>
      <View style={styles.tileTexts}>
        <AppText variant="captionStrong" color="textSecondary">
          {name}
        </AppText>
        {!isWide && value}
        <AppText variant={isWide ? 'subheading' : 'labelStrong'} align="left">
          {winnerNames.join('\n')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </View>
      {isWide && value}
    </View>
  );
}

/** Two tiles a row. Of an odd number, the first has a row to itself. */
function AwardTiles({ awards }) {
  return (
    <View style={useStyles().tiles}>
      {awards.map((award, index) => (
        <AwardTile key={award.key} award={award} isWide={index === 0 && awards.length % 2 === 1} />
      ))}
    </View>
  );
}

function RecordRows({ awards }) {
  return awards.map(({ key, name, valueText, winnerNames, detail }) => (
    <CardRow
      key={key}
      title={winnerNames.join(', ') || name}
      detail={detail}
      valueText={valueText}
      valueColor="accentText"
      valueDetail={winnerNames.length > 0 && name}
    />
  ));
}

/** The image of a season's record and the chosen `awards` of listAwards. */
export function SeasonReviewCard({ league, games, awards }) {
  return (
    <CardFrame
      icon={league.sport.icon}
      overline="Season review"
      heading={<CardTitle title={getTeamName(league)} subtitle={describeSeason(league)} />}
      warnings={[...new Set(awards.flatMap(award => award.warnings))]}
      footerText={describeLatestGame(games)}
    >
      <RecordStrip record={computeRecord(games)} />
      {[...groupBy(awards, award => award.group)].map(([group, groupAwards]) => (
        <CardSection key={group} title={group}>
          {group === AwardGroup.LEADERS ? (
            <AwardTiles awards={groupAwards} />
          ) : (
            <RecordRows awards={groupAwards} />
          )}
        </CardSection>
      ))}
    </CardFrame>
  );
}

const useStyles = createStyleHook(colors => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    borderColor: colors.divider,
    borderRadius: radii.md,
    borderWidth: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  wideTile: { alignItems: 'center', flexBasis: '100%', gap: spacing.md },
  tileTexts: { flex: 1 },
}));
