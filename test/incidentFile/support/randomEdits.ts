import { writeRecord } from '../../../src/domain/records/edit';
import { declareMayday, getOpenMaydays } from '../../../src/domain/records/maydays';
import { appendRow } from '../../../src/domain/records/rows';
import { getDrawing, writeStrokes } from '../../../src/domain/records/strokeRecords';
import { getMissingUnits } from '../../../src/domain/rollCall/missingMembers';
import {
  accountForUnit,
  answerRollCall,
  cancelRound,
  closeRound,
} from '../../../src/domain/rollCall/roundEdits';
import { findOpenRound } from '../../../src/domain/rollCall/rounds';
import { moveUnit, releaseUnit } from '../../../src/domain/roster/moves';
import { updateUnit } from '../../../src/domain/roster/unitEdits';
import { getUnits } from '../../../src/domain/roster/units';

const TEXT_FIELD_IDS = ['sizeUp.address', 'sizeUp.exposures'];
const CHOICE_FIELD_IDS = ['sizeUp.basement.yes', 'sizeUp.basement.no'];
const UNIT_NAMES = ['R1', 'Rescue 1', 'M2'];
const DESTINATIONS = ['Roof', 'Division 2', 'Rehab', 'Staging'];

function pickItem(items, number) {
  return items[number % items.length];
}

/** Returns an edit of one of the items that `listItems` finds, if there is any. */
function editItem(listItems, writeEdit) {
  return (device, { number }) => {
    const item = pickItem(listItems(device.data), number);
    if (item) {
      device.saveEdit((edit, periodId) => writeEdit(edit, periodId, item, Math.floor(number / 7)));
    }
  };
}

const listOpenRounds = data => [findOpenRound(data)];

/**
 * Each edit takes a device, a random `number` and a unique `token`. One that enters the token adds
 * it to `tokens`, and one that types over tokens removes them.
 */
export const RANDOM_EDITS = {
  typeText(device, { number, token, tokens }) {
    const fieldId = pickItem(TEXT_FIELD_IDS, number);
    const replacedText = device.getValues('CW-F')[fieldId] ?? '';
    replacedText.split(' / ').forEach(replacedToken => tokens.delete(replacedToken));
    device.setValues('CW-F', { [fieldId]: token });
    tokens.add(token);
  },
  addRow(device, { token, tokens }) {
    const table = { periodId: device.periodId, collection: 'CW-F/search' };
    device.saveEdit(edit => appendRow(edit, table, { area: token }));
    tokens.add(token);
  },
  addLogLine(device, { token, tokens }) {
    device.addLogLine(token);
    tokens.add(token);
  },
  addStroke(device, { token, tokens }) {
    const key = { periodId: device.periodId, templateCode: 'CW-F', fieldId: 'sketch.drawing' };
    const stroke = { id: token, color: 'red', width: 2, points: [[0.5, 0.5]] };
    device.saveEdit(edit =>
      writeStrokes(edit, key, [...getDrawing(edit.data, key).strokes, stroke]),
    );
    tokens.add(token);
  },
  typeTime: (device, { number }) =>
    device.setValues('CW-F', { 'benchmarks.gasOff': `13${10 + (number % 50)}` }),
  chooseOption: (device, { number }) =>
    device.setValues('CW-F', { [pickItem(CHOICE_FIELD_IDS, number)]: true }),
  addUnit(device, { number }) {
    const name = pickItem(UNIT_NAMES, number);
    device.addUnits(device.getUnit(name) ? {} : { [name]: 2 + (number % 4) });
  },
  changeCrew: editItem(getUnits, (edit, periodId, unit, number) =>
    updateUnit(edit, periodId, unit.id, { crewCount: 2 + (number % 4) }),
  ),
  moveUnit: editItem(getUnits, (edit, periodId, unit, number) => {
    const move = { unitId: unit.id, destination: pickItem(DESTINATIONS, number) };
    moveUnit(edit, { periodId, templateCode: 'CW-F' }, move);
  }),
  releaseUnit: editItem(getUnits, (edit, periodId, unit) => releaseUnit(edit, periodId, unit.id)),
  answerRollCall(device, { number }) {
    const round = device.startRound();
    const member = pickItem(round.members, number);
    const missingCount = Math.floor(number / 7) % 2;
    if (member) {
      const count = member.expectedCount - missingCount;
      device.saveEdit(edit => answerRollCall(edit, round.id, member.unitId, count));
    }
  },
  finishRound: editItem(listOpenRounds, (edit, _periodId, { id }) =>
    closeRound(edit, id, edit.now),
  ),
  cancelRound: editItem(listOpenRounds, (edit, _periodId, { id }) => cancelRound(edit, id)),
  accountForUnit: editItem(getMissingUnits, (edit, periodId, { unitId }) =>
    accountForUnit(edit, periodId, unitId),
  ),
  declareMayday: device => device.saveEdit(edit => declareMayday(edit, 'fire', edit.now)),
  clearMayday: editItem(getOpenMaydays, (edit, _periodId, mayday) =>
    writeRecord(edit, mayday, { cleared: edit.now }),
  ),
  startNextPeriod: device => device.startNextPeriod(),
  deletePeriod: (device, { number }) =>
    device.data.periods.length > 1 && device.deletePeriod(pickItem(device.data.periods, number).id),
};
