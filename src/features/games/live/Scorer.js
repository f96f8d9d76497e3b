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

function useLiveGame(control, setup) {
  return buildLiveGame(setup, useWatch({ control }));
}

function ScorerContent({ control, setup, actions, onOpenSheet }) {
  const game = useLiveGame(control, setup);
  const props = { game, actions, onOpenSheet };
  const scoreKeys =
    game.scoreSteps.length > 0 ? (
      <OpponentKeys
        setup={setup}
        theirName={game.theirName}
        keeperId={game.replay.state.keeperId}
        actions={actions}
        onOpenSheet={onOpenSheet}
      />
    ) : (
      <ScoreSteppers game={game} onStep={actions.stepScore} />
    );
  return (
    <>
      {hasScoreUnit(game.league) && (
        <>
          <ScoreCard {...props} />
          {scoreKeys}
        </>
      )}
      <RecentPlays game={game} onOpenSheet={onOpenSheet} />
      <PlayPad {...props} />
    </>
  );
}

function ScorerSheet({ control, setup, ...props }) {
  return <LiveSheet game={useLiveGame(control, setup)} {...props} />;
}

/**
 * The scoreboard, the latest plays and the keys. `setup` is from buildLiveSetup. A play must show
 * at once, so the parts that it leaves unchanged are memoized.
 */
export const Scorer = memo(function ScorerView({ attendance, ...props }) {
  const [sheetName, setSheetName] = useState(null);
  // It scrolls only when large text or a long line-up leaves no room.
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <ScorerContent {...props} onOpenSheet={setSheetName} />
      </ScrollView>
      {sheetName && (
        <ScorerSheet
          {...props}
          name={sheetName}
          attendance={attendance}
          onOpenSheet={setSheetName}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: KEY_GAP, paddingBottom: KEY_GAP, paddingHorizontal: SCREEN_GUTTER },
});
