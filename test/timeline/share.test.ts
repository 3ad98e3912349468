import fc from 'fast-check';
import { getEditableFields } from '../../src/domain/fields/templateFields';
import { CHECKLIST_ROLES, WORKSHEET_CODES } from '../../src/domain/formModel/template';
import { filterPackage } from '../../src/export/incidentPackage';
import { getPackageParts } from '../../src/export/pdf/layout/packageContents';
import { checkTask, uncheckTask } from '../../src/redux/checklists/thunks';
import { exportTimeline, exportWorksheet, readIncidentPackage } from '../../src/redux/share/thunks';
import { getWorksheetTemplate } from '../../src/templates/catalog';
import { buildPackagePages } from '../export/support/buildSamplePdf';
import { createScene, setClock } from '../records/scene';
import {
  correctEvent,
  getPageTexts,
  getRunKey,
  logText,
  moveNamedUnit,
  strikeOutEvent,
} from './timelineScene';

let scene;

beforeEach(async () => {
  setClock('14:00');
  scene = await createScene();
});

const readPackage = () => scene.dispatch(readIncidentPackage('fire'));

async function exportFile(extension) {
  return scene.dispatch(exportTimeline(await readPackage(), extension));
}

/** Returns the text of the timeline at the end of the package. */
function getTimelineText(fullPackage, selection) {
  const selected = filterPackage(fullPackage, {
    excludedPeriodIds: [],
    excludedCodes: [],
    ...selection,
  });
  const part = getPackageParts({ ...selected, hasTimeline: true }, selected.periods[0].end).at(-1);
  return getPageTexts({ pages: part.layoutPages() }).join(' ');
}

describe('CSV', () => {
  it('has a byte order mark, a heading and one row for each event, oldest first', async () => {
    logText(scene, 'Peña said "go",\nthen left');
    correctEvent(scene, '14:00', '13:55');

    expect((await exportFile('csv')).text.split('\r\n')).toEqual([
      '\uFEFF"Date","Time","UTC offset","OP","Event","Source","Correction"',
      '"2027-01-09","08:00","UTC-06:00","1","OP 1 starts","Incident",""',
      '"2027-01-09","13:55","UTC-06:00","1","Peña said ""go"",\nthen left","Incident Commander","entered 14:00"',
      '',
    ]);
  });

  it.each(['=1+1', '+2 patients', '-5 degrees', '@staging'])('keeps "%s" as text', async text => {
    logText(scene, text);

    expect((await exportFile('csv')).text).toContain(`,"'${text}",`);
  });
});

describe('a struck-out stamp', () => {
  beforeEach(() => {
    scene.setValues('CW-F', { 'benchmarks.gasOff': '1350' });
    strikeOutEvent(scene, '13:50');
  });

  it('is marked in the timeline PDF', async () => {
    expect(getPageTexts(await exportFile('pdf'))[0]).toContain(
      '13:50 (struck out 14:00) Struck out: Gas off',
    );
  });

  it('prints after its worksheet, and not in its box', async () => {
    const pageTexts = getPageTexts(await scene.dispatch(exportWorksheet(scene.periodId, 'CW-F')));

    expect(pageTexts.filter(text => text.includes('13:50'))).toEqual([
      expect.stringContaining('Struck out: Gas off'),
    ]);
  });
});

describe('the package', () => {
  it.each([
    [undefined, 'Activity log'],
    [true, 'Incident Timeline'],
  ])('with hasTimeline %s ends with the page "%s"', async (hasTimeline, expectedTitle) => {
    logText(scene, 'Roof sagging');

    const pages = await buildPackagePages({ ...(await readPackage()), hasTimeline });

    expect(pages.at(-1).text).toContain(expectedTitle);
  });

  it('omits the arrival of a unit that only an excluded worksheet names', async () => {
    scene.addUnits({ 'SWAT 1': 6 });
    moveNamedUnit(scene, 'SWAT 1', 'Roof');

    expect(getTimelineText(await readPackage(), { excludedCodes: ['CW-F'] })).not.toContain('SWAT');
  });

  it('omits the events of a form that was not offered, once it is partial', async () => {
    scene.setValues('CW-F', { 'benchmarks.gasOff': '1350' });
    scene.dispatch(checkTask(getRunKey(scene), 'sizeUp'));
    scene.dispatch(uncheckTask(getRunKey(scene), 'sizeUp'));

    expect(getTimelineText(await readPackage(), { excludedCodes: ['CW-F'] })).not.toContain(
      'Size up',
    );
  });

  /** Fills the times and texts of each form's first rows. Returns each form's unique tag. */
  function fillForms() {
    const { periodId } = scene;
    return [...WORKSHEET_CODES, ...CHECKLIST_ROLES].map((code, index) => {
      const tag = `Z${scene.data.periods.length}${index}Z`;
      if (CHECKLIST_ROLES.includes(code)) {
        logText(scene, tag, code);
      } else {
        const values = getEditableFields(getWorksheetTemplate(code))
          .filter(
            ({ type, format, row }) =>
              type === 'text' && format !== 'count' && (row?.number ?? 1) === 1,
          )
          .map(field => [
            field.id,
            field.format === 'time' ? `1${scene.data.periods.length}00` : tag,
          ]);
        scene.setValues(code, Object.fromEntries(values));
      }
      return { tag, code, periodId };
    });
  }

  it('has the values of the chosen forms and periods in its timeline, and no others', async () => {
    const firstForms = fillForms();
    await scene.startNextPeriod();
    const forms = [...firstForms, ...fillForms()];
    const fullPackage = await readPackage();
    const selections = fc.record({
      excludedPeriodIds: fc.subarray([scene.firstPeriodId, scene.periodId], { maxLength: 1 }),
      excludedCodes: fc.subarray([...WORKSHEET_CODES, ...CHECKLIST_ROLES]),
    });

    fc.assert(
      fc.property(selections, selection => {
        const formsText = JSON.stringify(
          filterPackage(fullPackage, selection).forms.map(form => form.values ?? form.run),
        );
        const timelineText = getTimelineText(fullPackage, selection);

        expect(forms.filter(({ tag }) => timelineText.includes(tag))).toEqual(
          forms.filter(({ tag }) => formsText.includes(tag)),
        );
      }),
      { seed: 18, numRuns: 30 },
    );
  });
});
