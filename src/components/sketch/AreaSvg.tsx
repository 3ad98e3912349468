import type { ReactElement, ReactNode } from 'react';
import Svg from 'react-native-svg';
import type { Rect, Size } from '../../domain/geometry';

export interface AreaSvgProps extends Size {
  /** The drawing area in PDF points. */
  areaSize: Size;
  /** The part of the area that fills the SVG. Defaults to all of it. */
  visibleRect?: Rect;
}

interface Props extends AreaSvgProps {
  children: ReactNode;
}

/** An SVG in the area's coordinates. It zooms by `viewBox`, since a transform blurs on Android. */
export default function AreaSvg(props: Props): ReactElement {
  const { areaSize, visibleRect, width, height, children } = props;
  const { x, y, w, h } = visibleRect ?? { x: 0, y: 0, w: areaSize.width, h: areaSize.height };
  return (
    <Svg width={width} height={height} viewBox={`${x} ${y} ${w} ${h}`}>
      {children}
    </Svg>
  );
}
