import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { GameListSheet } from '../components/GameListSheet';
import { describeGap } from './describeGap';

function GapBanner({ gap, games }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { title, message } = describeGap(gap);
  return (
    <>
      <Banner
        tone="warning"
        title={`${title}.`}
        message={message}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <GameListSheet
          title={title}
          subtitle="Open a game to correct it."
          games={games.filter(game => gap.gameIds.includes(game.id))}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

/** Explains each of `gaps`, and lists the affected ones among `games` when pressed. */
export function GapBanners({ gaps, games }) {
  return gaps.map(gap => <GapBanner key={gap.key} gap={gap} games={games} />);
}
