import { CHECKLIST_ROLES } from '../../../src/domain/formModel/template';
import { getChecklistTemplate } from '../../../src/templates/catalog';
import { buildFormPages } from '../support/buildSamplePdf';
import { getTextInBox } from '../support/readPdf';
import { createChecklistForm } from '../support/sampleForms';

const template = getChecklistTemplate('IC');
const [task] = template.tasks;
const check = { taskId: task.id, action: 'checked' };

it.each(CHECKLIST_ROLES)('prints the time beside the one checked task of %s', async role => {
  const { tasks } = getChecklistTemplate(role);
  const form = createChecklistForm(role, [{ taskId: tasks.at(-1).id, action: 'checked' }]);

  const pages = await buildFormPages(form);

  const times = tasks.map(({ timeBox, page }) => getTextInBox(pages, { ...timeBox, page }));
  expect(times).toEqual([...Array(tasks.length - 1).fill(''), '2027-01-09 08:01']);
});

it('adds no Activity log page when the form shows the whole log', async () => {
  expect(await buildFormPages(createChecklistForm('IC', [check]))).toHaveLength(template.pages);
});

it.each([
  ['a note', { taskId: task.id, text: 'Dock Command' }, `Note: ${task.text} Dock Command`],
  ['a repeat', check, `Logged again: ${task.text}`],
  ['an uncheck', { ...check, action: 'unchecked' }, `Correction. Unchecked: ${task.text}`],
  ['free text', { text: 'Command transferred' }, 'Command transferred'],
])('adds an Activity log page for %s', async (_description, entry, expectedActivity) => {
  const pages = await buildFormPages(createChecklistForm('IC', [check, entry]));

  expect(pages[template.pages].text).toContain('Activity log: Incident Commander');
  expect(pages[template.pages].text).toContain(`2027-01-09 08:02 ${expectedActivity}`);
});

it.each(['checklist', 'activityLog', 'ics214'])(
  'gives each time of the %s its UTC offset when the log holds several',
  async kind => {
    const form = createChecklistForm('IC', [
      { ...check, at: '2027-11-07T01:50:00.000-05:00' },
      { ...check, taskId: template.tasks[1].id, at: '2027-11-07T01:10:00.000-06:00' },
    ]);

    const [page] = await buildFormPages({ ...form, kind });

    expect(page.text).toMatch(/2027-11-07 01:50 UTC-05:00 .*2027-11-07 01:10 UTC-06:00/);
  },
);

it.each([
  ['only checks', [check]],
  ['an Activity log page', [check, { text: 'Gas off' }]],
])(
  'names the officer and agency on every page of a checklist with %s',
  async (_description, entries) => {
    const form = createChecklistForm('IC', entries);
    const run = {
      ...form.run,
      officers: [{ id: 'first', officerName: 'Capt. Reyes', homeAgency: 'Cedar FD' }],
    };

    const pages = await buildFormPages({ ...form, run });

    expect(pages.filter(page => !/Capt\. Reyes.*Cedar FD/.test(page.text))).toEqual([]);
  },
);
