import type { WorksheetDefinition } from '../../schema';
import { assignments, benchmarks, sizeUp, strategy } from './initialActions';
import { mayday, maydayActions, maydayOutcome, rescueCrews } from './mayday';
import { clock, closeout, eventLog, organization, requests, search, sketch } from './operations';

export const fireWorksheet: WorksheetDefinition = {
  code: 'CW-F',
  title: 'Fire/Structural Command Worksheet',
  shortTitle: 'Fire/Structural',
  pages: [
    [sizeUp, strategy, assignments, benchmarks],
    [clock, sketch, organization, search, requests],
    [mayday, maydayActions, rescueCrews, maydayOutcome],
    [eventLog, closeout],
  ],
};
