import { Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from '../../../components/Card';
import { Sheet } from '../../../components/overlay/Sheet';
import { SearchableList } from '../../../components/SearchableList';

const MAX_UNSEARCHED_COUNT = 8;

/**
 * A sheet of `items`, each with a `key` and a `name`. A short list fits its rows; a long one is
 * virtualised and searchable. `children`, such as a nested sheet, follow the list.
 */
export function ListSheet({ items, renderItem, children, ...sheetProps }) {
  if (items.length <= MAX_UNSEARCHED_COUNT) {
    return (
      <Sheet {...sheetProps}>
        <View>
          {items.map((item, index) => (
            <Fragment key={item.key}>
              {index > 0 && <Divider />}
              {renderItem(item)}
            </Fragment>
          ))}
        </View>
        {children}
      </Sheet>
    );
  }
  return (
    <Sheet hasList {...sheetProps}>
      <SearchableList items={items} searchLabel="Search" renderItem={renderItem} />
      {children}
    </Sheet>
  );
}
