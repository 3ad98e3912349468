import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

/** A phone backs each SVG with a bitmap of its layout size: 10 to 18 MB for a full screen. */
const SVG_SIZE = 100;

/** Drawn small and stretched over the window. A gradient has no edge for that to blur. */
function ScreenGradient(): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const linearId = useId();
  const radialId = useId();
  const transform = [{ scaleX: width / SVG_SIZE }, { scaleY: height / SVG_SIZE }];
  return (
    <View aria-hidden style={[styles.gradient, { transform }]}>
      <Svg width={SVG_SIZE} height={SVG_SIZE}>
        <Defs>
          <LinearGradient id={linearId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.backgroundTop} />
            <Stop offset="0.35" stopColor={colors.background} />
            <Stop offset="1" stopColor={colors.backgroundBottom} />
          </LinearGradient>
          <RadialGradient id={radialId} gradientUnits="userSpaceOnUse" cx="105" cy="35" r="34">
            <Stop offset="0" stopColor={colors.backgroundGlow} />
            <Stop offset="1" stopColor={colors.backgroundGlow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${linearId})`} />
        <Rect width="100%" height="100%" fill={`url(#${radialId})`} />
      </Svg>
    </View>
  );
}

export default memo(ScreenGradient);

const styles = StyleSheet.create({
  gradient: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
});
