import type { WorksheetDefinition } from '../../schema';
import { decisionLog, investigation, survivors } from './recovery';
import { areas, casualties, perimeter, requests, sketch } from './sceneControl';
import { benchmarks, command, locations, teams, threat } from './threatResponse';

export const lawEnforcementWorksheet: WorksheetDefinition = {
  code: 'CW-L',
  title: 'Law Enforcement/Active Assailant Command Worksheet',
  shortTitle: 'Law Enforcement/Active Assailant',
  pages: [
    [threat, command, locations, teams],
    [benchmarks, sketch, areas],
    [casualties, perimeter, requests, survivors, investigation],
    [decisionLog],
  ],
};
