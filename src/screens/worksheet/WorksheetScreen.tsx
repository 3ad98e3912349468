import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import KeepMountedView from '../../components/formPage/KeepMountedView';
import { useNavigateAfterFlush } from '../../components/formPage/screenLifecycle';
import EditPeriodSheet from '../../components/period/EditPeriodSheet';
import PeriodLoader from '../../components/period/PeriodLoader';
import WorksheetShareSheet from '../../components/share/WorksheetShareSheet';
import { Screen } from '../../components/ui';
import { useLayout } from '../../hooks/useLayout';
import type { AppNavigation, RouteParams, ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import { selectPeriod } from '../../redux/incidents/selectors';
import { getWorksheetTemplate } from '../../templates/catalog';
import { commonStyles } from '../../theme/commonStyles';
import Canvas from './canvas/Canvas';
import WorksheetBanners from './components/WorksheetBanners';
import WorksheetRails from './components/WorksheetRails';
import WorksheetTopBar from './components/WorksheetTopBar';
import CopyForwardSheet from './copyForward/CopyForwardSheet';
import { useCopyForward } from './copyForward/useCopyForward';
import FieldList from './fieldList/FieldList';
import FoundMemberDialog from './rollCall/components/FoundMemberDialog';
import RollCall from './rollCall/RollCall';
import { useWorksheetViews, type WorksheetViewProps } from './useWorksheetViews';
import type { WorksheetControlProps } from './worksheetControls';

export default function WorksheetScreen({
  navigation,
  route,
}: ScreenProps<'Worksheet'>): ReactElement {
  const { periodId, templateCode } = route.params;

  return (
    <Screen>
      <PeriodLoader periodId={periodId} onBack={navigation.goBack}>
        <Worksheet key={`${periodId}:${templateCode}`} params={route.params} />
      </PeriodLoader>
    </Screen>
  );
}

interface Props {
  params: RouteParams['Worksheet'];
}

function Worksheet({ params }: Props): ReactElement {
  const { periodId, templateCode } = params;
  const template = getWorksheetTemplate(templateCode);
  const navigation = useNavigation<AppNavigation>();
  const navigateAfterFlush = useNavigateAfterFlush();
  const incidentId = useAppSelector(state => selectPeriod(state, periodId)?.incidentId ?? '');
  const { mode, target, showView, setPosition } = useWorksheetViews(params);
  const [isEditing, setIsEditing] = useState(false);
  const [sheet, setSheet] = useState<'share' | 'editPeriod' | null>(null);
  const { copyAction, copySheetProps } = useCopyForward(periodId, template);
  const { isLandscape, isLandscapePhone } = useLayout();
  const isFullScreen = (isLandscape && mode === 'form') || (isLandscapePhone && isEditing);

  const editPeriod = useCallback(() => setSheet('editPeriod'), []);
  const closeSheet = useCallback(() => setSheet(null), []);
  const openSketch = useCallback(
    (fieldId: string): void => {
      Keyboard.dismiss();
      navigateAfterFlush(() => navigation.navigate('Sketch', { periodId, templateCode, fieldId }));
    },
    [navigateAfterFlush, navigation, periodId, templateCode],
  );

  const controlProps: WorksheetControlProps = {
    incidentId,
    periodId,
    template,
    mode,
    isEditing,
    copyAction,
    onModeChange: showView,
    onBack: navigation.goBack,
    onShare: () => setSheet('share'),
    onEditPeriod: editPeriod,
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
      <WorksheetBanners {...controlProps} isFullScreen={isFullScreen} />
      <View style={commonStyles.fill}>
        <KeepMountedView isHidden={mode !== 'form'}>
          <Canvas
            {...viewProps}
            isFullScreen={isFullScreen}
            onOpenList={fieldId => showView('fieldList', fieldId)}
          />
        </KeepMountedView>
        {mode === 'fieldList' && <FieldList {...viewProps} />}
        {mode === 'rollCall' && <RollCall periodId={periodId} />}
        {isFullScreen && <WorksheetRails {...controlProps} />}
      </View>
      {templateCode === 'PAR' && <FoundMemberDialog periodId={periodId} />}
      {copySheetProps && <CopyForwardSheet {...copySheetProps} />}
      {sheet === 'share' && (
        <WorksheetShareSheet periodId={periodId} templateCode={templateCode} onClose={closeSheet} />
      )}
      {sheet === 'editPeriod' && <EditPeriodSheet periodId={periodId} onClose={closeSheet} />}
    </>
  );
}
