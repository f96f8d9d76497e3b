import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { DateField } from '../../../components/form/DateField';
import { TextField } from '../../../components/form/TextField';
import { NumberGrid } from '../../../components/numberGrid/NumberGrid';
import { SectionHeading } from '../../../components/SectionHeading';
import { spacing } from '../../../theme';
import { CollapsibleDetails } from './CollapsibleDetails';
import { ForfeitField } from './ForfeitField';
import { hasScoreUnit } from './gameFormValues';
import { ResultField } from './ResultField';
import { ScoreField } from './ScoreField';
import { ShootoutField } from './ShootoutField';
import { SuggestedTextField } from './SuggestedTextField';

function StatsSection({ grid }) {
  if (grid.columns.length === 0) {
    return null;
  }
  return (
    <View style={styles.stats}>
      <SectionHeading title="Stats" />
      {grid.rows.length === 0 ? (
        <AppText variant="label" color="textSecondary">
          Tick who played to enter their stats.
        </AppText>
      ) : (
        <NumberGrid grid={grid} totalsLabel="Team" />
      )}
    </View>
  );
}

/** Every field of the game. `attendance` is the AttendanceField. */
export function DetailsView({ form, league, suggestedGames, grid, attendance, isGridFirst }) {
  const { control } = form;
  const isForfeit = useWatch({ control, name: 'isForfeit' });

  // Focus events bubble: an input outside the grid takes the keyboard, and so hides the grid's bar.
  return (
    <>
      {!isForfeit && isGridFirst && <StatsSection grid={grid} />}
      <CollapsibleDetails control={control} grid={grid}>
        <View onFocus={grid.clearFocus} style={styles.fields}>
          <SuggestedTextField form={form} name="opponent" label="Opponent" games={suggestedGames} />
          <DateField control={control} name="date" />
          <SuggestedTextField
            form={form}
            name="venue"
            label="Venue"
            placeholder="Optional"
            games={suggestedGames}
          />
          {hasScoreUnit(league) ? (
            <ScoreField control={control} league={league} />
          ) : (
            <>
              <ResultField control={control} />
              {/* Not offered without a score unit, but an import can have stored one. */}
              <ShootoutField control={control} shootOut={league.sport.shootOut} isDrawn={false} />
            </>
          )}
          <ForfeitField control={control} />
        </View>
        {!isForfeit && attendance}
      </CollapsibleDetails>
      {!isForfeit && !isGridFirst && <StatsSection grid={grid} />}
      <View onFocus={grid.clearFocus}>
        <TextField control={control} name="notes" label="Notes" placeholder="Optional" multiline />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md }, stats: { gap: spacing.sm } });
