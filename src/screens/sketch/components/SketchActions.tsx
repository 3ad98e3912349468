import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ConfirmDialog, IconButton } from '../../../components/ui';
import { commonStyles } from '../../../theme/commonStyles';
import { radius, sizes, spacing } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import type { SketchTools } from '../useSketchTools';
import type { StrokeHistory } from '../useStrokeHistory';

interface Props {
  tools: SketchTools;
  history: StrokeHistory;
  hasStrokes: boolean;
  isVertical: boolean;
  onDone: () => void;
}

export default function SketchActions(props: Props): ReactElement {
  const { tools, history, hasStrokes, isVertical, onDone } = props;
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  return (
    <View style={isVertical ? styles.column : styles.row}>
      <IconButton
        icon="trash"
        label="Clear"
        isDisabled={!hasStrokes}
        onPress={() => setIsConfirmingClear(true)}
      />
      <IconButton
        icon="eraser"
        label="Eraser"
        isSelected={tools.tool === 'eraser'}
        onPress={() => tools.toggleTool('eraser')}
      />
      <IconButton
        icon="undo"
        label="Undo"
        isRepeatable
        isDisabled={!history.canUndo}
        onPress={history.undoEdit}
      />
      <IconButton
        icon="redo"
        label="Redo"
        isRepeatable
        isDisabled={!history.canRedo}
        onPress={history.redoEdit}
      />
      <Button
        label="Done"
        isCompact
        maxFontScale={MAX_BAR_FONT_SCALE}
        onPress={onDone}
        style={[styles.done, !isVertical && commonStyles.fill]}
      />
      {isConfirmingClear && (
        <ConfirmDialog
          title="Clear the sketch?"
          message="Every stroke will be removed. Undo brings them back until you leave the sketch."
          confirmLabel="Clear"
          onConfirm={() => history.editStrokes(() => [])}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { alignItems: 'center', gap: spacing.sm },
  done: { minHeight: sizes.mainButton, borderRadius: radius.button },
});
