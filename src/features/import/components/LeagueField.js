import { useState } from 'react';
import { Button } from '../../../components/Button';
import { SelectField } from '../../../components/form/SelectField';
import { OptionSheet } from '../../../components/overlay/OptionSheet';
import { joinDetails } from '../../../utils/text';

/** `targetLeague` comes from useTargetLeague, and has a league. */
export function LeagueField({ leagues, targetLeague }) {
  const { league, selectLeague, createLeague } = targetLeague;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openLeagueEditor() {
    setIsSheetVisible(false);
    createLeague();
  }

  return (
    <>
      <SelectField
        label="Import into"
        icon={league.sport.icon}
        text={joinDetails(league.name, league.season)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title="Which league?"
        options={leagues.map(({ id, name, season, sport }) => ({
          value: id,
          label: name,
          detail: joinDetails(sport.name, season),
          icon: sport.icon,
        }))}
        value={league.id}
        onSelect={selectLeague}
        onClose={() => setIsSheetVisible(false)}
        footer={
          <Button title="New league" icon="plus" variant="dashed" onPress={openLeagueEditor} />
        }
      />
    </>
  );
}
