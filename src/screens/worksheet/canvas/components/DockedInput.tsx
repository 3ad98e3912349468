import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { showToast, TextField } from '../../../../components/ui';
import { isInvalidTime, isTimeField } from '../../../../domain/fields/input';
import { getFieldName } from '../../../../domain/fields/templateFields';
import type { Field, WorksheetCode } from '../../../../domain/formModel/template';
import { useInitialSelection } from '../../../../hooks/useInitialSelection';
import { useLayout } from '../../../../hooks/useLayout';
import { useAppStore } from '../../../../redux/hooks';
import { selectFieldValue } from '../../../../redux/worksheets/selectors';
import { sizes } from '../../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../../theme/typography';
import { useFieldInput } from '../../editing/useFieldInput';

/** A multiline input's share of the window's height; the page and the keyboard need the rest. */
const MULTILINE_HEIGHT_FRACTION = 0.11;

interface Props {
  periodId: string;
  templateCode: WorksheetCode;
  field: Field;
  isHidden: boolean;
  onFocus: () => void;
  onSubmit: () => void;
}

/** A box on the page has no space for a note, so leaving text that is not a time shows a toast. */
function useInvalidTimeToast({ periodId, templateCode, field }: Props): void {
  const store = useAppStore();
  useEffect(() => {
    const initialValue = selectFieldValue(store.getState(), periodId, templateCode, field.id);
    return () => {
      const value = selectFieldValue(store.getState(), periodId, templateCode, field.id);
      if (value !== initialValue && isInvalidTime(field, value)) {
        showToast(`${getFieldName(field)}: not a time. It is kept as typed.`, 'warning');
      }
    };
  }, [store, periodId, templateCode, field]);
}

export default function DockedInput(props: Props): ReactElement {
  const { field, isHidden } = props;
  const inputProps = useFieldInput(props.periodId, props.templateCode, field);
  const height = Math.max(sizes.touchTarget, useLayout().height * MULTILINE_HEIGHT_FRACTION);
  const textLength = inputProps.value.length;
  // Typing replaces a time or count. On Android, `selectTextOnFocus` selects again after a layout.
  const isReplaced = isTimeField(field) || field.format === 'count';
  const selectionProps = useInitialSelection(isReplaced ? 0 : textLength, textLength);
  useInvalidTimeToast(props);

  function handleFocus(): void {
    selectionProps.onFocus();
    props.onFocus();
  }

  return (
    <View collapsable={false} aria-hidden={isHidden} style={isHidden && styles.hidden}>
      <TextField
        {...inputProps}
        autoFocus
        label={field.label}
        isLabelHidden
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        selection={selectionProps.selection}
        onFocus={handleFocus}
        onSubmitEditing={props.onSubmit}
        inputStyle={inputProps.multiline && { height, minHeight: height }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
});
