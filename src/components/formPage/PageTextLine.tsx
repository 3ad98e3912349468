import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, Text } from 'react-native';
import type { TextLine } from '../../domain/text/fitText';
import { fonts } from '../../theme/typography';
import { LAYOUT_SCALE } from './pageLayout';

/** Lato's ascent and line height, as fractions of the font size. */
const FONT_ASCENT = 0.987;
const FONT_LINE_HEIGHT = 1.2;

interface Props {
  line: TextLine;
  /** In PDF points. */
  fontSize: number;
  color: string;
}

export default function PageTextLine({ line, fontSize, color }: Props): ReactElement {
  // Android rounds a font size up to whole pixels, which would push a full line out of its box.
  const layoutFontSize = Math.floor(fontSize * LAYOUT_SCALE * PixelRatio.get()) / PixelRatio.get();
  const lineStyle = {
    color,
    left: line.x * LAYOUT_SCALE,
    top: line.baseline * LAYOUT_SCALE - layoutFontSize * FONT_ASCENT,
    fontSize: layoutFontSize,
    lineHeight: layoutFontSize * FONT_LINE_HEIGHT,
  };

  return (
    <Text allowFontScaling={false} selectable={false} style={[styles.line, lineStyle]}>
      {line.text}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', fontFamily: fonts.regular, includeFontPadding: false },
});
