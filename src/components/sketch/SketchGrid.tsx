import type { ReactElement } from 'react';
import { Path, Text } from 'react-native-svg';
import { getSketchBackground, PAPER_COLORS } from '../../domain/paper';
import type { SketchGuide } from '../../domain/template';
import { fonts } from '../../theme/typography';
import AreaSvg, { type AreaSvgProps } from './AreaSvg';

interface Props extends AreaSvgProps {
  guide?: SketchGuide;
}

/** The grid and guide that the printed form has in this drawing area. */
export default function SketchGrid({ guide, ...svgProps }: Props): ReactElement {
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
