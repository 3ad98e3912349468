import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import KindTiles from '../../../components/KindTiles';
import { SectionLabel, showToast } from '../../../components/ui';
import type { IncidentKind } from '../../../domain/incident/incident';
import { createId } from '../../../domain/utils/id';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { AppNavigation } from '../../../navigation/routes';
import { startIncident } from '../../../redux/board/thunks';
import { useAppDispatch } from '../../../redux/hooks';
import { logError } from '../../../services/errorLog';
import { spacing } from '../../../theme/metrics';

/** One tap creates an incident and opens its Board, with Incident Detail beneath it. */
export default function StartNow(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<AppNavigation>();
  // Kept until an incident opens, so that a tap after a failure creates no second one.
  const pendingIdRef = useRef<string | null>(null);
  const { runAction } = useAsyncAction(async (kind: IncidentKind) => {
    const incidentId = (pendingIdRef.current ??= createId());
    try {
      await dispatch(startIncident(incidentId, kind));
    } catch (error) {
      logError('startIncident', error);
      showToast('Could not start the incident. Free up space and try again.', 'danger');
      return;
    }
    pendingIdRef.current = null;
    navigation.navigate('IncidentDetail', { incidentId });
    navigation.navigate('Board', { incidentId });
  });

  return (
    <View style={styles.section}>
      <SectionLabel hint="Name it later">Start now</SectionLabel>
      <KindTiles onChoose={runAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
