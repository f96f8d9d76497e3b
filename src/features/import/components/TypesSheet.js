import { formatCount, joinDetails } from '../../../utils/text';
import { formatDirection, formatTypeLabel } from '../../assessments/formatResult';
import { addChoices, CREATE } from '../planning/choices';
import { listCompatibleTypes, listSameNameTypes } from '../planning/matchTypes';
import { MatchSheet } from './MatchSheet';

const CREATE_OPTION = { value: CREATE, title: 'New assessment' };

function createTypeOption(type) {
  return { value: type.id, title: formatTypeLabel(type), detail: formatDirection(type) };
}

/** Offers only types in the file's unit, the ones with the file's name first. */
function listTargetOptions({ name, unit, canCreate }, types) {
  const compatibleTypes = listCompatibleTypes(unit, types);
  const sameNameTypes = listSameNameTypes(name, compatibleTypes);
  return [
    ...sameNameTypes.map(createTypeOption),
    ...(canCreate ? [CREATE_OPTION] : []),
    ...compatibleTypes.filter(type => !sameNameTypes.includes(type)).map(createTypeOption),
  ];
}

export function TypesSheet({ plan, choices, onChangeChoices, onClose }) {
  const matches = plan.typeMatches.map(match => {
    const resultCount = match.spellings.reduce((sum, { rows }) => sum + rows.length, 0);
    return {
      ...match,
      detail: joinDetails(match.unit || 'No unit', formatCount(resultCount, 'result')),
      targetName: match.target === CREATE ? CREATE_OPTION.title : formatTypeLabel(match.type),
    };
  });
  return (
    <MatchSheet
      title="Assessments"
      subtitle="Matched by name and unit. Kilograms are never converted to pounds."
      matches={matches}
      listOptions={match => listTargetOptions(match, plan.context.types)}
      onSelect={(key, target) => onChangeChoices(addChoices(choices, 'types', { [key]: target }))}
      onClose={onClose}
    />
  );
}
