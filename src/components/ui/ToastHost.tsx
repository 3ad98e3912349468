import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useLayout } from '../../hooks/useLayout';
import { commonStyles } from '../../theme/commonStyles';
import { radius, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import type { IconName } from '../icons/iconPaths';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';
import type { ToastAction, ToastTone } from './toast';

// A toast's action must not cover Mayday or a stamp. On a phone it is positioned below both bars,
// and on a tablet over the title.
const TOP_BAR_HEIGHT = 64;
const STATUS_STRIP_HEIGHT = 60;
const TITLE_LEFT_OFFSET = 72;
const TITLE_TOAST_WIDTH = 400;

/** The default slide crosses Mayday, and occupies Android's JavaScript thread for 45 frames. */
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const TONE_ICONS: Record<ToastTone, IconName> = {
  accent: 'info',
  success: 'check',
  warning: 'alert',
  danger: 'alert',
};

const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, text1, props }) =>
    isVisible && <ToastMessage message={text1} {...props} />,
};

export default function ToastHost(): ReactElement {
  const { isTablet, isLandscapePhone } = useLayout();
  const barsHeight = TOP_BAR_HEIGHT + (isLandscapePhone ? 0 : STATUS_STRIP_HEIGHT);
  const topOffset = useSafeAreaInsets().top + (isTablet ? spacing.xs : barsHeight);
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      topOffset={topOffset}
      animationConfig={NO_ANIMATION}
    />
  );
}

interface MessageProps {
  tone: ToastTone;
  message: string;
  action?: ToastAction;
}

function ToastMessage({ tone, message, action }: MessageProps): ReactElement {
  const styles = useStyles();
  const { isTablet } = useLayout();
  return (
    <View style={[styles.toast, isTablet && styles.titleToast]}>
      <View accessible role="alert" style={styles.message}>
        <IconTile icon={TONE_ICONS[tone]} tone={tone} size={36} />
        <AppText style={commonStyles.fill}>{message}</AppText>
      </View>
      {action && (
        <Button
          label={action.label}
          variant="tinted"
          isCompact
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
          style={styles.action}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '92%',
    maxWidth: sizes.dialog,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
    // Only the action blocks the controls beneath a toast.
    pointerEvents: 'box-none',
  },
  titleToast: { alignSelf: 'flex-start', marginLeft: TITLE_LEFT_OFFSET, width: TITLE_TOAST_WIDTH },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    pointerEvents: 'none',
  },
  action: { marginRight: spacing.sm },
}));
