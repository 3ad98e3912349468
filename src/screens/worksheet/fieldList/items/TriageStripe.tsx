import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../../theme/createThemedStyles';
import { radius, spacing } from '../../../../theme/metrics';
import { triageColors } from '../../../../theme/triageColors';

const CATEGORY_ID_PATTERN = /\.(red|yellow|green|gray|black)(Capacity|Sent|Open|Logged)?$/;

interface Props {
  fieldId: string;
}

/** Marks a triage count with its tag color, in the card's padding. The label names the color. */
export default function TriageStripe({ fieldId }: Props): ReactElement | null {
  const styles = useStyles();
  const category = CATEGORY_ID_PATTERN.exec(fieldId)?.[1] as keyof typeof triageColors | undefined;
  return category ? (
    <View style={[styles.stripe, { backgroundColor: triageColors[category] }]} />
  ) : null;
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  stripe: {
    position: 'absolute',
    top: spacing.sm,
    bottom: spacing.sm,
    left: -spacing.md,
    width: 6,
    borderRadius: radius.pill,
    // Black needs an outline on a dark card.
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.fieldBorder,
  },
}));
