import { FOOTER_BASELINE, PAGE_BODY } from '../../../src/domain/formModel/paper';
import { getChecklistTemplate } from '../../../src/templates/catalog';
import { buildFormPages } from '../support/buildSamplePdf';
import { createChecklistForm, INCIDENT } from '../support/sampleForms';

const EVENTS = Array.from({ length: 70 }, (_, index) => ({ text: `Event ${index + 1}` }));

function buildIcs214Pages(entries, officer = {}) {
  const form = createChecklistForm('SOFR', entries);
  return buildFormPages({
    ...form,
    kind: 'ics214',
    run: { ...form.run, officers: [{ id: 'first', ...officer }] },
  });
}

function getBlockNumbers({ items }) {
  return items.flatMap(({ text }) => /^(\d)\. [A-Z]{3}/.exec(text)?.[1] ?? []).join('');
}

it('prints the eight blocks for an empty log', async () => {
  const pages = await buildIcs214Pages([]);

  expect(pages.map(getBlockNumbers)).toEqual(['12345678']);
});

it('repeats blocks 1, 2, 7 and 8 on continuation pages', async () => {
  const pages = await buildIcs214Pages(EVENTS);

  expect(pages.map(getBlockNumbers)).toEqual(['12345678', '1278', '1278']);
});

it('prints every entry once, in order', async () => {
  const pages = await buildIcs214Pages(EVENTS);

  const printedEvents = pages.flatMap(page => page.text.match(/Event \d+/g));
  expect(printedEvents).toEqual(EVENTS.map(event => event.text));
});

it('does not name the completer of the period as the Safety Officer', async () => {
  const [page] = await buildIcs214Pages([]);

  expect(page.text).toContain('Name Position/Title Safety Officer');
});

it("prints the officer's own name and home agency", async () => {
  const [page] = await buildIcs214Pages([], { officerName: 'R. Okafor', homeAgency: 'Cedar FD' });

  expect(page.text).toContain('R. Okafor Safety Officer Cedar FD');
});

describe.each([
  ['a character that Lato lacks', '🔥', '[U+1F525]'],
  ['the widest letter', 'W', 'W'],
])('with maximum-length names of %s', (_description, character, printedCharacter) => {
  let pages;

  beforeAll(async () => {
    const form = createChecklistForm('SOFR', [{ text: 'Collapse zone taped' }]);
    const incident = { ...INCIDENT, name: character.repeat(120), number: character.repeat(40) };
    const run = {
      ...form.run,
      officers: [
        { id: 'first', officerName: character.repeat(80), homeAgency: character.repeat(80) },
      ],
    };
    pages = await buildFormPages({ ...form, kind: 'ics214', incident, run });
  });

  it('prints nothing but the footer below the page body', () => {
    const baselines = pages.flatMap(page => page.items.map(item => item.baseline));

    expect(baselines.filter(baseline => baseline > PAGE_BODY.y + PAGE_BODY.h)).toEqual(
      pages.map(() => FOOTER_BASELINE),
    );
  });

  it('prints block 8 on every page', () => {
    expect(pages.filter(page => !page.text.includes('Signature'))).toEqual([]);
  });

  it('prints the whole incident name', () => {
    const text = pages.map(page => page.text).join('');

    expect(text.replaceAll(' ', '')).toContain(printedCharacter.repeat(120));
  });

  it('prints the log', () => {
    expect(pages.at(-1).text).toContain('Collapse zone taped');
  });
});

it('keeps an undone check above its correction', async () => {
  const [{ id: taskId, text }] = getChecklistTemplate('SOFR').tasks;

  const [page] = await buildIcs214Pages([
    { taskId, action: 'checked' },
    { taskId, action: 'unchecked' },
  ]);

  expect(page.text).toContain(
    `Checked, later corrected: ${text} 2027-01-09 08:02 Correction. Unchecked: ${text}`,
  );
});
