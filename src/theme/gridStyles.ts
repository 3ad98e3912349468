import { StyleSheet, type ViewStyle } from 'react-native';
import { spacing } from './metrics';

const HALF_GAP = spacing.md / 2;

/** With each cell's own padding, `gutters` adds up to the screen's gutter. */
export const gridStyles = StyleSheet.create({
  gutters: { paddingHorizontal: spacing.lg - HALF_GAP },
  rows: { flexDirection: 'row', flexWrap: 'wrap' },
});

export function getGridCellStyle(columnCount: number): ViewStyle {
  // Rounding down keeps floating-point error from wrapping a row's last cell.
  const percent = Math.floor(10_000 / columnCount) / 100;
  return { width: `${percent}%`, paddingHorizontal: HALF_GAP, paddingBottom: spacing.md };
}
