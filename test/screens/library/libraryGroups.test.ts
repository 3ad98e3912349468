import { CHECKLIST_ROLES, WORKSHEET_CODES } from '../../../src/domain/formModel/template';
import { LIBRARY_GROUPS } from '../../../src/screens/library/LibraryScreen';

it('lists every form once, in code order', () => {
  const listedCodes = Object.values(LIBRARY_GROUPS)
    .flat()
    .flatMap(({ formCodes }) => formCodes);

  expect(listedCodes).toEqual([...WORKSHEET_CODES, ...CHECKLIST_ROLES]);
});
