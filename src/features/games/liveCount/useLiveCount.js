import { useRef, useState } from 'react';
import { getCellKey, stepCellText } from '../../../utils/gridTexts';
import { COUNT_DEFINITION } from '../../../utils/numberParsing';

const SCORE_NAMES = ['ourScore', 'theirScore'];

/**
 * Turns taps into changes of `form`, whose stat cells `grid` edits. Each of `taps`, oldest first,
 * is `{id, description, revert}`. Call `clearTaps` before the values are edited in another way.
 */
export function useLiveCount(form, grid) {
  const [taps, setTaps] = useState([]);
  const lastTapIdRef = useRef(0);

  function recordTap(description, revert) {
    lastTapIdRef.current += 1;
    const tap = { id: lastTapIdRef.current, description, revert };
    setTaps(previousTaps => [...previousTaps, tap]);
  }

  function setScoreTexts(texts) {
    SCORE_NAMES.forEach((name, index) => form.setValue(name, texts[index], { shouldDirty: true }));
    form.clearErrors([...SCORE_NAMES, 'result']);
  }

  /** Adds `step` to the score `scoreName`. The other score becomes 0 if it is blank. */
  function stepScore(scoreName, step, teamName) {
    const previousTexts = form.getValues(SCORE_NAMES);
    setScoreTexts(
      SCORE_NAMES.map((name, index) =>
        stepCellText(previousTexts[index], COUNT_DEFINITION, name === scoreName ? step : 0),
      ),
    );
    recordTap(`${teamName} ${step > 0 ? '+1' : '−1'}`, () => setScoreTexts(previousTexts));
  }

  function countStat(player, stat) {
    const cellKey = getCellKey(player.id, stat.id);
    const previousText = form.getValues('cells')[cellKey] ?? '';
    grid.setCellText(cellKey, stepCellText(previousText, stat, 1));
    recordTap(`${player.shortName} · ${stat.name}`, () => grid.setCellText(cellKey, previousText));
  }

  function undoTap() {
    taps.at(-1).revert();
    setTaps(taps.slice(0, -1));
  }

  return { taps, stepScore, countStat, undoTap, clearTaps: () => setTaps([]) };
}
