import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { formatCount } from '../../../utils/text';
import { formatProblemCause, formatProblemLocation } from '../planning/planSummary';
import { DetailSheet } from './ListSheet';

const PREVIEW_COUNT = 4;

function describeItem(problem) {
  return { name: formatProblemLocation(problem), detail: formatProblemCause(problem) };
}

export function ProblemList({ plan: { problems, hasSeasonTotals } }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = formatCount(problems.length, 'problem');
  if (hasSeasonTotals) {
    return <Banner tone="error" message={formatProblemCause(problems[0])} />;
  }
  return (
    <>
      <Banner
        tone="error"
        title={`${title}.`}
        message="Nothing has been saved. Correct your rows and bring them in again, or carry on below."
      />
      <RowCard>
        {problems
          .slice(0, PREVIEW_COUNT)
          .map(describeItem)
          .map(({ name, detail }, index) => (
            <ListRow key={index} title={name} detail={detail} />
          ))}
        {problems.length > PREVIEW_COUNT && (
          <Button
            title="See more problems"
            variant="text"
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </RowCard>
      {isSheetVisible && (
        <DetailSheet
          section={{ title, items: problems, describeItem }}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
