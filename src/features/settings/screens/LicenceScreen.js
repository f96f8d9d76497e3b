import { AppText } from '../../../components/AppText';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { FONT_LICENCES } from '../fontLicences';

export function LicenceScreen({ route }) {
  const { fontName, author, paragraphs } = FONT_LICENCES.find(
    licence => licence.fontName === route.params.fontName,
  );
  return (
    <Screen title={fontName} subtitle={`By ${author}`}>
      <ScreenScrollView focusable>
        {paragraphs.map(paragraph => (
          <AppText key={paragraph} variant="label">
            {paragraph}
          </AppText>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
