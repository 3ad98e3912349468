import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../../../components/ui';
import { getSteppedValues } from '../../../../domain/fields/displayText';
import { getFieldName } from '../../../../domain/fields/templateFields';
import type { Field } from '../../../../domain/formModel/template';
import type { FieldValues } from '../../../../domain/formModel/worksheet';
import { useAppDispatch, useAppSelector, useAppStore } from '../../../../redux/hooks';
import { selectSuggestedText } from '../../../../redux/worksheets/selectors';
import { setFieldValues } from '../../../../redux/worksheets/thunks';
import { radius, sizes } from '../../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../../theme/typography';
import { enterCurrentTime } from '../../editing/fieldThunks';
import { useFieldListContext, useFieldSelector, type FieldReader } from '../FieldListContext';

interface Props {
  field: Field;
}

export const NowButton = memo(function Now({ field }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { periodId, template } = useFieldListContext();
  return (
    <Button
      label="Now"
      accessibleName={`Now, ${getFieldName(field)}`}
      variant="tinted"
      isCompact
      maxFontScale={MAX_BAR_FONT_SCALE}
      onPress={() => dispatch(enterCurrentTime(periodId, template.code, field))}
    />
  );
});

interface StepProps extends Props {
  step: 1 | -1;
}

/**
 * Minus or plus. PAR's blank Interval steps from the running interval. On a blank Expected count,
 * plus offers the unit's crew instead.
 */
export const StepButton = memo(function Step({ field, step }: StepProps): ReactElement {
  const { dispatch, getState } = useAppStore();
  const { periodId, template, selectReader } = useFieldListContext();
  const suggestedText = useAppSelector(state =>
    selectSuggestedText(state, periodId, template.code, field.id),
  );
  const suggestedCount = field.row && step > 0 ? suggestedText : null;
  const canStep = useFieldSelector(reader => getPatch(reader) !== null);
  const fieldName = getFieldName(field);

  function getPatch({ values, period }: FieldReader): FieldValues | null {
    if (suggestedCount) {
      return { [field.id]: suggestedCount };
    }
    const startValues = suggestedText && !field.row ? { [field.id]: suggestedText } : values;
    return getSteppedValues(template, field, startValues, period, step);
  }

  function changeCount(): void {
    // The last render can precede a batched keystroke.
    const patch = getPatch(selectReader(getState()));
    if (patch) {
      dispatch(setFieldValues(periodId, template.code, patch));
    }
  }

  return suggestedCount ? (
    <Button
      label={`Use ${suggestedCount}`}
      accessibleName={`Use ${suggestedCount}, ${fieldName}`}
      variant="tinted"
      isCompact
      maxFontScale={1}
      onPress={changeCount}
      style={styles.stepButton}
    />
  ) : (
    <IconButton
      icon={step > 0 ? 'plus' : 'minus'}
      label={`${step > 0 ? 'Increase' : 'Decrease'} ${fieldName}`}
      variant="tinted"
      isDisabled={!canStep}
      isRepeatable
      onPress={changeCount}
      style={styles.stepButton}
    />
  );
});

const styles = StyleSheet.create({
  stepButton: {
    width: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: 0,
    borderRadius: radius.field,
  },
});
