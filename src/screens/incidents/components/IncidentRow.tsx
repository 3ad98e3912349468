import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Icon from '../../../components/icons/Icon';
import { AppText, Touchable } from '../../../components/ui';
import type { IncidentSummary } from '../../../domain/incident/incident';
import { radius, spacing } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import { createThemedStyles } from '../../../theme/useTheme';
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
  const styles = useStyles();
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

interface DeleteActionProps {
  isRevealed: boolean;
  onPress: () => void;
}

/** Keeps its width while hidden, because the swipe measures it before it is revealed. */
function DeleteAction({ isRevealed, onPress }: DeleteActionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.deleteSlot}>
      {isRevealed && (
        <Touchable onPress={onPress} style={styles.deleteButton}>
          <Icon name="trash" color="onFill" />
          <AppText variant="subheading" color="onFill" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            Delete
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stretched: { flexGrow: 1 },
  unclipped: { overflow: 'visible' },
  deleteSlot: { width: 96, paddingLeft: spacing.sm },
  deleteButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.dangerFill,
  },
}));
