import { StyleSheet, type ViewStyle } from 'react-native';
import { radius, sizes, spacing } from './metrics';
import type { Theme } from './themes';
import { fonts, typography } from './typography';

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  // On Android, gesture-handler's hit test passes through a view that has no background.
  opaqueToGestures: { backgroundColor: '#00000001' },
  screenRow: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  // A `lineHeight` would shift single-line text on iOS.
  bareInput: {
    minWidth: 0,
    fontFamily: fonts.bold,
    fontSize: typography.bodyStrong.fontSize,
  },
});

/** The surface that cards and pressable tiles share. */
export function getCardStyle({ colors, shadows }: Theme): ViewStyle {
  return {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  };
}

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
