import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import type { Rect } from '../../domain/formModel/geometry';
import { CHECK_MARK_WIDTH, getCheckMarkPoints, PAPER_COLORS } from '../../domain/formModel/paper';
import { useTheme } from '../../theme/useTheme';
import { Highlight } from '../ui';
import { getRectStyle, LAYOUT_SCALE } from './pageLayout';
import type { PageFocus } from './pageView';
import type { TapTarget } from './tapRecognizer';

interface PageBoxProps extends ViewProps {
  rect: Rect;
}

/** A view at a rectangle of the page. */
export function PageBox({ rect, style, ...viewProps }: PageBoxProps): ReactElement {
  return <View {...viewProps} style={[getRectStyle(rect), style]} />;
}

interface PageOutlineProps {
  rect: Rect;
  color: string;
  testID: string;
}

export function PageOutline({ rect, color, testID }: PageOutlineProps): ReactElement {
  return (
    <PageBox rect={rect} testID={testID} style={[styles.outline, { borderColor: color }]}>
      <View style={[styles.tint, { backgroundColor: color }]} />
    </PageBox>
  );
}

interface CheckMarkProps {
  box: Rect;
}

function CheckMark({ box }: CheckMarkProps): ReactElement {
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

export const PageCheckMark = memo(CheckMark);

interface PageFocusMarksProps {
  focus: PageFocus | null;
  pendingTarget: TapTarget | null;
}

/** Marks the box that was just tapped, the box being followed, and a highlighted target. */
export function PageFocusMarks({ focus, pendingTarget }: PageFocusMarksProps): ReactElement {
  const color = useTheme().colors.accentFill;
  // The count is the highlight's key, so that a repeated request restarts its animation.
  const [request, setRequest] = useState({ focus, count: 0 });
  if (focus !== request.focus) {
    setRequest({ focus, count: request.count + 1 });
  }

  return (
    <>
      {focus?.isHighlighted && (
        <PageBox key={request.count} rect={focus.rect}>
          <Highlight isOnPaper borderRadius={0} />
        </PageBox>
      )}
      {focus?.mode === 'follow' && (
        <PageOutline rect={focus.rect} color={color} testID="page-selection" />
      )}
      {pendingTarget && <PageOutline rect={pendingTarget.rect} color={color} testID="page-tap" />}
    </>
  );
}

const styles = StyleSheet.create({
  outline: { borderWidth: LAYOUT_SCALE * 1.1 },
  tint: { flex: 1, opacity: 0.1 },
});
