import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../theme/metrics';
import { getToneColorName, type Tone } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import AppText from './AppText';

interface Props {
  label: string;
  tone?: Tone;
}

export default function Badge({ label, tone = 'neutral' }: Props): ReactElement {
  const { tones } = useTheme();
  const color = getToneColorName(tone);
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      <AppText variant="badge" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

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
