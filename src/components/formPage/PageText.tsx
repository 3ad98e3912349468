import { memo, useMemo, type ReactElement } from 'react';
import type { Rect } from '../../domain/formModel/geometry';
import { PAPER_COLORS } from '../../domain/formModel/paper';
import { fitText } from '../../domain/text/fitText';
import { FONT_METRICS } from '../../templates/fontMetrics';
import PageTextLine from './PageTextLine';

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
