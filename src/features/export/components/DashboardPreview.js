import { View } from 'react-native';
import { createStyleHook, radii, spacing, ThemeProvider } from '../../../theme';
import { DashboardCard } from './DashboardCard';

function CaptureFrame({ captureProps, children }) {
  const styles = useStyles();
  // The captured view is square and opaque. Only its parent, which is not captured, is rounded.
  return (
    <View style={styles.mask}>
      <View testID="dashboard-image" collapsable={false} style={styles.image} {...captureProps}>
        {children}
      </View>
    </View>
  );
}

/** The dashboard as it is shared: dark in both themes. `captureProps` come from useImageCapture. */
export function DashboardPreview({ dashboard, captureProps }) {
  return (
    <ThemeProvider scheme="dark">
      <CaptureFrame captureProps={captureProps}>
        <DashboardCard dashboard={dashboard} />
      </CaptureFrame>
    </ThemeProvider>
  );
}

const useStyles = createStyleHook(colors => ({
  mask: { borderRadius: radii.xl + spacing.sm, marginHorizontal: -spacing.sm, overflow: 'hidden' },
  image: { backgroundColor: colors.screen, padding: spacing.sm },
}));
