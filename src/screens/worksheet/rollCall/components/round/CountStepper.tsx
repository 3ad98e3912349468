import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, IconButton } from '../../../../../components/ui';
import { UNKNOWN_TEXT } from '../../../../../domain/formulas/quantity';
import type { RoundMember } from '../../../../../domain/rollCall/rounds';
import { useLayout } from '../../../../../hooks/useLayout';
import { radius, sizes, spacing } from '../../../../../theme/metrics';
import { createThemedStyles } from '../../../../../theme/useTheme';
import { STATUS_TEXT_COLORS } from '../../statusAppearance';

/** Fits three digits. A width that followed the count would move the minus button. */
const COUNT_WIDTH = 40;

interface Props {
  member: Pick<RoundMember, 'name' | 'status' | 'expectedCount' | 'countedCount'>;
  onChange: (countedCount: number) => void;
}

export default function CountStepper({ member, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { fontScale } = useLayout();
  const color = STATUS_TEXT_COLORS[member.status];

  function renderButton(step: 1 | -1): ReactElement {
    // Before an answer, minus counts down from the full crew and plus counts up from zero.
    const initialCount = step > 0 ? 0 : (member.expectedCount ?? 0);
    const nextCount = (member.countedCount ?? initialCount) + step;
    return (
      <IconButton
        icon={step > 0 ? 'plus' : 'minus'}
        label={`${step > 0 ? 'Increase' : 'Decrease'} ${member.name}`}
        isRepeatable
        variant="plain"
        isDisabled={nextCount < 0}
        onPress={() => onChange(nextCount)}
        style={styles.button}
      />
    );
  }

  return (
    <View style={styles.stepper}>
      {renderButton(-1)}
      <View aria-hidden style={[styles.count, { width: COUNT_WIDTH * fontScale }]}>
        <AppText variant="title" color={color} numberOfLines={1}>
          {member.countedCount ?? UNKNOWN_TEXT}
        </AppText>
        <AppText variant="caption" color={color} numberOfLines={1}>
          {`of ${member.expectedCount ?? UNKNOWN_TEXT}`}
        </AppText>
      </View>
      {renderButton(1)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: { flexDirection: 'row', marginLeft: 'auto', padding: spacing.xs },
  count: { alignItems: 'center', justifyContent: 'center' },
  button: {
    minHeight: sizes.mainButton,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
}));
