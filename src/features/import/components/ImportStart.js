import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Banner } from '../../../components/Banner';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { spacing } from '../../../theme';
import { PasteSheet } from './PasteSheet';
import { TemplateList } from './TemplateList';
import { UndoImport } from './UndoImport';

function RouteCard({ icon, title, steps }) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Avatar icon={icon} />
        <AppText role="heading" variant="subheading" style={styles.text}>
          {title}
        </AppText>
      </View>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <AppText variant="labelStrong" color="accentText" align="center" style={styles.number}>
            {index + 1}
          </AppText>
          <AppText variant="label" color="textSecondary" style={styles.text}>
            {step}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

/** Explains the two ways to bring rows in. `errorMessage` says why the last file was refused. */
export function ImportStart({ leagueId, errorMessage, pasteForm, onPaste }) {
  const [isPasteVisible, setIsPasteVisible] = useState(false);
  return (
    <>
      <ScreenScrollView>
        {errorMessage && <Banner tone="error" message={errorMessage} />}
        <UndoImport hasSummary />
        <RouteCard
          icon="content-paste"
          title="Paste from a spreadsheet"
          steps={['Copy the rows, with their column names.', 'Tap Paste rows below.']}
        />
        <RouteCard
          icon="file-delimited-outline"
          title="Or open a CSV file"
          steps={[
            'Save your spreadsheet as “CSV UTF-8”.',
            'Find it in Files or an email, and choose Open with Tallyside.',
          ]}
        />
        <Banner
          title="Bring your sheet as it is."
          message="Results, box scores, attendance, testing days and rosters all work. You check everything first, and can undo it."
        />
        <SectionHeading title="Templates" />
        <TemplateList leagueId={leagueId} />
      </ScreenScrollView>
      <BottomBar>
        <Button title="Paste rows" icon="content-paste" onPress={() => setIsPasteVisible(true)} />
      </BottomBar>
      <PasteSheet
        form={pasteForm}
        isVisible={isPasteVisible}
        onClose={() => setIsPasteVisible(false)}
        onSubmit={onPaste}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  step: { flexDirection: 'row', gap: spacing.md },
  number: { width: 40 },
  text: { flex: 1 },
});
