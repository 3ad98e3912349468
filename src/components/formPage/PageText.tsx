import { memo, useMemo, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, Text } from 'react-native';
import type { Rect } from '../../domain/formModel/geometry';
import { PAPER_COLORS } from '../../domain/formModel/paper';
import { fitText, type TextLine } from '../../domain/text/fitText';
import { FONT_METRICS } from '../../templates/fontMetrics';
import { fonts } from '../../theme/typography';
import { LAYOUT_SCALE } from './pageLayout';

interface Props {
  text: string;
  /** A TemplateField also supplies its alignment. */
  box: Rect;
  color?: string;
}

/** Text with the size and line breaks that the PDF gives it. */
function PageText({ text, box, color = PAPER_COLORS.entry }: Props): ReactElement {
  const { fontSize, lines, continuationMark } = useMemo(
    () => fitText(text, box, FONT_METRICS),
    [text, box],
  );

  return (
    <>
      {lines.map((line, lineIndex) => (
        <PageTextLine key={lineIndex} line={line} fontSize={fontSize} color={color} />
      ))}
      {continuationMark && (
        <PageTextLine line={continuationMark} fontSize={fontSize} color={PAPER_COLORS.warning} />
      )}
    </>
  );
}

export default memo(PageText);

/** Lato's ascent and line height, as fractions of the font size. */
const FONT_ASCENT = 0.987;
const FONT_LINE_HEIGHT = 1.2;

interface LineProps {
  line: TextLine;
  /** In PDF points. */
  fontSize: number;
  color: string;
}

function PageTextLine({ line, fontSize, color }: LineProps): ReactElement {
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
