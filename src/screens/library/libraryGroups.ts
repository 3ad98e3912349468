import { CHECKLIST_ROLES, type FormCode } from '../../domain/formModel/template';

export type LibraryTab = 'worksheets' | 'checklists';

interface LibraryGroup {
  title: string;
  formCodes: readonly FormCode[];
}

export const LIBRARY_GROUPS: Record<LibraryTab, LibraryGroup[]> = {
  worksheets: [
    { title: 'Command', formCodes: ['CW-A', 'CW-F', 'CW-H', 'CW-L', 'CW-M'] },
    { title: 'Command staff', formCodes: ['CS-P', 'CS-L', 'CS-S'] },
    { title: 'Analysis and accountability', formCodes: ['CA-1', 'PAR'] },
  ],
  checklists: [{ title: 'Positions', formCodes: CHECKLIST_ROLES }],
};
