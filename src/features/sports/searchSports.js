import { normalizeSearchText } from '../../utils/text';
import { getSportTemplate } from './sportTemplates';

/** Returns the sports with `searchText` in their name or in an alias, such as "frisbee". */
export function searchSports(sports, searchText) {
  const searchKey = normalizeSearchText(searchText);
  return sports.filter(sport =>
    [sport.name, ...getSportTemplate(sport.key).aliases].some(name =>
      normalizeSearchText(name).includes(searchKey),
    ),
  );
}
