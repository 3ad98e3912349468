import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { getGridCellStyle, gridStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';

/** Returns how many columns a TileGrid of `columnCount` has at the system text size. */
export function useScaledColumnCount(columnCount: number): number {
  return Math.max(1, Math.round(columnCount / Math.max(1, useLayout().fontScale)));
}

interface Props {
  /** At the standard text size. Larger text gets fewer columns. */
  columnCount: number;
  children: ReactNode;
}

/** Lays out `children` in columns of equal width. A child with `flexGrow` fills its row's height. */
export default function TileGrid({ columnCount, children }: Props): ReactElement {
  const { width } = getGridCellStyle(useScaledColumnCount(columnCount));
  return (
    <View style={[gridStyles.rows, styles.grid]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} style={[styles.cell, { width }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the padding of the outer cells.
  grid: { margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
