import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../../components/ui/Button';
import IconButton from '../../../../components/ui/IconButton';
import { getFieldName } from '../../../../domain/fields/fieldName';
import { getText } from '../../../../domain/fields/fieldValue';
import { selectSuggestedText } from '../../../../redux/worksheets/selectors';
import type { Field } from '../../../../domain/template';
import type { FieldValues } from '../../../../domain/worksheet';
import { useAppDispatch, useAppSelector } from '../../../../redux/hooks';
import { selectFieldValues } from '../../../../redux/periodContent/selectors';
import type { RootState } from '../../../../redux/store';
import { setFieldValues } from '../../../../redux/worksheets/thunks';
import { radius } from '../../../../theme/metrics';
import { useFieldListContext } from '../FieldListContext';
import { getSteppedCount } from '../model/steppedCount';

interface Props {
  field: Field;
  step: 1 | -1;
}

/** Minus or plus. On a blank PAR Expected field, plus offers the unit's previous count instead. */
export default function StepButton({ field, step }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { periodId, template } = useFieldListContext();
  const selectValues = (state: RootState): FieldValues =>
    selectFieldValues(state, periodId, template.code);
  const steppedCount = useAppSelector(state =>
    getSteppedCount(getText(selectValues(state), field.id), step),
  );
  const suggestedCount = useAppSelector(state =>
    step > 0 ? selectSuggestedText(state, periodId, template.code, field.id) : null,
  );
  const nextCount = suggestedCount ?? steppedCount;
  const fieldName = getFieldName(field);

  function changeCount(): void {
    if (nextCount !== null) {
      dispatch(setFieldValues(periodId, template.code, { [field.id]: nextCount }));
    }
  }

  return suggestedCount === null ? (
    <IconButton
      icon={step > 0 ? 'plus' : 'minus'}
      label={`${step > 0 ? 'Increase' : 'Decrease'} ${fieldName}`}
      isRepeatable
      variant="tinted"
      isDisabled={nextCount === null}
      onPress={changeCount}
      style={styles.button}
    />
  ) : (
    <Button
      label={`Use ${suggestedCount}`}
      accessibleName={`Use ${suggestedCount}, ${fieldName}`}
      variant="tinted"
      isCompact
      maxFontScale={1}
      onPress={changeCount}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: '30%', paddingHorizontal: 0, paddingVertical: 0, borderRadius: radius.field },
});
