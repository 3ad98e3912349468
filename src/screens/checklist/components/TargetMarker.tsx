import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Highlight } from '../../../components/ui';
import { radius, spacing } from '../../../theme/metrics';

interface Props {
  /** Called after the first layout only, so that a later edit does not scroll the list. */
  onFirstLayout: (marker: View) => void;
}

/** Highlights the row that a search result opened, and reports where it is. */
export default function TargetMarker({ onFirstLayout }: Props): ReactElement {
  const markerRef = useRef<View>(null);
  const hasReportedRef = useRef(false);

  function reportLayout(): void {
    if (markerRef.current && !hasReportedRef.current) {
      hasReportedRef.current = true;
      onFirstLayout(markerRef.current);
    }
  }

  return (
    <View ref={markerRef} onLayout={reportLayout} style={styles.marker}>
      <Highlight borderRadius={radius.field} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -spacing.sm,
    right: -spacing.sm,
    pointerEvents: 'none',
  },
});
