import { PAPER_COLORS } from '../../src/domain/formModel/paper';
import type { FontWeight } from '../fonts';

export interface TextStyle {
  weight: FontWeight;
  size: number;
  color: string;
  letterSpacing?: number;
}

export const TEXT_STYLES = {
  formCode: { weight: 'Black', size: 12, color: PAPER_COLORS.page },
  formTitle: { weight: 'Black', size: 14, color: PAPER_COLORS.text },
  notice: { weight: 'Bold', size: 8, color: PAPER_COLORS.warning },
  sectionTitle: { weight: 'Black', size: 8, color: PAPER_COLORS.heading, letterSpacing: 0.4 },
  label: { weight: 'Bold', size: 7, color: PAPER_COLORS.label },
  prompt: { weight: 'Regular', size: 7.5, color: PAPER_COLORS.label },
  footer: { weight: 'Regular', size: 7, color: PAPER_COLORS.label },
  option: { weight: 'Regular', size: 8, color: PAPER_COLORS.text },
  rowNumber: { weight: 'Regular', size: 7, color: PAPER_COLORS.label },
  rowHeading: { weight: 'Bold', size: 8, color: PAPER_COLORS.label },
  body: { weight: 'Regular', size: 8.5, color: PAPER_COLORS.text },
  task: { weight: 'Regular', size: 10.5, color: PAPER_COLORS.text },
} satisfies Record<string, TextStyle>;
