import { formatDate } from '../../../utils/dates';
import { formatValue } from '../../../utils/numberFormatting';
import { formatCount } from '../../../utils/text';
import { SquadChangeCard } from '../../assessments/components/SquadChangeCard';
import { formatResult } from '../../assessments/formatResult';
import {
  countReportDecimals,
  describeNoiseThreshold,
  describeRowChange,
  formatRowsTitle,
  VERDICT_COLORS,
} from '../../assessments/reportTexts';
import { CardFrame, CardSection, CardTitle } from '../components/CardFrame';
import { CardRow, PERSONAL_BEST_NOTE } from '../components/CardRow';

// A phone cannot capture a view of unlimited height.
const MAX_ROW_COUNT = 20;

/** The image of a `report` from selectDayReport. */
export function TestingDayCard({ date, report }) {
  const { type } = report;
  const decimals = countReportDecimals(report);
  const rows = report.rows.slice(0, MAX_ROW_COUNT);
  const omittedCount = report.rows.length - rows.length;
  return (
    <CardFrame
      icon="timer-outline"
      overline={`Testing day · ${formatDate(date)}`}
      heading={<CardTitle title={type.name} subtitle={formatCount(report.rows.length, 'player')} />}
      notes={[
        omittedCount > 0 && `${formatCount(omittedCount, 'more player')} not shown.`,
        rows.some(row => row.isNewBest) && PERSONAL_BEST_NOTE,
      ]}
      footerText={describeNoiseThreshold(report)}
    >
      <SquadChangeCard report={report} decimalCount={decimals.estimates} />
      <CardSection title={formatRowsTitle(report)}>
        {rows.map(row => (
          <CardRow
            key={row.playerId}
            title={row.name}
            detail={describeRowChange(row, type, decimals.values)}
            detailColor={VERDICT_COLORS[row.verdict]}
            valueText={formatResult(row.value, type, decimals.values)}
            valueDetail={
              row.change !== null && `was ${formatValue(row.previousValue, type, decimals.values)}`
            }
            isStarred={row.isNewBest}
          />
        ))}
      </CardSection>
    </CardFrame>
  );
}
