import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import FormTopBar from '../../../components/period/FormTopBar';
import StatusStrip from '../../../components/status/StatusStrip';
import { MaydayButton } from '../../../components/status/StripButtons';
import { IconButton, Segments } from '../../../components/ui';
import { isUrgentAlert } from '../../../domain/status/statusItems';
import { useLayout } from '../../../hooks/useLayout';
import { commonStyles } from '../../../theme/commonStyles';
import { spacing } from '../../../theme/metrics';
import CopyButton from '../copyForward/components/CopyButton';
import {
  getModeOptions,
  useAreRowsCollapsed,
  type WorksheetControlProps,
} from '../worksheetControls';

export default function WorksheetTopBar(props: WorksheetControlProps): ReactElement {
  const { incidentId, template, copyAction, isEditing } = props;
  const { isLandscapePhone } = useLayout();
  const areRowsCollapsed = useAreRowsCollapsed(isEditing);
  const modeOptions = getModeOptions(template.code);

  return (
    <>
      <FormTopBar
        periodId={props.periodId}
        title={template.shortTitle}
        alertFilter={areRowsCollapsed ? isUrgentAlert : undefined}
        onBack={props.onBack}
      >
        {isLandscapePhone && <StatusStrip incidentId={incidentId} isInline />}
        {areRowsCollapsed ? (
          <MaydayButton incidentId={incidentId} />
        ) : (
          <IconButton icon="share" label="Share" onPress={props.onShare} />
        )}
      </FormTopBar>
      {!isLandscapePhone && !areRowsCollapsed && <StatusStrip incidentId={incidentId} />}
      {!isEditing && (
        <View style={styles.tabRow}>
          <View style={commonStyles.fill}>
            <Segments
              label="View"
              options={modeOptions}
              value={props.mode}
              onChange={props.onModeChange}
            />
          </View>
          {copyAction && (
            <View style={styles.besideTabs}>
              <CopyButton {...copyAction} tabCount={modeOptions.length} />
            </View>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabRow: { flexDirection: 'row' },
  besideTabs: { marginLeft: -spacing.sm, marginRight: spacing.lg },
});
