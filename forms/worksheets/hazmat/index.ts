import type { WorksheetDefinition } from '../../schema';
import { benchmarks, controlActions, mutualAid, termination } from './control';
import { airMonitoring, entryLog, medicalMonitoring } from './entryRecords';
import { notifications, product, protectiveActions, scene, sketch } from './firstResponse';
import {
  beforeEntry,
  entryPlan,
  instruments,
  organization,
  planReview,
  ppe,
  properties,
} from './siteSafetyPlan';

export const hazmatWorksheet: WorksheetDefinition = {
  code: 'CW-H',
  title: 'Hazardous Materials Command Worksheet',
  shortTitle: 'Hazardous Materials',
  pages: [
    [scene, product, protectiveActions, notifications],
    [sketch, organization, properties],
    [ppe, instruments, entryPlan, beforeEntry, planReview],
    [entryLog, airMonitoring, medicalMonitoring],
    [controlActions, benchmarks, mutualAid, termination],
  ],
};
