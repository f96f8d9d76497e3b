import { QueryState } from '../../../components/QueryState';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { useGetDayReportQuery } from '../../assessments/assessmentsApi';
import { TestingDayCard } from '../cards/TestingDayCard';
import { SharePreview } from '../components/SharePreview';

const TITLE = 'Share testing day';

export function ShareTestingDayScreen({ route }) {
  const { date, playerIds, typeId } = route.params;
  return (
    <QueryState queries={[useGetDayReportQuery({ date, playerIds, typeId })]} screenTitle={TITLE}>
      {report => (
        <SharePreview
          title={TITLE}
          subtitle={joinDetails(report.type.name, formatDate(date))}
          card={<TestingDayCard date={date} report={report} />}
          fileNameParts={[report.type.name, 'report']}
        />
      )}
    </QueryState>
  );
}
