import { useCallback, useLayoutEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import FormPageViewer from '../../../components/formPage/FormPageViewer';
import { PrefillCaption } from '../../../components/formPage/Prefill';
import type { PageRect } from '../../../domain/formModel/geometry';
import { getWorksheetTemplate } from '../../../templates/catalog';
import { commonStyles } from '../../../theme/commonStyles';
import type { WorksheetViewProps } from '../useWorksheetViews';
import CanvasDock from './components/CanvasDock';
import CanvasOverlay from './components/CanvasOverlay';
import ContinuationExcerpt from './components/ContinuationExcerpt';
import { findFirstVisibleField, useCanvasFocus } from './useCanvasFocus';
import { useCanvasTaps } from './useCanvasTaps';

interface Props extends WorksheetViewProps {
  isFullScreen: boolean;
  /** Opens the Field list at `fieldId`, or else at the last reported position. */
  onOpenList: (fieldId?: string) => void;
}

/** The worksheet's Form view: the page, its entries and the docked editor. */
export default function Canvas(props: Props): ReactElement {
  const { periodId, onPositionChange, onEditingChange, onEditPeriod, onOpenList } = props;
  const template = getWorksheetTemplate(props.templateCode);
  const insets = useSafeAreaInsets();
  const { focus, searchTarget, editedField, editField, closeEditor, clearSearchTarget } =
    useCanvasFocus(template, props.target);

  const findTapTarget = useCanvasTaps(periodId, template, {
    onEditField: editField,
    onEditPeriod,
    onOpenList,
    onOpenSketch: fieldId => {
      closeEditor();
      props.onOpenSketch(fieldId);
    },
  });

  useLayoutEffect(() => {
    onEditingChange(editedField !== null);
    if (editedField) {
      onPositionChange(editedField.id);
    }
  }, [editedField, onEditingChange, onPositionChange]);

  const reportPosition = useCallback(
    (visibleRect: PageRect): void => {
      const field = findFirstVisibleField(template, visibleRect);
      if (field) {
        onPositionChange(field.id);
      }
    },
    [template, onPositionChange],
  );

  return (
    <View style={[commonStyles.fill, !editedField && { paddingBottom: insets.bottom }]}>
      <FormPageViewer
        template={template}
        focus={focus}
        findTapTarget={findTapTarget}
        controls={props.isFullScreen ? 'floating' : 'bar'}
        caption={<PrefillCaption onEditPeriod={onEditPeriod} />}
        onViewChange={editedField ? undefined : reportPosition}
        onOpenList={() => onOpenList()}
        renderOverlay={page => (
          <CanvasOverlay periodId={periodId} template={template} page={page} />
        )}
      />
      {searchTarget && (
        <ContinuationExcerpt
          periodId={periodId}
          template={template}
          target={searchTarget}
          onClose={clearSearchTarget}
        />
      )}
      {editedField && (
        <CanvasDock
          periodId={periodId}
          template={template}
          field={editedField}
          onEditField={editField}
          onOpenSketch={props.onOpenSketch}
          onClose={closeEditor}
        />
      )}
    </View>
  );
}
