import { getEditableFields } from '../../../src/domain/fields/templateFields';
import { FOOTER_BASELINE, PAGE_BODY } from '../../../src/domain/formModel/paper';
import { COMMAND_WORKSHEET_CODES } from '../../../src/domain/records/collections';
import { relieveOfficer } from '../../../src/redux/checklists/thunks';
import { closeIncident } from '../../../src/redux/incidents/thunks';
import { setStrokes } from '../../../src/redux/worksheets/thunks';
import { getWorksheetTemplate } from '../../../src/templates/catalog';
import { createBriefingFixture } from '../support/briefingFixture';
import { findHorizontalStrokes } from '../support/readPdf';
import { getTimestamp } from '../support/sampleForms';

const LONG_TEXT = 'Flow 1500-2000 gpm. '.repeat(1000);
const UNIT_NAMES = Array.from({ length: 200 }, (_, index) => `Engine ${101 + index}`);
const MAYDAY = { 'mayday.1.received': getTimestamp(350), 'mayday.1.name': 'FF Okafor' };

function fillEveryTextBox(fixture, text) {
  for (const code of COMMAND_WORKSHEET_CODES) {
    const fields = getEditableFields(getWorksheetTemplate(code)).filter(
      ({ type, format }) => (type === 'text' || type === 'multiline') && !format,
    );
    fixture.fillForm(code, Object.fromEntries(fields.map(({ id }) => [id, text])));
  }
}

describe('contents', () => {
  it.each([
    ['CW-A', 'situation.summary', 'organization.operationsChief'],
    ['CW-F', 'sizeUp.fireLocation', 'organization.accountability'],
    ['CW-H', 'products.1.name', 'organization.entryLeader'],
    ['CW-L', 'suspects.1.lastLocation', 'command.tacticalSupervisor'],
    ['CW-M', 'declaration.cause', 'positions.triage'],
  ])('prints the situation and organization of %s', async (code, situationId, positionId) => {
    const fixture = await createBriefingFixture();
    fixture.fillForm(code, { [situationId]: 'Loading dock', [positionId]: 'Capt. Reyes' });

    const { text } = await fixture.readBriefing();

    expect(text).toMatch(/Loading dock.*Capt\. Reyes/);
  });

  it('takes a section from the latest period that has it', async () => {
    const fixture = await createBriefingFixture();
    fixture.fillForm('CW-A', {
      'situation.summary': 'Rising',
      'objectives.1.objective': 'Hold levee',
    });
    await fixture.startSecondPeriod();
    fixture.fillForm('CW-A', { 'situation.summary': 'Falling' });

    const { text } = await fixture.readBriefing();

    expect(text).toMatch(/Summary Falling.*Objective 1 · OP 1 Hold levee/);
    expect(text).not.toContain('Rising');
  });

  it('names the commander after a transfer', async () => {
    const fixture = await createBriefingFixture();
    const runKey = { periodId: fixture.getPeriodId(), role: 'IC' };
    fixture.store.dispatch(relieveOfficer(runKey, { officerName: 'Deputy 1' }, getTimestamp(300)));

    const { text } = await fixture.readBriefing();

    expect(text).toContain('Incident Commander now Deputy 1');
  });

  it('prints the location, crew, task and time of a unit', async () => {
    const fixture = await createBriefingFixture();
    fixture.assignUnit('Ladder 7', 'Roof', 'Ventilation');

    const { text } = await fixture.readBriefing();

    expect(text).toContain('Roof Ladder 7 4 Ventilation 14:00');
  });

  it('draws the sketch under its title', async () => {
    const fixture = await createBriefingFixture();
    const points = [
      [0.1, 0.1],
      [0.9, 0.1],
    ];
    const strokes = [{ id: 'stroke-1', color: 'black', width: 4, points }];
    fixture.store.dispatch(setStrokes(fixture.getPeriodId(), 'CW-A', 'sketch.drawing', strokes));

    const { bytes, pages } = await fixture.readBriefing();

    const { baseline } = pages[0].items.find(({ text }) => /SKETCH/.test(text.replace(/ /g, '')));
    const area = { page: 1, x: 250, y: baseline + 10, w: 100, h: 200 };
    expect(await findHorizontalStrokes(bytes, area)).toHaveLength(1);
  });

  it('has one page for an empty incident', async () => {
    const fixture = await createBriefingFixture();

    const { pages, text } = await fixture.readBriefing();

    expect(pages).toHaveLength(1);
    expect(text).toContain('None recorded.');
  });
});

