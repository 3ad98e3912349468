import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import EarlierPeriodBanner from '../../../components/period/EarlierPeriodBanner';
import { ScreenBanner } from '../../../components/ui';
import { getZoom } from '../../../components/zoomTransform';
import type { Size } from '../../../domain/formModel/geometry';
import type { TemplateField } from '../../../domain/formModel/template';
import { eraseStrokes } from '../../../domain/sketch/eraseStrokes';
import { MAX_STROKE_COUNT, type Stroke } from '../../../domain/sketch/stroke';
import { formatCount } from '../../../domain/text/counts';
import { useLayout } from '../../../hooks/useLayout';
import type { AppNavigation, RouteParams } from '../../../navigation/routes';
import { getWorksheetTemplate } from '../../../templates/catalog';
import { createPadView, zoomPad } from '../padView';
import { useSketchTools } from '../useSketchTools';
import { useStrokeHistory } from '../useStrokeHistory';
import PadControls from './PadControls';
import PenPalette from './PenPalette';
import SketchActions from './SketchActions';
import SketchLayout from './SketchLayout';
import SketchPad from './SketchPad';

interface Props {
  sketch: RouteParams['Sketch'];
  field: TemplateField;
  areaSize: Size;
  strokes: Stroke[];
}

export default function SketchEditor({ sketch, field, areaSize, strokes }: Props): ReactElement {
  const { periodId, templateCode } = sketch;
  const navigation = useNavigation<AppNavigation>();
  const { isLandscape } = useLayout();
  // The pad has the area's size until its first layout.
  const [view, setView] = useState(() => createPadView(areaSize, areaSize));
  const zoom = getZoom(view);
  const tools = useSketchTools(zoom > 1);
  const history = useStrokeHistory(sketch);
  const section = getWorksheetTemplate(templateCode).sections.find(
    ({ id }) => id === field.section,
  );

  function applyTool(drawnStrokes: Stroke[]): void {
    if (tools.tool === 'eraser') {
      history.editStrokes(current =>
        drawnStrokes.reduce(
          (remaining, eraserStroke) => eraseStrokes(remaining, eraserStroke, areaSize),
          current,
        ),
      );
    } else {
      history.editStrokes(current => [...current, ...drawnStrokes].slice(0, MAX_STROKE_COUNT));
    }
  }

  function openLatestWorksheet(latestPeriodId: string): void {
    navigation.popTo('Worksheet', { periodId: latestPeriodId, templateCode });
  }

  return (
    <SketchLayout
      periodId={periodId}
      title={field.label}
      prompt={section?.prompt}
      isLandscape={isLandscape}
      onBack={navigation.goBack}
      banners={
        <>
          <EarlierPeriodBanner periodId={periodId} onOpenLatest={openLatestWorksheet} />
          {strokes.length >= MAX_STROKE_COUNT && (
            <ScreenBanner
              tone="warning"
              icon="alert"
              title={`Limit of ${formatCount(MAX_STROKE_COUNT, 'stroke')} reached`}
              message="Erase or undo to draw more."
            />
          )}
        </>
      }
      pad={
        <SketchPad
          guide={field.sketchGuide}
          strokes={strokes}
          tools={tools}
          view={view}
          onViewChange={setView}
          onDraw={applyTool}
        />
      }
      padControls={
        <PadControls
          tools={tools}
          zoom={zoom}
          onMultiplyZoom={ratio => setView(current => zoomPad(current, ratio))}
        />
      }
      palette={<PenPalette tools={tools} isVertical={isLandscape} />}
      actions={
        <SketchActions
          tools={tools}
          history={history}
          hasStrokes={strokes.length > 0}
          isVertical={isLandscape}
          onDone={navigation.goBack}
        />
      }
    />
  );
}
