import { memo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_GUTTER } from '../../../theme';
import { hasScoreUnit } from '../editor/gameFormValues';
import { KEY_GAP } from './keys/Key';
import { PlayPad } from './keys/PlayPad';
import { OpponentKeys, ScoreSteppers } from './keys/ScoreKeys';
import { buildLiveGame } from './liveGame';
import { RecentPlays } from './RecentPlays';
import { ScoreCard } from './ScoreCard';
import { LiveSheet } from './sheets/LiveSheet';

/** The scoreboard, the latest plays and the keys. `setup` is from buildLiveSetup. */
export const Scorer = memo(function ScorerView({ control, setup, actions, attendance }) {
  const game = buildLiveGame(setup, useWatch({ control }));
  const [sheetName, setSheetName] = useState(null);
  const props = { game, actions, onOpenSheet: setSheetName };
  const scoreKeys =
    game.scoreSteps.length > 0 ? (
      <OpponentKeys
        setup={setup}
        theirName={game.theirName}
        keeperId={game.replay.state.keeperId}
        actions={actions}
        onOpenSheet={setSheetName}
      />
    ) : (
      <ScoreSteppers game={game} onStep={actions.stepScore} />
    );

  // It scrolls only when large text or a long line-up leaves no room.
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {hasScoreUnit(game.league) && (
          <>
            <ScoreCard {...props} />
            {scoreKeys}
          </>
        )}
        <RecentPlays game={game} onPress={() => setSheetName('plays')} />
        <PlayPad {...props} />
      </ScrollView>
      {sheetName && <LiveSheet {...props} name={sheetName} attendance={attendance} />}
    </>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: KEY_GAP, paddingBottom: KEY_GAP, paddingHorizontal: SCREEN_GUTTER },
});
