import type { IconName } from '../../components/icons/iconPaths';
import type { WorksheetCode, WorksheetTemplate } from '../../domain/template';
import type { CopyAction } from './copyForward/useCopyForward';
import type { ViewMode } from './viewMode';

interface ModeOption {
  value: ViewMode;
  label: string;
  icon: IconName;
}

/** Shared by the top bar and by the floating buttons that replace it in landscape. */
export interface WorksheetControlProps {
  periodId: string;
  template: WorksheetTemplate;
  mode: ViewMode;
  isEditing: boolean;
  copyAction: CopyAction | undefined;
  onModeChange: (mode: ViewMode) => void;
  onBack: () => void;
  onShare: () => void;
  onEditPeriod: () => void;
  /** Undefined on a worksheet without a Mayday section. */
  onMayday: (() => void) | undefined;
}

const MODE_OPTIONS: ModeOption[] = [
  { value: 'form', label: 'Form', icon: 'document' },
  { value: 'fieldList', label: 'Field list', icon: 'list' },
  { value: 'rollCall', label: 'Roll call', icon: 'users' },
];

export function getModeOptions(templateCode: WorksheetCode): ModeOption[] {
  return MODE_OPTIONS.filter(({ value }) => value !== 'rollCall' || templateCode === 'PAR');
}
