import type { IconName } from '../../components/icons/iconPaths';
import type { WorksheetCode, WorksheetTemplate } from '../../domain/formModel/template';
import { useLayout } from '../../hooks/useLayout';
import type { CopyAction } from './copyForward/useCopyForward';
import type { ViewMode } from './viewMode';

/** In dp. A shorter window has room for only one bar above the editor and the keyboard. */
const MIN_HEIGHT_WHILE_EDITING = 800;

interface ModeOption {
  value: ViewMode;
  label: string;
  icon: IconName;
}

/** Shared by the top bar and by the floating buttons that replace it in landscape. */
export interface WorksheetControlProps {
  incidentId: string;
  periodId: string;
  template: WorksheetTemplate;
  mode: ViewMode;
  isEditing: boolean;
  copyAction: CopyAction | undefined;
  onModeChange: (mode: ViewMode) => void;
  onBack: () => void;
  onShare: () => void;
  onEditPeriod: () => void;
}

const MODE_OPTIONS: ModeOption[] = [
  { value: 'form', label: 'Form', icon: 'document' },
  { value: 'fieldList', label: 'Field list', icon: 'list' },
  { value: 'rollCall', label: 'Roll call', icon: 'users' },
];

export function getModeOptions(templateCode: WorksheetCode): ModeOption[] {
  return MODE_OPTIONS.filter(({ value }) => value !== 'rollCall' || templateCode === 'PAR');
}

/** Whether the status strip and the banners are hidden, so that the editor fits. */
export function useAreRowsCollapsed(isEditing: boolean): boolean {
  const { height, isTablet } = useLayout();
  return isEditing && !isTablet && height < MIN_HEIGHT_WHILE_EDITING;
}
