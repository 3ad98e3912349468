import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import FormTopBar from '../../components/period/FormTopBar';
import IconButton from '../../components/ui/IconButton';
import Segments from '../../components/ui/Segments';
import { useLayout } from '../../hooks/useLayout';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import CopyButton from './copyForward/CopyButton';
import MaydayButton from './MaydayButton';
import { getModeOptions, type WorksheetControlProps } from './worksheetControls';

export default function WorksheetTopBar(props: WorksheetControlProps): ReactElement {
  const { template, copyAction, onMayday } = props;
  const modeOptions = getModeOptions(template.code);
  // In a narrow window two trailing buttons leave the title no room.
  const isShareBesideTabs = useLayout().isNarrow && onMayday !== undefined;
  const shareButton = <IconButton icon="share" label="Share" onPress={props.onShare} />;

  return (
    <>
      <FormTopBar periodId={props.periodId} title={template.shortTitle} onBack={props.onBack}>
        {onMayday && <MaydayButton onPress={onMayday} />}
        {!isShareBesideTabs && shareButton}
      </FormTopBar>
      {!props.isEditing && (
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
          {isShareBesideTabs && <View style={styles.besideTabs}>{shareButton}</View>}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabRow: { flexDirection: 'row' },
  besideTabs: { marginLeft: -spacing.sm, marginRight: spacing.lg },
});
