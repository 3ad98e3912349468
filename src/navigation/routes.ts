import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ChecklistRole, FormCode, WorksheetCode } from '../domain/formModel/template';

export type BoardTab = 'units' | 'benchmarks' | 'timeline';

export type RouteParams = {
  Incidents: undefined;
  /** Edits the incident when `incidentId` is given; otherwise creates one. */
  IncidentEditor: { incidentId?: string };
  /** Shows the incident's current period. */
  IncidentDetail: { incidentId: string };
  /** Shows the whole incident, and writes to its latest period. */
  Board: { incidentId: string; tab?: BoardTab };
  /** Shows a Mayday that is already recorded. */
  Mayday: { incidentId: string; maydayId: string };
  Worksheet: {
    periodId: string;
    templateCode: WorksheetCode;
    /** Scrolled or zoomed to, and briefly highlighted. */
    targetFieldId?: string;
    /** Set when the target is a search result. */
    searchTerms?: readonly string[];
    /** Only for the PAR worksheet. */
    opensRollCall?: boolean;
  };
  Sketch: { periodId: string; templateCode: WorksheetCode; fieldId: string };
  Checklist: {
    periodId: string;
    role: ChecklistRole;
    /** Scrolled to in the List view, and briefly highlighted. */
    targetTaskId?: string;
    /** Scrolled to in the Log view, and briefly highlighted. */
    targetLogEntryId?: string;
    /** Opens the Log view with the officer's name highlighted. */
    targetsOfficer?: boolean;
  };
  /** Without `incidentId` the scope is all incidents. */
  Search: { incidentId?: string };
  Library: undefined;
  /** `targetId` is a field or task id. */
  BlankPreview: { formCode: FormCode; targetId?: string };
  Department: undefined;
  /** `fileId` is a key of `takePendingFile`. */
  OpenFile: { fileId: string };
  RecentlyDeleted: undefined;
  About: undefined;
};

export type ScreenProps<RouteName extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  RouteName
>;

export type AppNavigation = NativeStackNavigationProp<RouteParams>;
