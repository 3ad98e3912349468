import { commanderChecklist } from './checklists/commander';
import { liaisonChecklist } from './checklists/liaison';
import { publicInformationChecklist } from './checklists/publicInformation';
import { safetyChecklist } from './checklists/safety';
import { accountabilityWorksheet } from './worksheets/accountability';
import { allHazardsWorksheet } from './worksheets/allHazards';
import { complexityWorksheet } from './worksheets/complexity';
import { fireWorksheet } from './worksheets/fire';
import { hazmatWorksheet } from './worksheets/hazmat';
import { lawEnforcementWorksheet } from './worksheets/lawEnforcement';
import { liaisonWorksheet } from './worksheets/liaison';
import { massCasualtyWorksheet } from './worksheets/massCasualty';
import { publicInformationWorksheet } from './worksheets/publicInformation';
import { safetyWorksheet } from './worksheets/safety';

export const FORM_DEFINITIONS = [
  allHazardsWorksheet,
  fireWorksheet,
  hazmatWorksheet,
  lawEnforcementWorksheet,
  massCasualtyWorksheet,
  publicInformationWorksheet,
  liaisonWorksheet,
  safetyWorksheet,
  complexityWorksheet,
  accountabilityWorksheet,
  commanderChecklist,
  publicInformationChecklist,
  liaisonChecklist,
  safetyChecklist,
];
