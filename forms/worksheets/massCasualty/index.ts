import type { WorksheetDefinition } from '../../schema';
import { hospitals, patients } from './patients';
import { benchmarks, declaration, locations, notifications, positions, sketch } from './scene';
import { transportLog, transportResources } from './transport';

export const massCasualtyWorksheet: WorksheetDefinition = {
  code: 'CW-M',
  title: 'Mass Casualty Command Worksheet',
  shortTitle: 'Mass Casualty',
  pages: [
    [declaration, positions, patients, hospitals],
    [benchmarks, locations, sketch, notifications],
    [transportResources],
    [transportLog],
  ],
};
