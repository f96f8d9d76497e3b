import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { formatCount } from '../../../utils/text';
import { formatProblemCause, formatProblemLocation } from '../planning/planSummary';

const MAX_LISTED_COUNT = 20;

export function ProblemBanner({ problemCount }) {
  return (
    <Banner
      tone="error"
      title={`${formatCount(problemCount, 'problem')} to fix.`}
      message="Nothing has been saved. Change how the columns are matched, or correct your spreadsheet and bring it in again."
    />
  );
}

export function ProblemList({ problems }) {
  return (
    <>
      <RowCard>
        {problems.slice(0, MAX_LISTED_COUNT).map((problem, index) => (
          <ListRow
            key={index}
            title={formatProblemLocation(problem)}
            detail={formatProblemCause(problem)}
          />
        ))}
      </RowCard>
      {problems.length > MAX_LISTED_COUNT && (
        <AppText variant="detail" color="textSecondary" align="center">
          and {problems.length - MAX_LISTED_COUNT} more
        </AppText>
      )}
    </>
  );
}
