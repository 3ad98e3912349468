import { StyleSheet } from 'react-native';
import { sizes, spacing } from './metrics';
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
