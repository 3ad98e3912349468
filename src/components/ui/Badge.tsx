import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../theme/metrics';
import { getToneColorName, type Tone } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import AppText from './AppText';

interface Props {
  label: string;
  tone?: Tone;
  /** Solid red, for what needs action now. It overrides `tone`. */
  isAlert?: boolean;
}

function Badge({ label, tone = 'neutral', isAlert }: Props): ReactElement {
  const { colors, tones } = useTheme();
  const color = isAlert ? 'onFill' : getToneColorName(tone);
  const backgroundColor = isAlert ? colors.dangerFill : tones[tone].tint;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="badge" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export default memo(Badge);

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
  },
  label: { flexShrink: 1 },
});
