import { Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlay/Sheet';
import { SearchableList } from '../../../components/SearchableList';

const MAX_UNSEARCHED_COUNT = 8;
const MAX_DETAIL_COUNT = 2000;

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

/** A ListSheet that only shows `items`. `describeItem(item)` returns a row's `{name, detail}`. */
export function DetailSheet({ section: { title, subtitle, items, describeItem }, onClose }) {
  return (
    <ListSheet
      title={title}
      subtitle={
        items.length > MAX_DETAIL_COUNT ? `These are the first ${MAX_DETAIL_COUNT}.` : subtitle
      }
      items={items.slice(0, MAX_DETAIL_COUNT).map((item, key) => ({ key, ...describeItem(item) }))}
      renderItem={({ name, detail }) => <ListRow title={name} detail={detail} />}
      onClose={onClose}
    />
  );
}
