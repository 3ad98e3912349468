import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import CoverableView from '../../components/formPage/CoverableView';
import EditPeriodSheet from '../../components/period/EditPeriodSheet';
import WorksheetShareSheet from '../../components/share/WorksheetShareSheet';
import { getEditableFields } from '../../domain/fields/fieldLookup';
import { useLayout } from '../../hooks/useLayout';
import type { AppNavigation, RouteParams } from '../../navigation/routes';
import { useAppDispatch } from '../../redux/hooks';
import { flushChanges } from '../../redux/periodContent/thunks';
import { openWorksheet } from '../../redux/worksheets/thunks';
import { getWorksheetTemplate } from '../../templates/catalog';
import { commonStyles } from '../../theme/commonStyles';
import Canvas from './canvas/Canvas';
import FieldList from './fieldList/FieldList';
import RollCall from './rollCall/RollCall';
import { useWorksheetViews } from './useWorksheetViews';
import WorksheetBanners from './WorksheetBanners';
import type { WorksheetControlProps } from './worksheetControls';
import WorksheetRails from './WorksheetRails';
import WorksheetTopBar from './WorksheetTopBar';
import type { WorksheetViewProps } from './worksheetView';

const MAYDAY_SECTION_ID = 'mayday';

interface Props {
  params: RouteParams['Worksheet'];
  appearanceCount: number;
}

export default function Worksheet({ params, appearanceCount }: Props): ReactElement {
  const { periodId, templateCode } = params;
  const template = getWorksheetTemplate(templateCode);
  const navigation = useNavigation<AppNavigation>();
  const dispatch = useAppDispatch();
  const { mode, target, showView, setPosition } = useWorksheetViews(params);
  const [isEditing, setIsEditing] = useState(false);
  const [sheet, setSheet] = useState<'share' | 'editPeriod' | null>(null);
  const { isLandscape, isLandscapePhone } = useLayout();
  const isFullScreen = (isLandscape && mode === 'form') || (isLandscapePhone && isEditing);
  const maydayField = getEditableFields(template).find(
    field => field.section === MAYDAY_SECTION_ID,
  );

  useEffect(
    () => dispatch(openWorksheet(periodId, templateCode)),
    [dispatch, periodId, templateCode],
  );

  const editPeriod = useCallback(() => setSheet('editPeriod'), []);
  const closeSheet = useCallback(() => setSheet(null), []);
  const openSketch = useCallback(
    async (fieldId: string): Promise<void> => {
      Keyboard.dismiss();
      // Covering the screen closes its PDF, which can crash Android.
      await dispatch(flushChanges());
      navigation.navigate('Sketch', { periodId, templateCode, fieldId });
    },
    [dispatch, navigation, periodId, templateCode],
  );

  const controlProps: WorksheetControlProps = {
    periodId,
    template,
    mode,
    isEditing,
    onModeChange: showView,
    onBack: navigation.goBack,
    onShare: () => setSheet('share'),
    onEditPeriod: editPeriod,
    onMayday: maydayField && (() => showView(mode, maydayField.id)),
  };
  const viewProps: WorksheetViewProps = {
    periodId,
    templateCode,
    target,
    onPositionChange: setPosition,
    onEditingChange: setIsEditing,
    onEditPeriod: editPeriod,
    onOpenSketch: openSketch,
  };

  return (
    <>
      {!isFullScreen && <WorksheetTopBar {...controlProps} />}
      <WorksheetBanners
        periodId={periodId}
        templateCode={templateCode}
        isEditing={isEditing}
        isRollCall={mode === 'rollCall'}
        isFullScreen={isFullScreen}
      />
      <View style={commonStyles.fill}>
        <CoverableView isCovered={mode !== 'form'}>
          <Canvas
            {...viewProps}
            appearanceCount={appearanceCount}
            isFullScreen={isFullScreen}
            onOpenList={fieldId => showView('fieldList', fieldId)}
          />
        </CoverableView>
        {mode === 'fieldList' && <FieldList {...viewProps} />}
        {mode === 'rollCall' && <RollCall periodId={periodId} />}
        {isFullScreen && <WorksheetRails {...controlProps} />}
      </View>
      {sheet === 'share' && (
        <WorksheetShareSheet periodId={periodId} templateCode={templateCode} onClose={closeSheet} />
      )}
      {sheet === 'editPeriod' && <EditPeriodSheet periodId={periodId} onClose={closeSheet} />}
    </>
  );
}
