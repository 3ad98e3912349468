import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import PeriodLoader from '../../components/period/PeriodLoader';
import { Screen } from '../../components/ui';
import { findPrintedField } from '../../domain/fields/templateFields';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import { selectDrawing } from '../../redux/worksheets/selectors';
import { getWorksheetTemplate } from '../../templates/catalog';
import { commonStyles } from '../../theme/commonStyles';
import PngCapture from './components/PngCapture';
import SketchEditor from './components/SketchEditor';

export default function SketchScreen({ navigation, route }: ScreenProps<'Sketch'>): ReactElement {
  const { periodId, templateCode, fieldId } = route.params;
  const field = findPrintedField(getWorksheetTemplate(templateCode), fieldId)!;
  const areaSize = { width: field.w, height: field.h };
  const { strokes, pngCache } = useAppSelector(state =>
    selectDrawing(state, periodId, templateCode, fieldId),
  );

  // A view can be captured only while it is on screen, so removal waits for the capture.
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const isPngStale = strokes.length > 0 && pngCache === null;
  usePreventRemove(isPngStale, ({ data }) => setExitAction(data.action));

  return (
    <View style={commonStyles.fill}>
      {/* Rendered first, so that the opaque Screen hides it. */}
      {exitAction && (
        <PngCapture
          sketch={route.params}
          areaSize={areaSize}
          strokes={strokes}
          onFinish={() => navigation.dispatch(exitAction)}
        />
      )}
      <Screen isFullWidth>
        <PeriodLoader periodId={periodId} onBack={navigation.goBack}>
          <SketchEditor sketch={route.params} field={field} areaSize={areaSize} strokes={strokes} />
        </PeriodLoader>
      </Screen>
    </View>
  );
}
