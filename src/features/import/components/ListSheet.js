import { Fragment, useState } from 'react';
import { FlatList, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Card';
import { Sheet } from '../../../components/overlay/Sheet';
import { SearchField } from '../../../components/SearchField';
import { filterByName } from '../../../utils/text';

const MAX_UNSEARCHED_COUNT = 8;

/**
 * A sheet of `items`, each with a `key` and a `name`. A short list fits its rows; a long one is
 * virtualised and searchable. `children`, such as a nested sheet, follow the list.
 */
export function ListSheet({ items, renderItem, children, ...sheetProps }) {
  const [searchText, setSearchText] = useState('');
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
      <SearchField label="Search" value={searchText} onChangeText={setSearchText} />
      <FlatList
        data={searchText === '' ? items : filterByName(items, searchText)}
        keyboardShouldPersistTaps="handled"
        keyExtractor={item => String(item.key)}
        renderItem={({ item }) => renderItem(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <AppText color="textSecondary" align="center">
            Nothing matches. Try fewer letters.
          </AppText>
        }
      />
      {children}
    </Sheet>
  );
}
