import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { radius, sizes, spacing } from '../../theme/metrics';
import { getToneColorName, type Tone } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import Icon from '../icons/Icon';
import type { IconName } from '../icons/iconPaths';
import AppText from './AppText';
import { ScreenRow } from './Screen';
import Touchable from './Touchable';

/** The action wraps to its own line when the text would be narrower than this. */
const MIN_TEXT_WIDTH = 96;

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  /** Makes the whole banner a button. Not to be combined with `action`. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export default function Banner(props: Props): ReactElement {
  const { tone, icon, title, message, action, onPress, style } = props;
  const { tint, border } = useTheme().tones[tone];
  const { fontScale } = useLayout();
  const color = getToneColorName(tone);
  const bannerStyle = [styles.banner, { backgroundColor: tint, borderColor: border }, style];
  const content = (
    <>
      <Icon name={icon} size={20} color={color} />
      <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText variant="subheading" color={color}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="caption" color={color}>
            {message}
          </AppText>
        )}
      </View>
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={onPress} style={bannerStyle}>
        {content}
        <Icon name="chevronRight" size={18} color={color} />
      </Touchable>
    );
  }
  return (
    <View style={bannerStyle}>
      {content}
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="subheading" color={color} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

type ScreenBannerProps = ComponentProps<typeof Banner>;

export function ScreenBanner(props: ScreenBannerProps): ReactElement {
  return (
    <ScreenRow>
      <Banner {...props} />
    </ScreenRow>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  texts: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  action: { justifyContent: 'center', marginLeft: 'auto', paddingHorizontal: spacing.xs },
  actionLabel: { textAlign: 'center', textDecorationLine: 'underline' },
});
