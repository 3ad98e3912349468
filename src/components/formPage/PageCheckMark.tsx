import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Rect } from '../../domain/geometry';
import { PAPER_COLORS } from '../../domain/paper';
import PageBox from './PageBox';

interface Props {
  box: Rect;
}

export default function PageCheckMark({ box }: Props): ReactElement {
  return (
    <PageBox rect={box} testID="page-check-mark">
      <Svg width="100%" height="100%" viewBox="0 0 10 10">
        <Path
          d="M2 5.2L4.2 7.6L8.2 2.4"
          fill="none"
          stroke={PAPER_COLORS.entry}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </PageBox>
  );
}
