import { formatCount, joinDetails, normalizeName } from '../../../utils/text';
import { formatDirection, formatTypeLabel } from '../../assessments/formatResult';
import { addChoices, CREATE } from '../planning/choices';
import { listCompatibleTypes } from '../planning/matchTypes';
import { MatchSheet } from './MatchSheet';

const CREATE_OPTION = { key: CREATE, name: 'New assessment' };

function createTypeOption(type) {
  return { key: type.id, name: formatTypeLabel(type), detail: formatDirection(type) };
}

/** Offers only types in the file's unit, the ones with the file's name first. */
function listTargetOptions({ name, unit, canCreate }, types) {
  const compatibleTypes = listCompatibleTypes(unit, types);
  const isNamesake = type => normalizeName(type.name) === normalizeName(name);
  return [
    ...compatibleTypes.filter(isNamesake).map(createTypeOption),
    ...(canCreate ? [CREATE_OPTION] : []),
    ...compatibleTypes.filter(type => !isNamesake(type)).map(createTypeOption),
  ];
}

export function TypesSheet({ plan, context, choices, onChangeChoices, onClose }) {
  const matches = plan.typeMatches.map(match => ({
    ...match,
    detail: joinDetails(match.unit || 'No unit', formatCount(match.rows.length, 'row')),
    targetName: match.target === CREATE ? CREATE_OPTION.name : formatTypeLabel(match.type),
  }));
  return (
    <MatchSheet
      title="Assessments"
      subtitle="Matched by name and unit. Values are never converted."
      matches={matches}
      listOptions={match => listTargetOptions(match, context.types)}
      onSelect={(key, target) => onChangeChoices(addChoices(choices, 'types', { [key]: target }))}
      onClose={onClose}
    />
  );
}
