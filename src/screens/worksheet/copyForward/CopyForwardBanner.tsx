import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Banner from '../../../components/ui/Banner';
import IconButton from '../../../components/ui/IconButton';
import ScreenBanner from '../../../components/ui/ScreenBanner';
import type { WorksheetPatch } from '../../../domain/copyForward';
import type { WorksheetCode } from '../../../domain/template';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { copySections, undoCopy, type CopySource } from '../../../redux/copyForward/thunks';
import { useAppDispatch } from '../../../redux/hooks';
import { commonStyles } from '../../../theme/commonStyles';
import { spacing } from '../../../theme/metrics';
import CopyForwardSheet from './CopyForwardSheet';
import { useCopySource } from './useCopySource';

interface Props {
  periodId: string;
  templateCode: WorksheetCode;
}

/** Renders nothing unless there is something to copy or undo, or a failed read to retry. */
export default function CopyForwardBanner({ periodId, templateCode }: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const { source, retryRead } = useCopySource(periodId, templateCode);
  const [isChoosing, setIsChoosing] = useState(false);
  const [copy, setCopy] = useState<{ periodIndex: number; patch: WorksheetPatch } | null>(null);

  // The second tap of a double tap would copy nothing, and leave nothing to undo.
  const { runAction: copyFrom } = useAsyncAction((chosenSource: CopySource) => {
    const patch = dispatch(copySections(periodId, templateCode, chosenSource));
    setCopy({ periodIndex: chosenSource.periodIndex, patch });
    setIsChoosing(false);
  });

  function undoPatch(patch: WorksheetPatch): void {
    dispatch(undoCopy(periodId, templateCode, patch));
    setCopy(null);
  }

  if (copy) {
    return (
      <View style={[commonStyles.column, commonStyles.screenRow, styles.row]}>
        <Banner
          tone="success"
          icon="check"
          title={`OP ${copy.periodIndex} copied`}
          action={{ label: 'Undo', onPress: () => undoPatch(copy.patch) }}
          style={commonStyles.fill}
        />
        <IconButton icon="close" label="Dismiss" onPress={() => setCopy(null)} />
      </View>
    );
  }
  if (source === 'failed') {
    return (
      <ScreenBanner
        tone="warning"
        icon="alert"
        title="Could not read earlier OPs"
        action={{ label: 'Retry', onPress: retryRead }}
      />
    );
  }
  return (
    source && (
      <>
        <ScreenBanner
          tone="accent"
          icon="copy"
          title={`Copy from OP ${source.periodIndex}`}
          onPress={() => setIsChoosing(true)}
        />
        {isChoosing && (
          <CopyForwardSheet
            source={source}
            onCopy={copyFrom}
            onClose={() => setIsChoosing(false)}
          />
        )}
      </>
    )
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
