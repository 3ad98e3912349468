import { useState, type ReactElement } from 'react';
import { useTheme } from '../../theme/useTheme';
import Highlight from '../ui/Highlight';
import PageBox from './PageBox';
import PageOutline from './PageOutline';
import type { PageFocus, TapTarget } from './pageTypes';

interface Props {
  focus: PageFocus | null;
  pendingTarget: TapTarget | null;
}

/** Marks the box that was just tapped, the box being followed, and a highlighted target. */
export default function PageFocusMarks({ focus, pendingTarget }: Props): ReactElement {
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
