import { DisclosureRow } from '../../../components/DisclosureRow';
import { formatOrdinal } from '../../../utils/numberFormatting';
import { formatBlankRows } from './boardFormatting';
import { useTableStyles } from './tableLayout';
import { RankText } from './TableRow';

/** One expandable line in place of `rows`, which have no values. */
export function BlankRowsLine({ board, rows, isExpanded, isLast, onPress }) {
  const tableStyles = useTableStyles();
  // The rank is shown only when it is 1, as for the players without a card on the cards board.
  const rank = rows[0].rank === 1 ? 1 : null;
  const text = formatBlankRows(board, rows);
  return (
    <DisclosureRow
      title={text}
      label={rank === null ? text : `${text}, ${formatOrdinal(rank)}`}
      leading={<RankText rank={rank} />}
      isExpanded={isExpanded}
      onPress={onPress}
      style={[tableStyles.row, isLast && tableStyles.lastRow]}
    />
  );
}
