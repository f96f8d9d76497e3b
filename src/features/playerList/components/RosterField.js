import { useState } from 'react';
import { SelectField } from '../../../components/form/SelectField';
import { OptionSheet } from '../../../components/overlay/OptionSheet';
import { joinDetails } from '../../../utils/text';

const LABEL = 'Add to a roster';
const NO_ROSTER_OPTION = { value: null, label: 'No roster' };

/** Selects one of `leagues`, or null for none. */
export function RosterField({ leagues, leagueId, onChange }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = leagues.map(({ id, name, season, sport }) => ({
    value: id,
    label: name,
    detail: season,
    icon: sport.icon,
  }));
  const selectedOption = options.find(option => option.value === leagueId);
  return (
    <>
      <SelectField
        label={LABEL}
        icon="trophy-outline"
        placeholder={NO_ROSTER_OPTION.label}
        text={joinDetails(selectedOption?.label, selectedOption?.detail)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        title={LABEL}
        isVisible={isSheetVisible}
        options={[NO_ROSTER_OPTION, ...options]}
        value={leagueId}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
