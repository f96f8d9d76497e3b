import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { joinDetails } from '../../../utils/text';

/** Asks for the league to import into. `targetLeague` comes from useTargetLeague. */
export function LeagueChoice({ header, leagues, targetLeague: { selectLeague, createLeague } }) {
  if (leagues.length === 0) {
    return (
      <ScreenScrollView>
        {header}
        <EmptyState
          icon="trophy-outline"
          title="These rows need a league"
          message="Choose its name and sport, and you’ll come back here to check the rows."
        >
          <Button title="Create a league" icon="plus" onPress={createLeague} />
        </EmptyState>
      </ScreenScrollView>
    );
  }
  return (
    <ScreenScrollView>
      {header}
      <SectionHeading title="Which league are they for?" />
      <RowCard>
        {leagues.map(({ id, name, season, sport }) => (
          <ListRow
            key={id}
            title={name}
            detail={joinDetails(sport.name, season)}
            leading={<Avatar icon={sport.icon} />}
            onPress={() => selectLeague(id)}
          />
        ))}
      </RowCard>
      <Button title="New league" icon="plus" variant="dashed" onPress={createLeague} />
    </ScreenScrollView>
  );
}
