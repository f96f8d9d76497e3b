import { SectionHeading } from '../../../components/SectionHeading';
import { BestGameCard } from './BestGameCard';

const ICONS_BY_KEY = { biggestWin: 'trending-up', biggestLoss: 'trending-down' };

/** Shows the `summaries` of summarizeTeamRecords, or nothing without any. */
export function TeamRecords({ summaries }) {
  return (
    summaries.length > 0 && (
      <>
        <SectionHeading title="Team records" />
        {summaries.map(summary => (
          <BestGameCard key={summary.key} summary={summary} icon={ICONS_BY_KEY[summary.key]} />
        ))}
      </>
    )
  );
}
