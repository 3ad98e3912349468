import complexityWorksheet from '../assets/forms/CA-1.json';
import liaisonWorksheet from '../assets/forms/CS-L.json';
import publicInformationWorksheet from '../assets/forms/CS-P.json';
import safetyWorksheet from '../assets/forms/CS-S.json';
import allHazardsWorksheet from '../assets/forms/CW-A.json';
import fireWorksheet from '../assets/forms/CW-F.json';
import hazmatWorksheet from '../assets/forms/CW-H.json';
import lawEnforcementWorksheet from '../assets/forms/CW-L.json';
import massCasualtyWorksheet from '../assets/forms/CW-M.json';
import commanderChecklist from '../assets/forms/IC.json';
import liaisonChecklist from '../assets/forms/LNO.json';
import accountabilityWorksheet from '../assets/forms/PAR.json';
import publicInformationChecklist from '../assets/forms/PIO.json';
import safetyChecklist from '../assets/forms/SOFR.json';
import summaries from '../assets/forms/summaries.json';
import type {
  ChecklistRole,
  ChecklistTemplate,
  FormCode,
  FormSummary,
  FormTemplate,
  WorksheetCode,
  WorksheetTemplate,
} from '../domain/formModel/template';

/** Each import is read in a function, so a form is evaluated on first use (babel.config.js). */
const TEMPLATE_LOADERS: Record<FormCode, () => unknown> = {
  'CW-A': () => allHazardsWorksheet,
  'CW-F': () => fireWorksheet,
  'CW-H': () => hazmatWorksheet,
  'CW-L': () => lawEnforcementWorksheet,
  'CW-M': () => massCasualtyWorksheet,
  'CS-P': () => publicInformationWorksheet,
  'CS-L': () => liaisonWorksheet,
  'CS-S': () => safetyWorksheet,
  'CA-1': () => complexityWorksheet,
  PAR: () => accountabilityWorksheet,
  IC: () => commanderChecklist,
  PIO: () => publicInformationChecklist,
  LNO: () => liaisonChecklist,
  SOFR: () => safetyChecklist,
};

/** The generator writes each file from these types; a JSON import widens their string unions. */
export function getFormTemplate(formCode: FormCode): FormTemplate {
  return TEMPLATE_LOADERS[formCode]() as FormTemplate;
}

export function getWorksheetTemplate(code: WorksheetCode): WorksheetTemplate {
  return getFormTemplate(code) as WorksheetTemplate;
}

export function getChecklistTemplate(role: ChecklistRole): ChecklistTemplate {
  return getFormTemplate(role) as ChecklistTemplate;
}

export function getFormSummary(formCode: FormCode): FormSummary {
  return summaries[formCode];
}
