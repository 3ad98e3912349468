import { MAX_STROKE_COUNT } from '../../src/domain/sketch/stroke';
import { getButton, getInput, getVisibleText, goBack, openWorksheet } from '../support/app';
import { getFieldCell } from '../support/canvas';
import { pauseAssetReads, setFault } from '../support/device';
import { tapPageRect, waitForFormPage } from '../support/formPage';
import {
  closeSketch,
  openSketch,
  openTacticalSketch,
  replaceSketchStrokes,
} from '../support/sketch';
import { openSampleIncident, type Scenario } from './scenario';

export const visitCanvas: Scenario = async (page, inspectState) => {
  await openSampleIncident(page, 'Dock Street');
  await setFault(page, 'assetRead', true);
  await openWorksheet(page, 'CW-F');
  await getButton(page, 'Try again').waitFor();
  await inspectState('failure');
  await setFault(page, 'assetRead', false);
  const resumeAssetReads = await pauseAssetReads(page);
  await getButton(page, 'Try again').click();
  await inspectState('loading');
  await resumeAssetReads();
  await waitForFormPage(page);
  await inspectState('filled');
  await tapPageRect(page, getFieldCell('sizeUp.dimensions'));
  await getInput(page, 'Dimensions').waitFor();
  await inspectState('keyboard');
  await getButton(page, 'Next').click();
  await inspectState('check-box');
  await getButton(page, 'Done').click();
  await getButton(page, 'Next page').click();
  await waitForFormPage(page);
  await inspectState('sketch-page');
  await setFault(page, 'databaseWrite', true);
  await getButton(page, 'Next page').click();
  await waitForFormPage(page);
  await inspectState('mayday');
  await tapPageRect(page, getFieldCell('mayday.1.received'));
  await getButton(page, 'Now').click();
  await getVisibleText(page, 'Not saved').waitFor();
  await waitForFormPage(page);
  await inspectState('not-saved');
};

export const visitTruncatedMatch: Scenario = async (page, inspectState) => {
  await openSampleIncident(page, 'Dock Street');
  await openWorksheet(page, 'CW-F');
  await tapPageRect(page, getFieldCell('sizeUp.address'));
  await getInput(page, 'Address').fill(
    '410 Dock Street, rear of the old cannery. Enter from Water Street past the rail spur, then ' +
      'the second gate on the left. The yard is too soft for aerials, so stage them on Dock. ' +
      'The Knox box is beside the north loading door.',
  );
  await getButton(page, 'Done').click();
  await goBack(page);
  await getButton(page, 'Search').click();
  await getInput(page, 'Search').fill('north loading');
  await getButton(page, /north loading door/).click();
  await waitForFormPage(page);
  await inspectState('excerpt');
};

export const visitSketch: Scenario = async (page, inspectState) => {
  await openSampleIncident(page, 'Dock Street');
  await openTacticalSketch(page);
  await inspectState('filled');
  await getButton(page, 'Zoom in').click();
  await inspectState('zoomed');
  await getButton(page, 'Clear').click();
  await inspectState('clear-confirmation');
  await getButton(page, 'Cancel').click();
  await closeSketch(page);
  await goBack(page);
  await goBack(page);

  await replaceSketchStrokes(page, MAX_STROKE_COUNT);
  await getButton(page, /^Route 9/).click();
  await openSketch(page, 'CW-M', 'Site plan');
  await inspectState('stroke-limit');
};
