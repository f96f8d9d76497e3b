import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { useServices } from '../../../services/ServicesContext';
import { DEFAULT_TEAM_COLOR, spacing } from '../../../theme';
import { buildFileName } from '../../export/buildFileName';
import { useShareFiles } from '../../export/useShareFiles';
import { TeamColorPicker } from '../../leagues/components/TeamColorPicker';
import { useSetTeamColorMutation } from '../../leagues/leaguesApi';
import { useImageCapture } from '../useImageCapture';
import { CardPreview } from './CardPreview';

/** A chosen colour is saved as that of `league`. Without a league it lasts for this preview. */
function useTeamColor(league) {
  const runWrite = useWriteAction();
  const [setTeamColor] = useSetTeamColorMutation();
  const [unsavedColor, setUnsavedColor] = useState(null);
  return league
    ? [league.teamColor, teamColor => runWrite(setTeamColor({ leagueId: league.id, teamColor }))]
    : [unsavedColor, setUnsavedColor];
}

/**
 * The screen that previews and shares a `card`, in the colour of the optional `league`.
 * `secondaryAction` holds the props of a second button. `children` follow the card on screen only.
 */
export function SharePreview({
  title,
  subtitle,
  league,
  card,
  fileNameParts,
  secondaryAction,
  children,
}) {
  const { clock } = useServices();
  const capture = useImageCapture();
  const { shareFiles, isSharing } = useShareFiles();
  const [teamColor, changeTeamColor] = useTeamColor(league);

  async function buildShareRequest() {
    const fileName = buildFileName(clock, fileNameParts, 'png');
    const content = await capture.captureImage();
    return { mimeType: 'image/png', files: [{ fileName, content, encoding: 'base64' }] };
  }

  return (
    <Screen title={title} subtitle={subtitle} isClosable>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <CardPreview teamColor={teamColor} capture={capture}>
          {card}
        </CardPreview>
        {children}
        <SectionHeading title="Team colour" />
        <TeamColorPicker
          value={teamColor ?? DEFAULT_TEAM_COLOR}
          onChange={color => color && changeTeamColor(color)}
        />
      </ScreenScrollView>
      <BottomBar>
        <View style={styles.actions}>
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
          <Button
            title="Share image"
            icon="export-variant"
            isBusy={isSharing}
            onPress={() => shareFiles(buildShareRequest)}
            style={styles.shareButton}
          />
        </View>
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  shareButton: { flex: 1 },
});
