import { type ReactElement, type ReactNode, useMemo } from 'react';
import Svg, { Path, Text } from 'react-native-svg';
import type { Rect, Size } from '../../domain/formModel/geometry';
import { getSketchBackground, PAPER_COLORS } from '../../domain/formModel/paper';
import type { SketchGuide } from '../../domain/formModel/template';
import { mergeStrokes } from '../../domain/sketch/mergeStrokes';
import { PEN_COLORS, type Stroke } from '../../domain/sketch/stroke';
import { fonts } from '../../theme/typography';

interface LayerProps extends Size {
  /** The drawing area in PDF points. */
  areaSize: Size;
  /** The part of the area that fills the SVG. Defaults to all of it. */
  visibleRect?: Rect;
}

interface AreaSvgProps extends LayerProps {
  children: ReactNode;
}

/** An SVG in the area's coordinates. It zooms by `viewBox`, since a transform blurs on Android. */
function AreaSvg(props: AreaSvgProps): ReactElement {
  const { areaSize, visibleRect, width, height, children } = props;
  const { x, y, w, h } = visibleRect ?? { x: 0, y: 0, w: areaSize.width, h: areaSize.height };
  return (
    <Svg width={width} height={height} viewBox={`${x} ${y} ${w} ${h}`}>
      {children}
    </Svg>
  );
}

interface SketchGridProps extends LayerProps {
  guide?: SketchGuide;
}

/** The grid and guide that the printed form has in this drawing area. */
export function SketchGrid({ guide, ...svgProps }: SketchGridProps): ReactElement {
  const { gridPath, guidePath, labels } = getSketchBackground(svgProps.areaSize, guide);
  return (
    <AreaSvg {...svgProps}>
      <Path d={gridPath} fill="none" stroke={PAPER_COLORS.grid} strokeWidth={0.5} />
      <Path d={guidePath} fill="none" stroke={PAPER_COLORS.guide} strokeWidth={1} />
      {labels.map(({ text, x, baseline, fontSize }) => (
        <Text
          key={text}
          x={x}
          y={baseline}
          fill={PAPER_COLORS.guide}
          fontFamily={fonts.bold}
          fontSize={fontSize}
          textAnchor="middle"
        >
          {text}
        </Text>
      ))}
    </AreaSvg>
  );
}

interface StrokeLayerProps extends LayerProps {
  strokes: readonly Stroke[];
}

export function StrokeLayer({ strokes, ...svgProps }: StrokeLayerProps): ReactElement {
  const { width, height } = svgProps.areaSize;
  const paths = useMemo(
    () =>
      mergeStrokes(strokes, { width, height }).map((merged, index) => (
        <Path
          key={index}
          d={merged.path}
          fill="none"
          stroke={PEN_COLORS[merged.color]}
          strokeWidth={merged.width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )),
    [strokes, width, height],
  );

  return <AreaSvg {...svgProps}>{paths}</AreaSvg>;
}
