import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { AppText, TextField } from '../../../../components/ui';
import { isInvalidTime, isTimeField } from '../../../../domain/fields/input';
import type { Field } from '../../../../domain/formModel/template';
import { parseTimestamp } from '../../../../domain/time/timestamp';
import { commonStyles } from '../../../../theme/commonStyles';
import { spacing } from '../../../../theme/metrics';
import { typography } from '../../../../theme/typography';
import { useFieldInput } from '../../editing/useFieldInput';
import { getInputControl, getLongestWordLength } from '../controls';
import { useFieldListContext, useFieldSelector, type FieldReader } from '../FieldListContext';
import type { Cursor } from '../useListState';
import { NowButton, StepButton } from './InputButtons';
import { TriageMark } from './Totals';

/** In dp at the default text size. A stepper's input holds "unknown". */
const INLINE_CONTROL_WIDTHS = { now: 152, stepper: 204 };
const LABEL_CHARACTER_WIDTH = 8.5;

/** A multiline input grows with its text up to this, and then scrolls. */
const MAX_LINE_COUNT = 6;

const TIME_OF_DAY_PATTERN = /\d\d:\d\d ?/;

interface Props {
  field: Field;
  fontScale: number;
  /** Null unless the cursor is at this field. */
  cursor: Cursor | null;
}

export default function InputField({ field, fontScale, cursor }: Props): ReactElement {
  const { periodId, template, setFocusedField, stepFromField } = useFieldListContext();
  const inputProps = useFieldInput(periodId, template.code, field);
  const inputRef = useRef<TextInput>(null);
  const { isInline, minLineCount, accessory } = getInputControl(template, field);
  // On Android, `selectTextOnFocus` selects again after a layout, which would drop a typed digit.
  const [isTextSelected, setIsTextSelected] = useState(false);
  const isStepTarget = cursor?.source === 'step';
  const getHeight = (lineCount: number): number =>
    lineCount * typography.bodyStrong.lineHeight * fontScale + 2 * spacing.md;

  useEffect(() => {
    if (isStepTarget) {
      inputRef.current?.focus();
    }
  }, [isStepTarget]);

  function handleFocus(): void {
    setIsTextSelected(isStepTarget && (isTimeField(field) || field.format === 'count'));
    setFocusedField(field);
  }

  function changeText(text: string): void {
    setIsTextSelected(false);
    inputProps.onChangeText?.(text);
  }

  return (
    <View style={isInline ? styles.inline : styles.stacked}>
      <InputLabel
        field={field}
        isInline={isInline}
        isEditing={cursor?.isEditing === true}
        fontScale={fontScale}
      />
      <View
        style={[
          styles.control,
          isInline && accessory && { flexBasis: INLINE_CONTROL_WIDTHS[accessory] * fontScale },
        ]}
      >
        {accessory === 'stepper' && <StepButton field={field} step={-1} />}
        <TextField
          {...inputProps}
          ref={inputRef}
          label={field.label}
          isLabelHidden
          multiline={minLineCount > 1}
          selection={
            isTextSelected && isStepTarget ? { start: 0, end: inputProps.value.length } : undefined
          }
          onFocus={handleFocus}
          onPressIn={() => setIsTextSelected(false)}
          onChangeText={changeText}
          onSubmitEditing={() => stepFromField(field, 1)}
          style={commonStyles.fill}
          // Never set `textAlign: 'center'`: Android cannot scroll the list from such an input.
          inputStyle={
            minLineCount > 1 && {
              minHeight: getHeight(minLineCount),
              maxHeight: getHeight(MAX_LINE_COUNT),
            }
          }
        />
        {accessory === 'stepper' && <StepButton field={field} step={1} />}
        {accessory === 'now' && <NowButton field={field} />}
      </View>
    </View>
  );
}

interface TimeNote {
  text: string;
  color: 'accent' | 'warning';
}

/** Returns the date or offset that a time's input omits, or that its text is not a time. */
function getTimeNote(field: Field, isEditing: boolean, reader: FieldReader): TimeNote | null {
  const value = reader.values[field.id];
  if (!isTimeField(field) || !parseTimestamp(value)) {
    return !isEditing && isInvalidTime(field, value)
      ? { text: 'Not a time', color: 'warning' }
      : null;
  }
  const text = reader.getText(field).replace(TIME_OF_DAY_PATTERN, '').trim();
  return text === '' ? null : { text, color: 'accent' };
}

interface LabelProps {
  field: Field;
  isInline: boolean;
  isEditing: boolean;
  fontScale: number;
}

/** The note shares the label's space, so that the controls below do not move when it appears. */
const InputLabel = memo(function Label(props: LabelProps): ReactElement {
  const { field, isInline, isEditing, fontScale } = props;
  const note = useFieldSelector(reader => getTimeNote(field, isEditing, reader));
  // The control wraps to its own line before a word of the label has to break.
  const flexBasis = getLongestWordLength(field.label) * LABEL_CHARACTER_WIDTH * fontScale;
  return (
    <View style={[styles.label, isInline && [styles.inlineLabel, { flexBasis }]]}>
      <TriageMark fieldId={field.id} />
      <View style={styles.labelTexts}>
        {/* The input's accessible name includes the label. */}
        <AppText
          aria-hidden
          variant={isInline ? 'body' : 'label'}
          color={isInline ? 'text' : 'textSecondary'}
          style={styles.labelText}
        >
          {field.label}
        </AppText>
        {note && (
          <AppText variant="badge" color={note.color} style={styles.labelText}>
            {note.text}
          </AppText>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  stacked: { gap: 6 },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  // The label takes nearly all the free width of a line that it shares with the control.
  inlineLabel: { flexGrow: 1000, flexShrink: 1 },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labelTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  labelText: { maxWidth: '100%' },
  control: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: spacing.xs },
});
