import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { formatCount } from '../../../utils/text';
import { formatProblemCause, formatProblemLocation } from '../planning/planSummary';
import { ListSheet } from './ListSheet';

const PREVIEW_COUNT = 4;
const MAX_LISTED_COUNT = 500;

function renderProblem({ key, name, detail }) {
  return <ListRow key={key} title={name} detail={detail} />;
}

export function ProblemList({ problems }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const countText = formatCount(problems.length, 'problem');
  const items = problems.slice(0, MAX_LISTED_COUNT).map((problem, key) => ({
    key,
    name: formatProblemLocation(problem),
    detail: formatProblemCause(problem),
  }));
  return (
    <>
      <Banner
        tone="error"
        title={`${countText} to fix.`}
        message="Nothing has been saved. Correct your rows and bring them in again, or change how they were matched."
      />
      <RowCard>
        {items.slice(0, PREVIEW_COUNT).map(renderProblem)}
        {items.length > PREVIEW_COUNT && (
          <Button
            title="See more problems"
            variant="text"
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </RowCard>
      <ListSheet
        isVisible={isSheetVisible}
        title={countText}
        subtitle={items.length < problems.length ? `These are the first ${items.length}.` : null}
        items={items}
        renderItem={renderProblem}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
