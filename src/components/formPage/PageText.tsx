import { memo, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, Text } from 'react-native';
import type { Rect } from '../../domain/formModel/geometry';
import { PAPER_COLORS } from '../../domain/formModel/paper';
import { fitText, type TextLine } from '../../domain/text/fitText';
import { FONT_METRICS } from '../../templates/fontMetrics';
import { fonts } from '../../theme/typography';
import { LAYOUT_SCALE } from './pageLayout';

/** Lato's ascent and line height, as fractions of the font size. */
const FONT_ASCENT = 0.987;
const FONT_LINE_HEIGHT = 1.2;

interface Props {
  text: string;
  /** A TemplateField also supplies its alignment. */
  box: Rect;
  color?: string;
}

/** Text with the size and line breaks that the PDF gives it. */
function PageText({ text, box, color = PAPER_COLORS.entry }: Props): ReactElement[] {
  const { fontSize, lines, continuationMark } = fitText(text, box, FONT_METRICS);
  // Android rounds a font size up to whole pixels, which would push a full line out of its box.
  const layoutFontSize = Math.floor(fontSize * LAYOUT_SCALE * PixelRatio.get()) / PixelRatio.get();

  function renderLine(line: TextLine, lineIndex: number): ReactElement {
    const lineStyle = {
      color: line === continuationMark ? PAPER_COLORS.warning : color,
      left: line.x * LAYOUT_SCALE,
      top: line.baseline * LAYOUT_SCALE - layoutFontSize * FONT_ASCENT,
      fontSize: layoutFontSize,
      lineHeight: layoutFontSize * FONT_LINE_HEIGHT,
    };
    return (
      <Text
        key={lineIndex}
        allowFontScaling={false}
        selectable={false}
        style={[styles.line, lineStyle]}
      >
        {line.text}
      </Text>
    );
  }

  return lines.concat(continuationMark ?? []).map(renderLine);
}

export default memo(PageText);

const styles = StyleSheet.create({
  line: { position: 'absolute', fontFamily: fonts.regular, includeFontPadding: false },
});