describe('alerts', () => {
  it('prints an open Mayday of an earlier period', async () => {
    const fixture = await createBriefingFixture();
    fixture.fillForm('CW-F', MAYDAY);
    await fixture.startSecondPeriod();

    const { text } = await fixture.readBriefing();

    expect(text).toContain('Mayday 1 FF Okafor · Received: Jan 9 13:50');
  });

  it('omits a cleared Mayday', async () => {
    const fixture = await createBriefingFixture();
    fixture.fillForm('CW-F', { ...MAYDAY, 'mayday.1.cleared': getTimestamp(355) });

    const { text } = await fixture.readBriefing();

    expect(text).not.toContain('Received: 13:50');
  });

  it('prints a missing member of a closed incident', async () => {
    const fixture = await createBriefingFixture();
    fixture.assignUnit('Ladder 7', 'Roof');
    fixture.answerForAllUnits(3);
    await fixture.store.dispatch(closeIncident(fixture.incidentId));

    const { text } = await fixture.readBriefing();

    expect(text).toContain('1 missing Ladder 7 · Last assignment: Roof');
  });

  it('prints a member whom the PAR form lists without a Found time', async () => {
    const fixture = await createBriefingFixture();
    fixture.fillForm('PAR', { 'unaccounted.1.name': 'FF Ruiz', 'unaccounted.1.air': '1500' });

    const { text } = await fixture.readBriefing();

    expect(text).toContain('Unaccounted for FF Ruiz · Air psi: 1500');
  });

  it('counts an alert of an excluded form without its values', async () => {
    const fixture = await createBriefingFixture();
    fixture.fillForm('CW-F', MAYDAY);

    const { text } = await fixture.readBriefing(['CW-F']);

    expect(text).toContain('1 open alert on forms that the sender left out');
    expect(text).not.toContain('Okafor');
  });
});

describe('with 200 units that each miss a member, and 20,000 characters in every box', () => {
  let briefing;

  beforeAll(async () => {
    const fixture = await createBriefingFixture();
    fillEveryTextBox(fixture, LONG_TEXT);
    UNIT_NAMES.forEach((name, index) =>
      fixture.assignUnit(name, `Division ${index % 9}`, LONG_TEXT),
    );
    fixture.answerForAllUnits(3);
    briefing = await fixture.readBriefing();
  });

  it('has two pages', () => {
    expect(briefing.pages).toHaveLength(2);
  });

  it('prints no text below the page body', () => {
    const overflowingItems = briefing.pages
      .flatMap(page => page.items)
      .filter(
        ({ baseline }) => baseline > PAGE_BODY.y + PAGE_BODY.h && baseline !== FOOTER_BASELINE,
      );

    expect(overflowingItems).toEqual([]);
  });

  it('names every Mayday and every unit with a missing member', () => {
    const alertPatterns = [
      /Mayday 1 Flow/,
      /Mayday 2 Flow/,
      ...UNIT_NAMES.map(name => new RegExp(`1 missing:? ${name}`)),
    ];

    expect(alertPatterns.filter(pattern => !pattern.test(briefing.text))).toEqual([]);
  });

  it('truncates text only between words', () => {
    const lastWords = briefing.text.match(/\S+(?= \[…])/g);

    expect(['Flow', '1500-2000', 'gpm.', 'marked']).toEqual(expect.arrayContaining(lastWords));
  });

  it('says what it left out', () => {
    expect(briefing.text).toMatch(
      /To keep it short: \d+ situation items;.* \d+ units;.* marked \[…]/,
    );
  });
});

it('lists 200 units by location', async () => {
  const fixture = await createBriefingFixture();
  UNIT_NAMES.forEach((name, index) => fixture.assignUnit(name, `Division ${index % 9}`));

  const { text } = await fixture.readBriefing();

  expect(UNIT_NAMES.filter(name => !text.includes(`${name} (4)`))).toEqual([]);
});

it('omits a number that is wider than the page instead of splitting it', async () => {
  const fixture = await createBriefingFixture();
  fixture.fillForm('CW-A', { 'situation.summary': `Serial ${'9'.repeat(300)}` });

  const { text } = await fixture.readBriefing();

  expect(text).toContain('Summary Serial […]');
});
