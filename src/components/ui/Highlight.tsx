import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { lightColors } from '../../theme/colors';
import { radius } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';

/** A fade is not motion, and skipping it would leave no highlight at all. */
const FADE_CONFIG = { duration: 2500, easing: Easing.exp, reduceMotion: ReduceMotion.Never };

interface Props {
  borderRadius?: number;
  /** Paper is white in both themes. */
  isOnPaper?: boolean;
}

/** Tints its parent on mount, then fades out. */
export default function Highlight({ borderRadius = radius.field, isOnPaper }: Props): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(0.5);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withTiming(0, FADE_CONFIG)), [opacity]);

  return (
    <Animated.View
      testID="highlight"
      style={[
        StyleSheet.absoluteFill,
        styles.highlight,
        isOnPaper && styles.onPaper,
        { borderRadius },
        fadeStyle,
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  highlight: { backgroundColor: colors.highlight, pointerEvents: 'none' },
  onPaper: { backgroundColor: lightColors.highlight },
}));
