import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { ScreenRow } from '../ui';
import StatusButton from './StatusButton';
import { LogButton, MaydayButton } from './StripButtons';

interface Props {
  incidentId: string;
  /** Omits the row around the strip, for use in a top bar. */
  isInline?: boolean;
  /** False where the top bar already has a Log tab. */
  hasLogButton?: boolean;
}

/** The incident's most urgent item, with Log and Mayday. */
function StatusStrip(props: Props): ReactElement {
  const { incidentId, isInline, hasLogButton = true } = props;
  const strip = (
    <View style={[styles.strip, isInline && styles.inline]}>
      <StatusButton incidentId={incidentId} isCompact={isInline} />
      {hasLogButton && <LogButton incidentId={incidentId} />}
      <MaydayButton incidentId={incidentId} />
    </View>
  );
  return isInline ? strip : <ScreenRow>{strip}</ScreenRow>;
}

export default memo(StatusStrip);

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.sm },
  // The bar's title has a flex of 1.
  inline: { flex: 1.7 },
});
