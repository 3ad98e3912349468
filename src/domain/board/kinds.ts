import type { WorksheetCode } from '../formModel/template';
import type { IncidentKind, IncidentSummary } from '../incident/incident';
import { formatTime, type Timestamp } from '../time/timestamp';

/** What the Board offers for one kind of incident. */
export interface KindProfile {
  label: string;
  templateCode: WorksheetCode;
  tasks: readonly string[];
  divisions: readonly string[];
}

const KIND_PROFILES: Record<IncidentKind, KindProfile> = {
  fire: {
    label: 'Fire',
    templateCode: 'CW-F',
    tasks: ['Fire attack', 'Backup line', 'Search', 'Ventilation', 'Overhaul'],
    divisions: ['Division 1', 'Division 2', 'Roof', 'Side A', 'Side B', 'Side C', 'Side D', 'RIC'],
  },
  hazmat: {
    label: 'Hazmat',
    templateCode: 'CW-H',
    tasks: ['Recon', 'Air monitoring', 'Rescue', 'Leak control', 'Spill control'],
    divisions: [
      'Entry',
      'Backup',
      'Decon',
      'Site access',
      'Evacuation',
      'Medical',
      'Research',
      'Fire control',
    ],
  },
  police: {
    label: 'Police',
    templateCode: 'CW-L',
    tasks: ['Contact team', 'Rescue task force', 'Search', 'Security', 'Escort'],
    divisions: [
      'Hot zone',
      'Warm zone',
      'Cold zone',
      'Inner perimeter',
      'Outer perimeter',
      'CCP',
      'Reunification',
      'Investigation',
    ],
  },
  massCasualty: {
    label: 'MCI',
    templateCode: 'CW-M',
    tasks: ['Red patients', 'Yellow patients', 'Green patients', 'Litter bearers', 'Loading'],
    divisions: [
      'Triage',
      'Treatment',
      'Transport',
      'Extrication',
      'Decon',
      'Landing zone',
      'Morgue',
      'Supply',
    ],
  },
  other: {
    label: 'Other',
    templateCode: 'CW-A',
    tasks: ['Search', 'Rescue', 'Assessment', 'Hazard control', 'Traffic control'],
    divisions: [
      'Division A',
      'Division B',
      'Division C',
      'Division D',
      'Evacuation',
      'Medical',
      'Perimeter',
      'RIC',
    ],
  },
};

export const INCIDENT_KINDS = Object.keys(KIND_PROFILES) as IncidentKind[];

/** Until an incident has a kind, it uses the All Hazards worksheet. */
export function getKindProfile(kind: IncidentKind | null): KindProfile {
  return KIND_PROFILES[kind ?? 'other'];
}

export function getCommandWorksheetCode(kind: IncidentKind | null): WorksheetCode {
  return getKindProfile(kind).templateCode;
}

/** "Fire 14:32". */
export function getDefaultIncidentName(kind: IncidentKind, start: Timestamp): string {
  return `${kind === 'other' ? 'Incident' : getKindProfile(kind).label} ${formatTime(start)}`;
}

/** The worksheet that the Board writes to. */
export interface BoardTarget {
  periodId: string;
  templateCode: WorksheetCode;
}

export function getBoardTarget({ kind, latestPeriod }: IncidentSummary): BoardTarget {
  return { periodId: latestPeriod.id, templateCode: getCommandWorksheetCode(kind) };
}
