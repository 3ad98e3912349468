import type { IconName } from '../../../components/icons/iconPaths';
import type { MemberStatus } from '../../../domain/rollCall/rounds';
import type { ColorName } from '../../../theme/themes';
import { createThemedStyles } from '../../../theme/useTheme';

export const STATUS_ICONS: Record<MemberStatus, IconName> = {
  accounted: 'check',
  short: 'alert',
  unanswered: 'radio',
  unconfirmed: 'info',
};

/** For text and icons on the surfaces of `useStatusStyles`. */
export const STATUS_TEXT_COLORS: Record<MemberStatus, ColorName> = {
  accounted: 'success',
  short: 'onFill',
  unanswered: 'warning',
  unconfirmed: 'warning',
};

/** Every status has the same border width, so a change of status moves nothing. */
const borderWidth = 2;

export const useStatusStyles = createThemedStyles(({ colors, tones }) => ({
  accounted: {
    borderWidth,
    borderColor: tones.success.border,
    backgroundColor: colors.successTint,
  },
  short: { borderWidth, borderColor: colors.dangerFill, backgroundColor: colors.dangerFill },
  unanswered: { borderWidth, borderColor: colors.warning, backgroundColor: colors.warningTint },
  unconfirmed: { borderWidth, borderColor: colors.warning, backgroundColor: colors.warningTint },
}));

/** Once a round is finished, an unanswered unit is as serious as a short one. */
export function getResultAppearance(status: MemberStatus): {
  tone: 'success' | 'danger';
  icon: IconName;
} {
  return status === 'accounted'
    ? { tone: 'success', icon: 'check' }
    : { tone: 'danger', icon: 'alert' };
}
