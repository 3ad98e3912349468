import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import LogSheet from '../../../components/log/LogSheet';
import ParReasonSheet from '../../../components/rollCall/ParReasonSheet';
import { useStatusNavigation } from '../../../components/status/useStatusNavigation';
import { Button, showToast } from '../../../components/ui';
import { useParControls, type BoardProps } from '../../../components/useBoardEdits';
import { useLayout } from '../../../hooks/useLayout';
import { spacing } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';

/** Log, PAR and Mayday, which are shown with every panel. */
export default function BoardActions(board: BoardProps): ReactElement {
  const { incident } = board;
  const { hasOpenRound, startError, startPar, openRollCall } = useParControls(board);
  const { openMayday } = useStatusNavigation(incident.id);
  const [sheet, setSheet] = useState<'log' | 'parReason' | null>(null);
  const { isNarrow, fontScale } = useLayout();
  const hasIcons = !isNarrow && fontScale <= 1;
  const closeSheet = (): void => setSheet(null);

  function handleParPress(): void {
    if (hasOpenRound) {
      openRollCall();
    } else if (startError) {
      showToast(startError, 'warning');
    } else {
      setSheet('parReason');
    }
  }

  return (
    <View style={styles.row}>
      <Button
        label="Log"
        icon={hasIcons ? 'pencil' : undefined}
        variant="secondary"
        maxFontScale={MAX_BAR_FONT_SCALE}
        onPress={() => setSheet('log')}
        style={styles.button}
      />
      <Button
        label={hasOpenRound ? 'Open PAR' : 'Start PAR'}
        icon={hasIcons ? 'users' : undefined}
        maxFontScale={MAX_BAR_FONT_SCALE}
        onPress={handleParPress}
        style={styles.button}
      />
      {!incident.closedAt && (
        <Button
          label="Mayday"
          icon={hasIcons ? 'alert' : undefined}
          variant="danger"
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={openMayday}
          style={styles.button}
        />
      )}
      {sheet === 'log' && <LogSheet incidentId={incident.id} onClose={closeSheet} />}
      {sheet === 'parReason' && (
        <ParReasonSheet
          onChoose={trigger => {
            closeSheet();
            startPar(trigger);
          }}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
