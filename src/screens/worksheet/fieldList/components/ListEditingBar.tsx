import type { ReactElement, RefObject } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import type { Field } from '../../../../domain/formModel/template';
import { useLayout } from '../../../../hooks/useLayout';
import FieldCaption from '../../editing/components/FieldCaption';
import EditingBar from '../../editing/EditingBar';
import { useFieldListContext, useFieldSelector } from '../FieldListContext';
import { findAdjacentField, getSiblingFields } from '../fieldOrder';

/** In dp. In a shorter window the input needs the space above the keyboard. */
const MIN_HEIGHT_WITH_CAPTION = 600;

interface Props {
  field: Field;
  /** Receives an invisible input that keeps the keyboard open between two rows or sections. */
  focusHolderRef: RefObject<TextInput | null>;
}

export default function ListEditingBar({ field, focusHolderRef }: Props): ReactElement {
  const { periodId, template, stepFromField, stopEditing, onOpenSketch } = useFieldListContext();
  const { height, isLandscapePhone } = useLayout();
  // In landscape the caption is beside the buttons and takes no height.
  const hasCaption = height >= MIN_HEIGHT_WITH_CAPTION || isLandscapePhone;
  const { hasPrevious, hasNext, ...position } = useFieldSelector(({ values }) => {
    const siblings = getSiblingFields(template, field, values);
    return {
      fieldNumber: siblings.findIndex(({ id }) => id === field.id) + 1,
      fieldCount: siblings.length,
      hasPrevious: findAdjacentField(template, field, -1, values) !== undefined,
      hasNext: findAdjacentField(template, field, 1, values) !== undefined,
    };
  });

  return (
    <>
      <TextInput
        ref={focusHolderRef}
        aria-hidden
        tabIndex={-1}
        disableFullscreenUI
        style={styles.focusHolder}
      />
      <EditingBar
        periodId={periodId}
        templateCode={template.code}
        field={field}
        onPrevious={hasPrevious ? () => stepFromField(field, -1) : undefined}
        onNext={hasNext ? () => stepFromField(field, 1) : undefined}
        onDone={stopEditing}
        onOpenSketch={onOpenSketch}
      >
        {hasCaption && (
          <FieldCaption periodId={periodId} template={template} field={field} {...position} />
        )}
      </EditingBar>
    </>
  );
}

const styles = StyleSheet.create({
  focusHolder: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
