import { groupBy } from '../../utils/collections';
import { normalizeSearchText } from '../../utils/text';
import { getSportTemplate, SPORT_TEMPLATES } from './sportTemplates';

/** Ignores spaces and punctuation, so that "cross country" finds "Cross-country". */
function createSearchKey(text) {
  return normalizeSearchText(text).replace(/[\s.'-]/g, '');
}

/** Returns the sports with `searchText` in their name or in an alias, such as "frisbee". */
export function searchSports(sports, searchText) {
  const searchKey = createSearchKey(searchText);
  return sports.filter(sport =>
    [sport.name, ...getSportTemplate(sport.key).aliases].some(name =>
      createSearchKey(name).includes(searchKey),
    ),
  );
}

/** Returns `{name, sports}` for each family in `sports`: the custom ones, then template order. */
export function groupSportsByFamily(sports) {
  const getTemplateIndex = sport => SPORT_TEMPLATES.indexOf(getSportTemplate(sport.key));
  const orderedSports = [...sports].sort(
    (left, right) => getTemplateIndex(left) - getTemplateIndex(right),
  );
  const sportsByFamily = groupBy(orderedSports, sport => getSportTemplate(sport.key).family);
  return [...sportsByFamily].map(([name, familySports]) => ({ name, sports: familySports }));
}
