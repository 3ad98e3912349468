import type { ReactElement } from 'react';
import { useLayout } from '../../../hooks/useLayout';
import FieldCaption from '../editing/FieldCaption';
import EditingBar from '../editing/EditingBar';
import { useFieldListContext } from './FieldListContext';
import type { ActiveField } from './useActiveField';

/** In dp. In a shorter window the input needs the room above the keyboard. */
const MIN_HEIGHT_WITH_CAPTION = 600;

interface Props {
  activeField: ActiveField;
}

export default function ListEditingBar({ activeField }: Props): ReactElement {
  const { field, fieldNumber, fieldCount, goToPrevious, goToNext } = activeField;
  const { periodId, template, onStopEditing, onOpenSketch } = useFieldListContext();
  const { height, isLandscapePhone } = useLayout();
  // In landscape the caption sits beside the buttons and takes no height.
  const hasCaption = height >= MIN_HEIGHT_WITH_CAPTION || isLandscapePhone;
  return (
    <EditingBar
      periodId={periodId}
      templateCode={template.code}
      field={field}
      onPrevious={goToPrevious}
      onNext={goToNext}
      onDone={onStopEditing}
      onOpenSketch={onOpenSketch}
    >
      {hasCaption && (
        <FieldCaption
          template={template}
          field={field}
          fieldNumber={fieldNumber}
          fieldCount={fieldCount}
        />
      )}
    </EditingBar>
  );
}
