import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../../components/ui';
import { isTimeField } from '../../../domain/fields/input';
import type { Field, WorksheetCode } from '../../../domain/template';
import { useInitialSelection } from '../../../hooks/useInitialSelection';
import { useLayout } from '../../../hooks/useLayout';
import { sizes } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import { useFieldInput } from '../editing/useFieldInput';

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

export default function DockedInput(props: Props): ReactElement {
  const { field, isHidden } = props;
  const inputProps = useFieldInput(props.periodId, props.templateCode, field);
  const height = Math.max(sizes.touchTarget, useLayout().height * MULTILINE_HEIGHT_FRACTION);
  const textLength = inputProps.value.length;
  // Typing replaces a time or count. On Android, `selectTextOnFocus` selects again after a layout.
  const isReplaced = isTimeField(field) || field.format === 'count';
  const selectionProps = useInitialSelection(isReplaced ? 0 : textLength, textLength);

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
