import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  cubicBezier,
  useReducedMotion,
  type CSSAnimationProperties,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackPress } from '../../hooks/useBackPress';
import { useBottomInset } from '../../hooks/useKeyboardInset';
import { radius, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { useDoubleTapGuard } from './DoubleTapGuard';
import { Portal } from './OverlayHost';
import { hideEarlierToast } from './toast';

const FADE_IN: CSSAnimationProperties = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: 240,
  animationTimingFunction: cubicBezier(0.33, 1, 0.68, 1),
};

const SLIDE_IN: CSSAnimationProperties = {
  ...FADE_IN,
  animationName: {
    from: { transform: [{ translateY: 32 }] },
    to: { transform: [{ translateY: 0 }] },
  },
};

interface Props {
  role: 'dialog' | 'alertdialog';
  /** The accessible name. */
  label: string;
  /** Otherwise the panel is attached to the bottom edge. */
  isCentered: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A modal panel, shown while it is mounted. */
export default function Overlay(props: Props): ReactElement {
  useBackPress(true, props.onClose);
  useEffect(hideEarlierToast, []);

  return (
    <Portal>
      <OverlayPanel {...props} />
    </Portal>
  );
}

function OverlayPanel(props: Props): ReactElement {
  const { role, label, isCentered, onClose, children } = props;
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const bottomInset = useBottomInset();
  const guardTap = useDoubleTapGuard();
  const isAnimated = !useReducedMotion();

  function handleScrimPress(): void {
    guardTap();
    onClose();
  }

  return (
    <View style={[styles.layer, isCentered && styles.centeredLayer, { paddingTop }]}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, isAnimated && FADE_IN]}>
        <Pressable tabIndex={-1} onPress={handleScrimPress} style={styles.scrim} />
      </Animated.View>
      <Animated.View
        role={role}
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isCentered
            ? { marginBottom: bottomInset + spacing.sm }
            : [styles.attachedPanel, { paddingBottom: bottomInset }],
          isAnimated && SLIDE_IN,
        ]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  layer: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  centeredLayer: { justifyContent: 'center', paddingHorizontal: spacing.xl },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  attachedPanel: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));
