import { type ReactElement, useMemo } from 'react';
import { Path } from 'react-native-svg';
import { mergeStrokes } from '../../domain/sketch/mergeStrokes';
import { PEN_COLORS, type Stroke } from '../../domain/sketch/stroke';
import AreaSvg, { type AreaSvgProps } from './AreaSvg';

interface Props extends AreaSvgProps {
  strokes: readonly Stroke[];
}

export default function StrokeLayer({ strokes, ...svgProps }: Props): ReactElement {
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
