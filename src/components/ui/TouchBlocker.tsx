import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../theme/commonStyles';
import { DOUBLE_TAP_TIMEOUT_MS } from './doubleTap';

/** Absorbs touches just after it mounts, so a double tap cannot hit a control that just appeared. */
export default function TouchBlocker(): ReactElement | null {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, []);

  return isBlocking ? (
    <View collapsable={false} style={[commonStyles.opaqueToGestures, styles.blocker]} />
  ) : null;
}

const styles = StyleSheet.create({
  blocker: { ...StyleSheet.absoluteFill, pointerEvents: 'box-only' },
});
