import { DeferredContent } from '../../../components/DeferredContent';
import { QueryState } from '../../../components/QueryState';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { useGetDataGapsQuery } from '../analysisApi';
import { Note } from '../components/Note';
import { DuplicateBanners } from '../dataQuality/DuplicateBanners';
import { GapBanners } from '../dataQuality/GapBanners';
import { summarizeTeamRecords } from '../records/describeRecords';
import { TeamRecords } from '../records/TeamRecords';
import { computeTeamSummary } from './computeTeamSummary';
import { RecordList } from './RecordList';
import { ScoresCard } from './ScoresCard';
import { StreaksCard } from './StreaksCard';
import { WinRateCard } from './WinRateCard';

export function TeamView({ league, games }) {
  const gapsQuery = useGetDataGapsQuery(league.id);
  const summary = computeTeamSummary(games);
  return (
    <ScreenScrollView>
      <WinRateCard summary={summary} />
      <SectionHeading title="Form and streaks" />
      <StreaksCard streaks={summary.streaks} games={games} />
      {summary.scores && (
        <>
          <SectionHeading title={`${league.sport.scoreUnit ?? 'Scores'} for and against`} />
          <ScoresCard scores={summary.scores} />
        </>
      )}
      <DeferredContent>
        <TeamRecords summaries={summarizeTeamRecords(games)} />
        <RecordList
          title="By opponent"
          leagueId={league.id}
          field="opponent"
          groups={summary.opponents}
        />
        <RecordList title="By venue" leagueId={league.id} field="venue" groups={summary.venues} />
        <SectionHeading title="Data quality" />
        <DuplicateBanners leagueId={league.id} />
        <QueryState queries={[gapsQuery]}>
          {gaps =>
            gaps.length === 0 ? (
              <Note
                icon="check-circle-outline"
                color="success"
                text="No gaps in attendance or stats"
              />
            ) : (
              <GapBanners gaps={gaps} games={games} />
            )
          }
        </QueryState>
      </DeferredContent>
    </ScreenScrollView>
  );
}
