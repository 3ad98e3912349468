import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Absorbs touches just after it mounts, so a double tap cannot hit a control that just appeared. */
export default function TouchBlocker(): ReactElement | null {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, []);

  return isBlocking ? <View collapsable={false} style={styles.blocker} /> : null;
}

const styles = StyleSheet.create({
  blocker: { ...StyleSheet.absoluteFill, pointerEvents: 'box-only' },
});
