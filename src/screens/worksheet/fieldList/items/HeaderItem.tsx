import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/ui/AppText';
import Button from '../../../../components/ui/Button';
import { spacing } from '../../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../../theme/typography';
import { useFieldListContext } from '../FieldListContext';
import { EDIT_BUTTON_WIDTH } from '../model/itemHeight';

interface Props {
  title: string;
  prompt: string;
}

export default function HeaderItem({ title, prompt }: Props): ReactElement {
  const { onEditPeriod, onStopEditing } = useFieldListContext();

  function editPeriod(): void {
    onStopEditing();
    onEditPeriod();
  }

  return (
    <>
      <View style={styles.row}>
        <AppText variant="heading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.title}>
          {title}
        </AppText>
        <Button
          label="Edit in OP"
          variant="tinted"
          isCompact
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={editPeriod}
          style={styles.button}
        />
      </View>
      <AppText variant="caption" color="textSecondary">
        {prompt}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  title: { flex: 1, minWidth: 0 },
  button: { width: EDIT_BUTTON_WIDTH, alignSelf: 'flex-start', paddingHorizontal: 0 },
});
