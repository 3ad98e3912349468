import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../theme/commonStyles';
import { spacing } from '../theme/metrics';
import { AppText, CheckboxMark, Touchable } from './ui';

interface Props {
  title: string;
  caption: string;
  isChecked: boolean;
  onToggle: () => void;
}

export default function CheckboxRow({ title, caption, isChecked, onToggle }: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={`${title}, ${caption}`}
      aria-checked={isChecked}
      onPress={onToggle}
      style={styles.row}
    >
      <CheckboxMark isChecked={isChecked} />
      <View style={commonStyles.fill}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});
