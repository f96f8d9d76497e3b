import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { CheckRow } from '../../../components/CheckRow';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { spacing } from '../../../theme';

const SIDE_TITLES = { edited: 'Your edit', saved: 'Newer version' };

// A row's title is cut after two lines, and its detail is not.
const MAX_TITLE_LENGTH = 40;

function getRowTexts(text, sideTitle, isLong) {
  return isLong ? { title: sideTitle, detail: text } : { title: text, detail: sideTitle };
}

function ConflictCard({ conflict, choice, onChoose }) {
  const isLong = Math.max(conflict.edited.length, conflict.saved.length) > MAX_TITLE_LENGTH;
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="overline" color="textSecondary">
        {conflict.label}
      </AppText>
      <View role="radiogroup">
        {Object.entries(SIDE_TITLES).map(([side, sideTitle], index) => (
          <View key={side}>
            {index > 0 && <Divider />}
            <CheckRow
              role="radio"
              label={`${conflict.label}, ${sideTitle.toLowerCase()}: ${conflict[side]}`}
              {...getRowTexts(conflict[side], sideTitle, isLong)}
              isChecked={choice === side}
              onPress={() => onChoose(side)}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}

/** Asks which side of each of `conflicts`, from mergeGameValues, to keep. */
export function ConflictScreen({ game, conflicts, onResolve }) {
  const [choices, setChoices] = useState({});
  const openCount = conflicts.filter(({ key }) => !choices[key]).length;

  function chooseAll(side) {
    setChoices(Object.fromEntries(conflicts.map(({ key }) => [key, side])));
  }

  return (
    <Screen isClosable title="Choose what to keep" subtitle={`vs ${game.opponent}`}>
      <ScreenScrollView>
        <Banner
          icon="source-merge"
          title="This game changed after you started editing it."
          message="Everything else from both versions is kept. You can check the game before you save."
        />
        {conflicts.length > 1 && (
          <View style={styles.shortcuts}>
            <Button title="Keep all mine" variant="text" onPress={() => chooseAll('edited')} />
            <Button title="Keep all newer" variant="text" onPress={() => chooseAll('saved')} />
          </View>
        )}
        {conflicts.map(conflict => (
          <ConflictCard
            key={conflict.key}
            conflict={conflict}
            choice={choices[conflict.key]}
            onChoose={side => setChoices({ ...choices, [conflict.key]: side })}
          />
        ))}
      </ScreenScrollView>
      <BottomBar>
        <Button
          title={openCount > 0 ? `${openCount} left to choose` : 'Continue editing'}
          isDisabled={openCount > 0}
          onPress={() => onResolve(choices)}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  shortcuts: { columnGap: spacing.xl, flexDirection: 'row', flexWrap: 'wrap' },
});
