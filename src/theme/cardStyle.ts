import type { ViewStyle } from 'react-native';
import { radius } from './metrics';
import type { Theme } from './themes';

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
