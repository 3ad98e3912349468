import { visitBoard, visitDepartment, visitNewBoard } from './boardScenarios';
import { visitChecklist } from './checklistScenarios';
import { visitClosing } from './closingScenarios';
import { visitCopyForward } from './copyForwardScenarios';
import { visitEntryLog, visitFieldList } from './fieldListScenarios';
import { visitIncidentFile } from './incidentFileScenarios';
import {
  visitIncidentDetail,
  visitIncidentList,
  visitLongestText,
  visitRestoredDraft,
} from './incidentScenarios';
import { visitAlerts, visitMayday } from './maydayScenarios';
import { visitDamagedPeriod, visitRecovery } from './recoveryScenarios';
import { visitLibraryAndAbout, visitSearch } from './referenceScenarios';
import { visitRollCall } from './rollCallScenarios';
import { visitShareChoices, visitShareSheets } from './shareScenarios';
import { visitRelief, visitTimeline } from './timelineScenarios';
import { visitCanvas, visitSketch, visitTruncatedMatch } from './worksheetScenarios';

/** The screenshots and the accessibility test both cover every state that these reach. */
export const SCENARIOS = {
  incidents: visitIncidentList,
  detail: visitIncidentDetail,
  'longest-text': visitLongestText,
  'restored-draft': visitRestoredDraft,
  'new-board': visitNewBoard,
  board: visitBoard,
  department: visitDepartment,
  mayday: visitMayday,
  alerts: visitAlerts,
  canvas: visitCanvas,
  'truncated-match': visitTruncatedMatch,
  'field-list': visitFieldList,
  'entry-log': visitEntryLog,
  copy: visitCopyForward,
  sketch: visitSketch,
  'roll-call': visitRollCall,
  checklist: visitChecklist,
  timeline: visitTimeline,
  relief: visitRelief,
  search: visitSearch,
  library: visitLibraryAndAbout,
  'incident-file': visitIncidentFile,
  share: visitShareSheets,
  'share-choices': visitShareChoices,
  closing: visitClosing,
  recovery: visitRecovery,
  'damaged-period': visitDamagedPeriod,
};
