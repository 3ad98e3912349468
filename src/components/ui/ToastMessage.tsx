import type { ReactElement } from 'react';
import { View } from 'react-native';
import { commonStyles } from '../../theme/commonStyles';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, sizes, spacing } from '../../theme/metrics';
import type { IconName } from '../icons/iconPaths';
import AppText from './AppText';
import IconTile from './IconTile';
import type { ToastTone } from './toast';

const TONE_ICONS: Record<ToastTone, IconName> = {
  accent: 'info',
  success: 'check',
  warning: 'alert',
  danger: 'alert',
};

interface Props {
  tone: ToastTone;
  message?: string;
}

export default function ToastMessage({ tone, message }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="alert" style={styles.toast}>
      <IconTile icon={TONE_ICONS[tone]} tone={tone} size={36} />
      <AppText style={commonStyles.fill}>{message}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '92%',
    maxWidth: sizes.dialog,
    padding: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
    // A toast never blocks the controls beneath it.
    pointerEvents: 'none',
  },
}));
