import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui';
import { useLayout } from '../../../hooks/useLayout';
import { getGridCellStyle, gridStyles } from '../../../theme/gridStyles';
import { spacing } from '../../../theme/metrics';

interface Props<Choice> {
  choices: readonly Choice[];
  /** At the standard text size. */
  columnCount: number;
  selectedChoice?: Choice | null;
  getLabel?: (choice: Choice) => string;
  onChoose: (choice: Choice) => void;
}

/** Large buttons, each of which completes its sheet in one tap. */
export default function ChoiceGrid<Choice extends string | number>(
  props: Props<Choice>,
): ReactElement {
  const { choices, columnCount, selectedChoice, getLabel = String, onChoose } = props;
  const { fontScale } = useLayout();
  const cellStyle = getGridCellStyle(Math.max(1, Math.round(columnCount / Math.max(1, fontScale))));
  return (
    <View style={[gridStyles.rows, styles.grid]}>
      {choices.map(choice => (
        <View key={choice} style={cellStyle}>
          <Button
            label={getLabel(choice)}
            variant={choice === selectedChoice ? 'primary' : 'tinted'}
            onPress={() => onChoose(choice)}
            style={styles.button}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the padding of the outer cells.
  grid: { marginHorizontal: -spacing.md / 2, marginBottom: -spacing.md },
  button: { flexGrow: 1, minHeight: 64, paddingHorizontal: spacing.sm },
});
