import { useEffect, useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { getTableRowFields } from '../../../domain/fields/templateFields';
import type { WorksheetTemplate } from '../../../domain/formModel/template';
import { useLayout } from '../../../hooks/useLayout';
import { getWorksheetTemplate } from '../../../templates/catalog';
import { commonStyles } from '../../../theme/commonStyles';
import { sizes } from '../../../theme/metrics';
import SendPatientSheet from '../sendPatient/SendPatientSheet';
import type { WorksheetViewProps } from '../useWorksheetViews';
import ListEditingBar from './components/ListEditingBar';
import { SectionFooter, SectionHeader } from './components/SectionBars';
import SectionContent from './components/SectionContent';
import { SectionChips, SectionRail, useHasSectionRail } from './components/SectionIndex';
import SectionScrollView from './components/SectionScrollView';
import { createReaderSelector, FieldListContext } from './FieldListContext';
import { getListSection } from './sections';
import { getPageIndex, useListState, type ListState } from './useListState';

/** Returns the id of the field at which the Form view opens. */
function findPositionFieldId(template: WorksheetTemplate, state: ListState): string | undefined {
  const { tableId, number: rowNumber } = state.expandedRows.at(-1) ?? {};
  const fields =
    tableId && rowNumber
      ? getTableRowFields(template, tableId, rowNumber)
      : getListSection(template, state.sectionId).inputBlocks[0]?.fields;
  return (state.cursor?.field ?? fields?.[0])?.id;
}

/** Renders one section at a time, at its natural height, in a plain scroll view. */
export default function FieldList(props: WorksheetViewProps): ReactElement {
  const { periodId, onPositionChange, onEditingChange, onEditPeriod, onOpenSketch } = props;
  const template = getWorksheetTemplate(props.templateCode);
  const focusHolderRef = useRef<TextInput>(null);
  const [state, actions] = useListState(periodId, template, props.target, focusHolderRef);
  const [isSendingPatient, setIsSendingPatient] = useState(false);
  const hasRail = useHasSectionRail();
  const section = getListSection(template, state.sectionId);
  const editedField = state.cursor?.isEditing ? state.cursor.field : null;
  const isEditing = editedField !== null;
  const isFullScreen = useLayout().isLandscapePhone && isEditing;
  const positionFieldId = findPositionFieldId(template, state);

  useEffect(() => {
    if (positionFieldId) {
      onPositionChange(positionFieldId);
    }
  }, [positionFieldId, onPositionChange]);

  useLayoutEffect(() => {
    if (!isEditing) {
      return undefined;
    }
    onEditingChange(true);
    return () => {
      Keyboard.dismiss();
      onEditingChange(false);
    };
  }, [isEditing, onEditingChange]);

  const context = useMemo(
    () => ({
      ...actions,
      periodId,
      template,
      selectReader: createReaderSelector(periodId, template),
      onEditPeriod,
      onOpenSketch,
    }),
    [actions, periodId, template, onEditPeriod, onOpenSketch],
  );
  const barProps = { section, onSendPatient: () => setIsSendingPatient(true) };

  return (
    <FieldListContext value={context}>
      <View style={[styles.columns, isFullScreen && styles.fullScreen]}>
        {hasRail && !isFullScreen && <SectionRail selectedId={section.id} />}
        <View style={commonStyles.fill}>
          {!isEditing && hasRail && <SectionHeader {...barProps} />}
          {!isEditing && !hasRail && <SectionChips selectedId={section.id} />}
          <SectionScrollView contentKey={`${section.id}:${state.pageIndex}`} isEditing={isEditing}>
            <SectionContent section={section} state={state} />
          </SectionScrollView>
        </View>
      </View>
      {editedField && <ListEditingBar field={editedField} focusHolderRef={focusHolderRef} />}
      {!isEditing && !hasRail && <SectionFooter {...barProps} />}
      {isSendingPatient && (
        <SendPatientSheet
          periodId={periodId}
          onSend={rowNumber => actions.showPage(getPageIndex(rowNumber))}
          onClose={() => setIsSendingPatient(false)}
        />
      )}
    </FieldListContext>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  // Leaves space for the buttons that replace the top bar.
  fullScreen: { paddingHorizontal: sizes.mainButton },
});
