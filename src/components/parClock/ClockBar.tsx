import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Countdown } from '../../domain/rollCall/parClock';
import { commonStyles } from '../../theme/commonStyles';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, sizes, spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/themes';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import Icon from '../icons/Icon';
import { AppText, ScreenRow, Touchable } from '../ui';

const TEXT_COLORS: Record<Countdown['phase'], ColorName> = {
  running: 'accent',
  lastMinute: 'warning',
  overdue: 'onFill',
};

interface Props extends Countdown {
  onPress: (() => void) | undefined;
}

/** Always one line high, so that a new minute moves nothing beneath it. */
export default function ClockBar({ phase, text, onPress }: Props): ReactElement {
  const styles = useStyles();
  const color = TEXT_COLORS[phase];
  const barStyle = [styles.bar, styles[phase]];
  const content = (
    <>
      <Icon name={phase === 'running' ? 'clock' : 'alert'} size={20} color={color} />
      <AppText
        variant="subheading"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={commonStyles.fill}
      >
        {text}
      </AppText>
    </>
  );

  return (
    <ScreenRow>
      {onPress ? (
        <Touchable accessibilityHint="Opens the roll call" onPress={onPress} style={barStyle}>
          {content}
          <Icon name="chevronRight" size={18} color={color} />
        </Touchable>
      ) : (
        <View accessible role="timer" style={barStyle}>
          {content}
        </View>
      )}
    </ScreenRow>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.button,
  },
  running: { borderColor: tones.accent.border, backgroundColor: colors.accentTint },
  lastMinute: { borderColor: colors.warning, backgroundColor: colors.warningTint },
  overdue: { borderColor: colors.dangerFill, backgroundColor: colors.dangerFill },
}));
