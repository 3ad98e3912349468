import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import AppText from '../../../../components/ui/AppText';
import TextField from '../../../../components/ui/TextField';
import type { Field } from '../../../../domain/template';
import { commonStyles } from '../../../../theme/commonStyles';
import { spacing } from '../../../../theme/metrics';
import { useFieldInput } from '../../editing/useFieldInput';
import { useFieldListContext } from '../FieldListContext';
import { getInputLayout, getInputLineCount } from '../model/controlLayout';
import type { InputKind } from '../model/listItem';
import type { ActiveField } from '../useActiveField';
import NowButton from './NowButton';
import StackedLabel from './StackedLabel';
import StepButton from './StepButton';

interface Props {
  field: Field;
  inputKind: InputKind;
  /** Null unless this field is the active one. */
  activeField: ActiveField | null;
}

function InputField({ field, inputKind, activeField }: Props): ReactElement {
  const { periodId, template, frame, onFieldFocus } = useFieldListContext();
  const inputProps = useFieldInput(periodId, template.code, field);
  const inputRef = useRef<TextInput>(null);
  const { controlWidth, inputHeight } = useMemo(
    () => getInputLayout(field, inputKind, frame),
    [field, inputKind, frame],
  );
  const isInline = controlWidth !== null;
  const isCentered = inputKind === 'time' || inputKind === 'count';

  useEffect(() => {
    if (activeField?.needsFocus) {
      inputRef.current?.focus();
    }
  }, [activeField]);

  return (
    <View style={[commonStyles.fill, isInline && styles.inline]}>
      {isInline ? (
        <AppText aria-hidden style={commonStyles.fill}>
          {field.label}
        </AppText>
      ) : (
        <StackedLabel label={field.label} />
      )}
      <View style={[styles.control, isInline && { width: controlWidth }]}>
        {inputKind === 'count' && <StepButton field={field} step={-1} />}
        <TextField
          {...inputProps}
          ref={inputRef}
          label={field.label}
          isLabelHidden
          multiline={getInputLineCount(inputKind) > 1}
          onFocus={() => onFieldFocus(field)}
          onSubmitEditing={activeField?.goToNext}
          style={commonStyles.fill}
          inputStyle={[{ height: inputHeight }, isCentered && styles.centered]}
        />
        {inputKind === 'count' && <StepButton field={field} step={1} />}
        {inputKind === 'time' && <NowButton field={field} />}
      </View>
    </View>
  );
}

export default memo(InputField);

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  control: { flexDirection: 'row', gap: spacing.xs },
  centered: { paddingHorizontal: spacing.xs, textAlign: 'center' },
});
