import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { PAPER_COLORS } from '../../domain/formModel/paper';
import type { ZoomTransform } from '../zoomTransform';
import { LAYOUT_SCALE, LAYOUT_SIZE } from './pageLayout';

interface Props {
  label: string;
  isLoading: boolean;
  transform: SharedValue<ZoomTransform>;
  onOpenList?: () => void;
  children: ReactNode;
}

/**
 * The sheet of paper. To a screen reader it is one image whose action opens the list; without an
 * action, activating it would send a tap to whichever box is at its center.
 */
export default function PageSurface(props: Props): ReactElement {
  const { label, isLoading, transform, onOpenList, children } = props;

  const transformStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    const ratio = scale / LAYOUT_SCALE;
    // A view scales about its center; the second terms move that origin to its top left corner.
    return {
      transform: [
        { translateX: x + (LAYOUT_SIZE.width * (ratio - 1)) / 2 },
        { translateY: y + (LAYOUT_SIZE.height * (ratio - 1)) / 2 },
        { scale: ratio },
      ],
    };
  });

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={label}
      aria-busy={isLoading}
      accessibilityHint={onOpenList && 'Opens this form as a list that you can read and fill in'}
      accessibilityActions={onOpenList && [{ name: 'activate' }]}
      onAccessibilityAction={onOpenList}
      onAccessibilityTap={onOpenList}
      style={[styles.paper, transformStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  paper: {
    ...LAYOUT_SIZE,
    position: 'absolute',
    pointerEvents: 'box-only',
    backgroundColor: PAPER_COLORS.page,
    outlineColor: PAPER_COLORS.grid,
    outlineStyle: 'solid',
    outlineWidth: LAYOUT_SCALE,
  },
});
