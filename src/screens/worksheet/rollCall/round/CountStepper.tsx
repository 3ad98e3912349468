import type { ReactElement } from 'react';
import { View } from 'react-native';
import AppText from '../../../../components/ui/AppText';
import IconButton from '../../../../components/ui/IconButton';
import { UNKNOWN_TEXT } from '../../../../domain/formulas/quantity';
import { getCountAfterStep } from '../../../../domain/rollCall/roundPatches';
import type { RoundUnit } from '../../../../domain/rollCall/rounds';
import { useLayout } from '../../../../hooks/useLayout';
import { createThemedStyles } from '../../../../theme/createThemedStyles';
import { radius, sizes, spacing } from '../../../../theme/metrics';
import { STATUS_TEXT_COLORS } from '../statusAppearance';

/** Fits three digits. A width that followed the count would move the minus button. */
const COUNT_WIDTH = 40;

interface Props {
  unit: RoundUnit;
  onChange: (countedCount: number) => void;
}

export default function CountStepper({ unit, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { fontScale } = useLayout();
  const color = STATUS_TEXT_COLORS[unit.status];

  function renderButton(step: 1 | -1): ReactElement {
    const nextCount = getCountAfterStep(unit, step);
    return (
      <IconButton
        icon={step > 0 ? 'plus' : 'minus'}
        label={`${step > 0 ? 'Increase' : 'Decrease'} ${unit.name}`}
        isRepeatable
        variant="plain"
        isDisabled={nextCount === null}
        onPress={() => nextCount !== null && onChange(nextCount)}
        style={styles.button}
      />
    );
  }

  return (
    <View style={styles.stepper}>
      {renderButton(-1)}
      <View aria-hidden style={[styles.count, { width: COUNT_WIDTH * fontScale }]}>
        <AppText variant="title" color={color} numberOfLines={1}>
          {unit.countedCount ?? UNKNOWN_TEXT}
        </AppText>
        <AppText variant="caption" color={color} numberOfLines={1}>
          {`of ${unit.expectedCount ?? UNKNOWN_TEXT}`}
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
