import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AccentGradient } from '../../../components/ui';
import { radius, spacing } from '../../../theme/metrics';
import { createThemedStyles, useTheme } from '../../../theme/useTheme';

/** The rear of an engine: beacon, body, chevron, and the tailboard above the wheels. */
const MARK_PATH = [
  'M25 1h14a3 3 0 0 1 3 3v2a3 3 0 0 1 -3 3H25a3 3 0 0 1 -3 -3V4a3 3 0 0 1 3 -3z',
  'M14 5h5v1a6 6 0 0 0 6 6h14a6 6 0 0 0 6 -6V5h5a5 5 0 0 1 5 5v23L32 18 9 33V10a5 5 0 0 1 5 -5z',
  'M32 26l23 15v5h-6L32 35 15 46H9v-5z',
  'M6 49h52a2 2 0 0 1 2 2v3a2 2 0 0 1 -2 2h-4v4a3 3 0 0 1 -3 3h-6a3 3 0 0 1 -3 -3v-4H22v4a3 3 0 0 1 -3 3h-6a3 3 0 0 1 -3 -3v-4H6a2 2 0 0 1 -2 -2v-3a2 2 0 0 1 2 -2z',
].join(' ');

export default function TailboardMark(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.tile}>
      <AccentGradient />
      <View style={styles.mark}>
        <Svg width={56} height={56} viewBox="0 0 64 64">
          <Path d={MARK_PATH} fill={colors.onFill} />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  tile: { borderRadius: radius.card, boxShadow: shadows.accent },
  mark: { padding: spacing.lg },
}));
