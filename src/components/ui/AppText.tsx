import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/themes';
import { MAX_FONT_SCALE, typography, type TextVariant } from '../../theme/typography';
import { createThemedStyles } from '../../theme/useTheme';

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
  const colorStyles = useColorStyles();
  return (
    <Text
      {...textProps}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles[variant], colorStyles[color], style]}
    />
  );
}

export default memo(AppText);

const styles = StyleSheet.create(typography);

const useColorStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
