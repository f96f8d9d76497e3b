import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { RouteName } from '../../../navigation/routeNames';
import { spacing } from '../../../theme';
import { formatCount, joinDetails } from '../../../utils/text';
import { formatRecord } from '../../games/gameRecord';
import { GameListSheet } from '../components/GameListSheet';
import { Note } from '../components/Note';
import { PagedRowCard } from '../components/PagedRowCard';
import { formatEstimate, formatInterval } from '../intervalFormatting';
import { MIN_MEANINGFUL_GAME_COUNT, Warning, WARNING_TEXTS } from '../warnings';

function hasInsufficientData(group) {
  return group.warnings.includes(Warning.INSUFFICIENT_DATA);
}

function describeGroup(group) {
  const { record, winRate } = group;
  return hasInsufficientData(group)
    ? formatCount(record.gameCount, 'game')
    : `Win rate ${formatEstimate(winRate)} (${formatInterval(winRate)})`;
}

function RecordRow({ group, onPress }) {
  return (
    <ListRow
      title={group.name}
      detail={
        <>
          {describeGroup(group)}
          {group.warnings.includes(Warning.LOW_CONFIDENCE) && (
            <AppText variant="detail" color="warning">
              {`\n${WARNING_TEXTS[Warning.LOW_CONFIDENCE]}`}
            </AppText>
          )}
        </>
      }
      trailing={
        <AppText variant="subheading" isTabular>
          {formatRecord(group.record)}
        </AppText>
      }
      onPress={onPress}
    />
  );
}

/** The team's record in each of `groups` of the games' `field`. A row opens the group's games. */
export function RecordList({ title, leagueId, field, groups }) {
  const navigation = useNavigation();
  const [openGroup, setOpenGroup] = useState(null);

  function renameGroup() {
    setOpenGroup(null);
    navigation.navigate(RouteName.RENAME, { leagueId, field, name: openGroup.name });
  }

  if (groups.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeading title={title}>
        <AppText variant="caption" color="textSecondary">
          Won–lost–drawn
        </AppText>
      </SectionHeading>
      <PagedRowCard
        title={title}
        items={groups}
        renderItem={group => (
          <RecordRow key={group.key} group={group} onPress={() => setOpenGroup(group)} />
        )}
      />
      {groups.some(hasInsufficientData) && (
        <Note
          text={`${WARNING_TEXTS[Warning.INSUFFICIENT_DATA]}: a win rate appears after ${MIN_MEANINGFUL_GAME_COUNT}.`}
        />
      )}
      {openGroup && (
        <GameListSheet
          title={openGroup.name}
          subtitle={joinDetails(
            formatRecord(openGroup.record),
            ...openGroup.warnings.map(warning => WARNING_TEXTS[warning]),
          )}
          games={openGroup.games}
          footer={
            <Button
              variant="secondary"
              icon="pencil-outline"
              title={`Rename ${field}`}
              onPress={renameGroup}
            />
          }
          onClose={() => setOpenGroup(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 10, marginTop: spacing.sm } });
