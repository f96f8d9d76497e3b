import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { SectionHeading } from '../../../components/SectionHeading';
import { RouteName } from '../../../navigation/routeNames';
import { DayResultsCard } from '../../assessments/components/DayResultsCard';
import { PersonalBestRow } from '../../assessments/components/PersonalBestRow';
import { groupResultsByDate } from '../../assessments/resultHistory';
import { useResultEditor } from '../../assessments/useResultEditor';

/** One or more `personalBests` and the latest testing day, with links to the full history. */
export function AssessmentSections({ playerId, personalBests }) {
  const navigation = useNavigation();
  const { editResult, resultEditor } = useResultEditor();
  const [latestDay] = groupResultsByDate(personalBests);
  const openHistory = typeId => navigation.navigate(RouteName.METRIC_HISTORY, { playerId, typeId });

  return (
    <>
      <SectionHeading title="Personal bests" />
      <RowCard>
        {personalBests.map(personalBest => (
          <PersonalBestRow
            key={personalBest.typeId}
            personalBest={personalBest}
            onPress={() => openHistory(personalBest.typeId)}
          />
        ))}
      </RowCard>
      <SectionHeading title="Latest results">
        <Button variant="text" icon="history" title="Full history" onPress={() => openHistory()} />
      </SectionHeading>
      <DayResultsCard day={latestDay} onEditResult={editResult} />
      {resultEditor}
    </>
  );
}
