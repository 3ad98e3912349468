import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/themes';
import { MAX_FONT_SCALE, typography, type TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

function AppText(props: Props): ReactElement {
  const {
    variant = 'body',
    color = 'text',
    maxFontSizeMultiplier = MAX_FONT_SCALE,
    style,
    ...textProps
  } = props;
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles[variant], { color: colors[color] }, style]}
    />
  );
}

export default memo(AppText);

const styles = StyleSheet.create(typography);
