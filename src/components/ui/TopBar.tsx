import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import AppText from './AppText';
import IconButton from './IconButton';

const BACK_BUTTONS = {
  back: { icon: 'chevronLeft', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

interface Props {
  title: string;
  subtitle?: ReactNode;
  onBack: () => void;
  backKind?: keyof typeof BACK_BUTTONS;
  /** Trailing icon buttons. */
  children?: ReactNode;
}

export default function TopBar(props: Props): ReactElement {
  const { title, subtitle, onBack, backKind = 'back', children } = props;
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };
  return (
    <View style={styles.bar}>
      <IconButton {...BACK_BUTTONS[backKind]} onPress={onBack} />
      <View style={styles.titles}>
        <AppText role="heading" variant="title" {...lineProps}>
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText variant="caption" color="textSecondary" {...lineProps}>
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1, paddingLeft: spacing.xs },
});
