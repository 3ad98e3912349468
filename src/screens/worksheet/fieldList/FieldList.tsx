import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Keyboard, View, type LayoutChangeEvent } from 'react-native';
import type { Size } from '../../../domain/geometry';
import { useLayout } from '../../../hooks/useLayout';
import { getWorksheetTemplate } from '../../../templates/catalog';
import { commonStyles } from '../../../theme/commonStyles';
import type { FieldTarget, WorksheetViewProps } from '../worksheetView';
import CellList from './CellList';
import { FieldListContext, type FieldListContextValue } from './FieldListContext';
import ListEditingBar from './ListEditingBar';
import SectionChips from './SectionChips';
import { useActiveField } from './useActiveField';
import { useListLayout } from './useListLayout';
import { useListScroll } from './useListScroll';
import { useTableRows } from './useTableRows';

export default function FieldList(props: WorksheetViewProps): ReactElement {
  const { periodId, templateCode, target, onEditingChange, onEditPeriod, onOpenSketch } = props;
  const template = getWorksheetTemplate(templateCode);
  const { width, height } = useLayout();
  const [viewport, setViewport] = useState<Size>({ width, height });
  const tableRows = useTableRows(periodId, template);
  const { structure, revealField, clearRow } = tableRows;
  const layout = useListLayout(periodId, structure, viewport.width);
  const { cells, frame } = layout;
  const { activeField, handleFieldFocus, addRow, stopEditing } = useActiveField(
    periodId,
    cells,
    tableRows,
  );
  const isEditing = activeField !== null;

  // Set during render, so that the target's row is in the layout before the list scrolls to it.
  const [revealedTarget, setRevealedTarget] = useState<FieldTarget | null>(null);
  if (target && target !== revealedTarget) {
    setRevealedTarget(target);
    revealField(target.fieldId);
    stopEditing();
  }

  const scroll = useListScroll({
    layout,
    viewportHeight: viewport.height,
    target,
    activeFieldId: activeField?.field.id,
    onPositionChange: props.onPositionChange,
  });

  useEffect(() => {
    if (!isEditing) {
      return undefined;
    }
    onEditingChange(true);
    return () => {
      Keyboard.dismiss();
      onEditingChange(false);
    };
  }, [isEditing, onEditingChange]);

  function measureViewport({ nativeEvent }: LayoutChangeEvent): void {
    // A screen that another one covers may report no size.
    if (nativeEvent.layout.width > 0) {
      setViewport(nativeEvent.layout);
    }
  }

  const context = useMemo(
    (): FieldListContextValue => ({
      periodId,
      template,
      frame,
      onFieldFocus: handleFieldFocus,
      onAddRow: addRow,
      onClearRow: clearRow,
      onStopEditing: stopEditing,
      onEditPeriod,
      onOpenSketch,
    }),
    [
      periodId,
      template,
      frame,
      handleFieldFocus,
      addRow,
      clearRow,
      stopEditing,
      onEditPeriod,
      onOpenSketch,
    ],
  );

  return (
    <FieldListContext value={context}>
      {!isEditing && (
        <SectionChips
          sections={template.sections}
          selectedId={scroll.topSectionId}
          listWidth={viewport.width}
          onSelect={scroll.scrollToSection}
        />
      )}
      <View testID="field-list-viewport" style={commonStyles.fill} onLayout={measureViewport}>
        <CellList cells={cells} target={target} activeField={activeField} scroll={scroll} />
      </View>
      {activeField && <ListEditingBar activeField={activeField} />}
    </FieldListContext>
  );
}
