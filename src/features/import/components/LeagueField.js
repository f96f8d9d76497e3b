import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { useCreatedItems } from '../../../hooks/useCreatedItems';
import { RouteName } from '../../../navigation/routeNames';
import { joinDetails } from '../../../utils/text';
import { OptionField } from './OptionField';

/** Shows the `league` to import into, or lists `leagues` while there is none. */
export function LeagueField({ leagues, league, onSelect }) {
  const navigation = useNavigation();
  const beginCreation = useCreatedItems(leagues, ([createdLeague]) => onSelect(createdLeague.id));
  const options = leagues.map(({ id, name, season, sport }) => ({
    value: id,
    title: name,
    detail: joinDetails(sport.name, season),
    icon: sport.icon,
  }));

  function createLeague() {
    beginCreation();
    navigation.navigate(RouteName.LEAGUE_EDITOR, { returnsToCaller: true });
  }

  function renderCreateButton(closeSheet) {
    function closeAndCreate() {
      closeSheet?.();
      createLeague();
    }
    return <Button title="New league" icon="plus" variant="dashed" onPress={closeAndCreate} />;
  }

  if (league) {
    return (
      <OptionField
        label="Import into"
        title="Which league?"
        text={joinDetails(league.name, league.season)}
        options={options}
        value={league.id}
        onSelect={onSelect}
        renderFooter={renderCreateButton}
      />
    );
  }
  if (leagues.length === 0) {
    return (
      <EmptyState
        icon="trophy-outline"
        title="These rows need a league"
        message="Choose its name and sport, and you’ll come back here to check the rows."
      >
        <Button title="Create a league" icon="plus" onPress={createLeague} />
      </EmptyState>
    );
  }
  return (
    <>
      <SectionHeading title="Which league are they for?" />
      <RowCard>
        {options.map(({ value, title, detail, icon }) => (
          <ListRow
            key={value}
            title={title}
            detail={detail}
            leading={<Avatar icon={icon} />}
            onPress={() => onSelect(value)}
          />
        ))}
      </RowCard>
      {renderCreateButton()}
    </>
  );
}
