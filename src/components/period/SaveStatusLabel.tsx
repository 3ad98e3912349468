import type { ReactElement } from 'react';
import type { SaveStatus } from '../../storage/writeQueue';
import { useSaveStatus } from '../../hooks/useSaveStatus';
import type { ColorName } from '../../theme/themes';
import BarCaption from '../ui/BarCaption';

const STATUS_LABELS: Record<SaveStatus, { text: string; color: ColorName }> = {
  saving: { text: 'Saving', color: 'textSecondary' },
  saved: { text: 'Saved', color: 'success' },
  notSaved: { text: 'Not saved', color: 'danger' },
};

export default function SaveStatusLabel(): ReactElement {
  const { text, color } = STATUS_LABELS[useSaveStatus()];
  return <BarCaption color={color}>{text}</BarCaption>;
}
