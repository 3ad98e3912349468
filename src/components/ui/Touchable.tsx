import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../../theme/metrics';

interface Props extends PressableProps {
  /** Makes the button a toggle. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function Touchable({ isSelected, style, ...pressableProps }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      // ARIA calls a toggle's state "pressed"; iOS and Android call it "selected".
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      {...pressableProps}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.6 },
});
