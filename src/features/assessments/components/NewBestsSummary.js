import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenContent';
import { indexById } from '../../../utils/collections';
import { getCellKey } from '../../../utils/gridTexts';
import { formatCount, joinDetails } from '../../../utils/text';
import { describeChange } from '../resultHistory';
import { ResultValue } from './ResultValue';

/** `outcome` is the result of saveBatch. */
export function NewBestsSummary({ outcome: { resultCount, newBests }, players }) {
  const navigation = useNavigation();
  const playerById = indexById(players);

  function renderNewBest({ item: { playerId, type, value, bestValue } }) {
    const { name } = playerById.get(playerId);
    return (
      <Card style={styles.card}>
        <ListRow
          title={name}
          detail={joinDetails(type.name, describeChange(value, bestValue, type))}
          leading={<Avatar name={name} />}
          trailing={<ResultValue value={value} type={type} color="accentText" />}
        />
      </Card>
    );
  }

  return (
    <Screen isClosable>
      <ScreenList
        data={newBests}
        keyExtractor={({ playerId, typeId }) => getCellKey(playerId, typeId)}
        renderItem={renderNewBest}
        ListHeaderComponent={
          <EmptyState
            icon="trophy"
            title={formatCount(newBests.length, 'new personal best')}
            message={`${formatCount(resultCount, 'result')} saved`}
          />
        }
      />
      <BottomBar>
        <Button title="Done" onPress={() => navigation.goBack()} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 3 } });
