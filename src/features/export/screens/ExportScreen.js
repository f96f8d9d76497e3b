import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { ToggleRow } from '../../../components/Toggle';
import { RouteName } from '../../../navigation/routeNames';
import { formatCount } from '../../../utils/text';
import { usePreference } from '../../preferences/usePreference';
import { CsvExportRow } from '../components/CsvExportRow';
import { LeagueExports } from '../components/LeagueExports';
import { DELIMITER_PREFERENCE_KEY } from '../csvLayouts';
import { useBuildAssessmentCsvFilesMutation, useGetExportOptionsQuery } from '../exportApi';

export function ExportScreen({ navigation, route }) {
  const optionsQuery = useGetExportOptionsQuery();
  const [buildAssessmentCsvFiles] = useBuildAssessmentCsvFilesMutation();
  const [delimiter, setDelimiter] = usePreference(DELIMITER_PREFERENCE_KEY, ',');

  function renderOptions({ leagues, resultCount }) {
    if (leagues.length === 0 && resultCount === 0) {
      return (
        <ScreenScrollView>
          <EmptyState
            icon="export-variant"
            title="Nothing to export yet"
            message="Once you have games or assessments, share them here as spreadsheets or as an image."
          >
            <Button
              title="Create a league"
              icon="plus"
              onPress={() => navigation.navigate(RouteName.LEAGUE_EDITOR)}
            />
          </EmptyState>
        </ScreenScrollView>
      );
    }
    return (
      <ScreenScrollView>
        {leagues.length > 0 && (
          <LeagueExports leagues={leagues} initialLeagueId={route.params?.leagueId} />
        )}
        <SectionHeading title="All players" />
        <RowCard>
          <CsvExportRow
            icon="timer-outline"
            title="Assessments CSV"
            detail={
              resultCount > 0 ? formatCount(resultCount, 'result') : 'Record an assessment first'
            }
            isDisabled={resultCount === 0}
            buildFiles={() => buildAssessmentCsvFiles().unwrap()}
          />
        </RowCard>
        <SectionHeading title="CSV format" />
        <RowCard>
          <ToggleRow
            title="Semicolons and decimal commas"
            detail="For a spreadsheet that writes 1,33 instead of 1.33"
            isOn={delimiter === ';'}
            onChange={isOn => setDelimiter(isOn ? ';' : ',')}
          />
        </RowCard>
        <SectionHeading title="Everything" />
        <Banner
          icon="shield-check-outline"
          title="Changing phones? Make a backup."
          message="Unlike a CSV file, it also holds edit history, groups and settings."
          onPress={() => navigation.navigate(RouteName.BACKUP)}
        />
      </ScreenScrollView>
    );
  }

  return (
    <Screen title="Export">
      <QueryState queries={[optionsQuery]}>{renderOptions}</QueryState>
    </Screen>
  );
}
