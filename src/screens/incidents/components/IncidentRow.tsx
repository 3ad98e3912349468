import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { IncidentSummary } from '../../../domain/incident';
import DeleteAction from './DeleteAction';
import IncidentTile from './IncidentTile';

interface Props {
  incident: IncidentSummary;
  nowMs: number;
  /** Whether a swiped card must be clipped, so that it does not cover the card beside it. */
  hasLeftNeighbor: boolean;
  onOpen: (incidentId: string) => void;
  onDelete: (incident: IncidentSummary) => void;
}

function IncidentRow({ incident, nowMs, hasLeftNeighbor, onOpen, onDelete }: Props): ReactElement {
  const [isSwiped, setIsSwiped] = useState(false);

  function openIncident(): void {
    if (!isSwiped) {
      onOpen(incident.id);
    }
  }

  return (
    <Swipeable
      overshootRight={false}
      containerStyle={[styles.stretched, !(isSwiped && hasLeftNeighbor) && styles.unclipped]}
      childrenContainerStyle={styles.stretched}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={(_progress, _translation, swipeable) => (
        <DeleteAction
          isRevealed={isSwiped}
          onPress={() => {
            swipeable.close();
            onDelete(incident);
          }}
        />
      )}
    >
      <IncidentTile
        incident={incident}
        nowMs={nowMs}
        onOpen={openIncident}
        onDelete={() => onDelete(incident)}
      />
    </Swipeable>
  );
}

export default memo(IncidentRow);

const styles = StyleSheet.create({
  stretched: { flexGrow: 1 },
  unclipped: { overflow: 'visible' },
});
