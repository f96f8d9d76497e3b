import { useState } from 'react';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';

const ROW_COUNT_INCREMENT = 20;

/** A card of the first few `items`, below an optional `header`. `title` names its button for more. */
export function PagedRowCard({ title, items, renderItem, header, initialRowCount = 5 }) {
  const [rowCount, setRowCount] = useState(initialRowCount);
  return (
    <RowCard>
      {header}
      {items.slice(0, rowCount).map(renderItem)}
      {rowCount < items.length && (
        <Button
          variant="text"
          title="Show more"
          label={`${title}: show more`}
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </RowCard>
  );
}
