import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { createStyleHook, radii, SCREEN_GUTTER, spacing } from '../theme';

// Most reads finish sooner, and a skeleton would only flash.
const SKELETON_DELAY_MS = 200;

export function LoadingState() {
  const styles = useStyles();
  const [isSkeletonVisible, setIsSkeletonVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSkeletonVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View role="progressbar" aria-label="Loading" style={styles.container}>
      {isSkeletonVisible && (
        <>
          <View style={[styles.block, styles.tallBlock]} />
          <View style={styles.block} />
          <View style={styles.block} />
        </>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  container: { flexGrow: 1, gap: spacing.md, padding: SCREEN_GUTTER },
  block: { backgroundColor: colors.muted, borderRadius: radii.lg, height: 64 },
  tallBlock: { height: 120 },
}));
