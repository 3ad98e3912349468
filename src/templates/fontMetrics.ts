import characterWidths from '../assets/forms/characterWidths.json';
import type { FontMetrics } from '../domain/text/fontMetrics';

/** Lato Regular, the font of entered text on the screen and in PDFs. */
export const FONT_METRICS: FontMetrics = new Map(Object.entries(characterWidths));
