import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAPER_COLORS } from '../../domain/formModel/paper';
import type { TemplateField } from '../../domain/formModel/template';
import type { Stroke } from '../../domain/sketch/stroke';
import { SketchGrid, StrokeLayer } from './SketchLayers';

interface Props {
  field: TemplateField;
  strokes: readonly Stroke[];
}

/** Fills its parent's width and keeps the drawing area's proportions. */
export default function SketchThumbnail({ field, strokes }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const aspectRatio = field.w / field.h;
  const areaSize = { width: field.w, height: field.h };
  const svgProps = { areaSize, width, height: width / aspectRatio };

  return (
    <View
      aria-hidden
      style={[styles.paper, { aspectRatio }]}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <>
          <View style={StyleSheet.absoluteFill}>
            <SketchGrid guide={field.sketchGuide} {...svgProps} />
          </View>
          <View style={StyleSheet.absoluteFill}>
            <StrokeLayer strokes={strokes} {...svgProps} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { width: '100%', backgroundColor: PAPER_COLORS.page, pointerEvents: 'none' },
});
