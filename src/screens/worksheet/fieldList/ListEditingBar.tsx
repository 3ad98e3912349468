import type { ReactElement } from 'react';
import { useLayout } from '../../../hooks/useLayout';
import DockCaption from '../canvas/DockCaption';
import EditingBar from '../editing/EditingBar';
import { useFieldListContext } from './FieldListContext';
import type { ActiveField } from './useActiveField';

interface Props {
  activeField: ActiveField;
}

export default function ListEditingBar({ activeField }: Props): ReactElement {
  const { field, fieldNumber, fieldCount, goToPrevious, goToNext } = activeField;
  const { periodId, template, onStopEditing, onOpenSketch } = useFieldListContext();
  const { isTablet, isLandscape } = useLayout();
  // On a phone in landscape, the caption would leave no room for the input above the keyboard.
  const hasCaption = isTablet || !isLandscape;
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
        <DockCaption
          template={template}
          field={field}
          fieldNumber={fieldNumber}
          fieldCount={fieldCount}
        />
      )}
    </EditingBar>
  );
}
