import { memo, type ReactElement } from 'react';
import Svg, { Polyline } from 'react-native-svg';
import type { Rect } from '../../domain/geometry';
import { CHECK_MARK_WIDTH, getCheckMarkPoints, PAPER_COLORS } from '../../domain/paper';
import PageBox from './PageBox';

interface Props {
  box: Rect;
}

function PageCheckMark({ box }: Props): ReactElement {
  return (
    <PageBox rect={box} testID="page-check-mark">
      <Svg width="100%" height="100%" viewBox={`${box.x} ${box.y} ${box.w} ${box.h}`}>
        <Polyline
          points={getCheckMarkPoints(box)
            .map(({ x, y }) => `${x},${y}`)
            .join(' ')}
          fill="none"
          stroke={PAPER_COLORS.entry}
          strokeWidth={CHECK_MARK_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </PageBox>
  );
}

export default memo(PageCheckMark);
