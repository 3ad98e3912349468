import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

export default function ScreenGradient(): ReactElement {
  const { colors } = useTheme();
  const linearId = useId();
  const radialId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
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
        <Rect width="100" height="100" fill={`url(#${linearId})`} />
        <Rect width="100" height="100" fill={`url(#${radialId})`} />
      </Svg>
    </View>
  );
}
