import type { ComponentProps, ReactElement } from 'react';
import type { FormCode } from '../../domain/formModel/template';
import IconTile from './IconTile';

const FORM_TILES: Record<FormCode, ComponentProps<typeof IconTile>> = {
  'CW-A': { icon: 'alert' },
  'CW-F': { icon: 'flame', tone: 'danger' },
  'CW-H': { icon: 'hazmat', tone: 'warning' },
  'CW-L': { icon: 'shield' },
  'CW-M': { icon: 'medical', tone: 'success' },
  'CS-P': { icon: 'megaphone' },
  'CS-L': { icon: 'link' },
  'CS-S': { icon: 'hardHat', tone: 'warning' },
  'CA-1': { icon: 'gauge' },
  PAR: { icon: 'users', tone: 'success' },
  IC: { text: 'IC' },
  PIO: { text: 'PIO' },
  LNO: { text: 'LNO' },
  SOFR: { text: 'SOFR' },
};

interface Props {
  formCode: FormCode;
  size?: number;
}

export default function FormIcon({ formCode, size }: Props): ReactElement {
  return <IconTile {...FORM_TILES[formCode]} size={size} />;
}
