import { parseQuery } from '../../../src/domain/search/query';
import { findResultSections } from '../../../src/screens/search/resultSections';
import { getChecklistTemplate } from '../../../src/templates/catalog';

function findTargets(query) {
  return findResultSections([], parseQuery(query)).flatMap(({ data }) =>
    data.map(({ target }) => target),
  );
}

it('lists a table column once, at its first row', () => {
  expect(findTargets('tag number')).toEqual([
    { templateCode: 'CW-M', targetFieldId: 'transportLog.1.tagNumber' },
  ]);
});

it.each(['mass casualty', 'cw-m'])('finds a worksheet by %j', query => {
  expect(findTargets(query)[0]).toEqual({ templateCode: 'CW-M' });
});

it('finds a group of check boxes by its label', () => {
  expect(findTargets('basement')).toEqual([
    { templateCode: 'CW-F', targetFieldId: 'sizeUp.basement.yes' },
  ]);
});

it('finds a row of a fixed matrix by its label', () => {
  expect(findTargets('cascading events')).toMatchObject([{ templateCode: 'CA-1' }]);
});

it.each(['IC', 'PIO', 'LNO', 'SOFR'])('finds every %s task by its text', role => {
  for (const task of getChecklistTemplate(role).tasks) {
    expect(findTargets(task.text)).toContainEqual({ role, targetTaskId: task.id });
  }
});

it('groups matches by type and omits empty groups', () => {
  const sections = findResultSections([], parseQuery('collapse'));

  expect(sections.map(section => section.key)).toEqual(['Worksheets', 'Checklist tasks']);
});
