import { useLayoutEffect, useRef, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../../theme/metrics';
import { useDoubleTapGuard } from './DoubleTapGuard';

interface Props extends PressableProps {
  onPress: () => void;
  /** Counts every tap of a quick series, as a stepper does. Otherwise a double tap is one press. */
  isRepeatable?: boolean;
  /** Makes the button a toggle. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function Touchable(props: Props): ReactElement {
  const { onPress, isRepeatable, isSelected, style, ...pressableProps } = props;
  const guardTap = useDoubleTapGuard();
  // A repeated tap calls the latest `onPress`, unless the control is now disabled or unmounted.
  const repeatHandlerRef = useRef<(() => void) | null>(null);
  const repeatHandler = isRepeatable && !props.disabled ? onPress : null;

  useLayoutEffect(() => {
    repeatHandlerRef.current = repeatHandler;
    return () => {
      repeatHandlerRef.current = null;
    };
  }, [repeatHandler]);

  function handlePress(): void {
    guardTap(() => repeatHandlerRef.current?.());
    onPress();
  }

  return (
    <Pressable
      role="button"
      // ARIA calls a toggle's state "pressed"; iOS and Android call it "selected".
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.6 },
});
