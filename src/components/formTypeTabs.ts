export const FORM_TYPE_TABS = [
  { value: 'worksheets', label: 'Worksheets' },
  { value: 'checklists', label: 'Checklists' },
] as const;
