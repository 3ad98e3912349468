import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PageBox } from '../../../components/formPage/PageMarks';
import { LAYOUT_SCALE } from '../../../components/formPage/pageLayout';
import { StrokeLayer } from '../../../components/sketch/SketchLayers';
import { useAppSelector } from '../../../redux/hooks';
import { selectDrawing } from '../../../redux/periodContent/selectors';
import type { FieldOverlayProps } from './fieldOverlayProps';

export default function SketchOverlay(props: FieldOverlayProps): ReactElement | null {
  const { periodId, template, field } = props;
  const strokes = useAppSelector(
    state => selectDrawing(state, periodId, template.code, field.id).strokes,
  );
  const { width, height } = useWindowDimensions();
  const areaSize = useMemo(() => ({ width: field.w, height: field.h }), [field]);
  if (strokes.length === 0) {
    return null;
  }

  // Android backs an Svg with a bitmap of its layout size, and an oversized one crashes. The layer
  // therefore stays within the window's size and is scaled up to its box.
  const layerScale = Math.min(LAYOUT_SCALE, width / field.w, height / field.h);
  return (
    <PageBox rect={field} testID="page-sketch" style={styles.area}>
      <View style={{ transform: [{ scale: LAYOUT_SCALE / layerScale }] }}>
        <StrokeLayer
          strokes={strokes}
          areaSize={areaSize}
          width={field.w * layerScale}
          height={field.h * layerScale}
        />
      </View>
    </PageBox>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', justifyContent: 'center' },
});
