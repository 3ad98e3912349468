import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import FormTopBar from '../../components/period/FormTopBar';
import IconButton from '../../components/ui/IconButton';
import Segments from '../../components/ui/Segments';
import { useLayout } from '../../hooks/useLayout';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import MaydayButton from './MaydayButton';
import { getModeOptions, type WorksheetControlProps } from './worksheetControls';

export default function WorksheetTopBar(props: WorksheetControlProps): ReactElement {
  const { template, onMayday } = props;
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
              options={getModeOptions(template.code)}
              value={props.mode}
              onChange={props.onModeChange}
            />
          </View>
          {isShareBesideTabs && <View style={styles.share}>{shareButton}</View>}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabRow: { flexDirection: 'row' },
  share: { marginLeft: -spacing.sm, marginRight: spacing.lg },
});
