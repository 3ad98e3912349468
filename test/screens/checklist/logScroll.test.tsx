import { fireEvent } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { LOG_INPUT_LABEL } from '../../../src/components/log/useLogDraft';
import { checkTask } from '../../../src/redux/checklists/thunks';
import { blurInput, pressControl, typeText } from '../../support/renderApp';
import { FIRST_TASK, getLogRows, renderChecklist } from './checklistFixture';

const END_OFFSET = 900;

const { scrollToEnd } = ScrollView.prototype;

/** Events bubble from the row to its scroll view. */
function dragLogTo(offset) {
  fireEvent(getLogRows()[0], 'scrollEndDrag', {
    nativeEvent: {
      contentOffset: { y: offset },
      contentSize: { height: END_OFFSET + 500 },
      layoutMeasurement: { height: 500 },
    },
  });
}

function resizeLog() {
  fireEvent(getLogRows()[0], 'layout');
}

beforeEach(async () => {
  await renderChecklist(runKey => [checkTask(runKey, FIRST_TASK.id)]);
  await pressControl('Log', 'tab');
  dragLogTo(200);
  scrollToEnd.mockClear();
});

it('stays at an earlier entry when the window is resized', () => {
  resizeLog();

  expect(scrollToEnd).not.toHaveBeenCalled();
});

it('follows the latest entry again after a drag back to the end', () => {
  dragLogTo(END_OFFSET);

  resizeLog();

  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});

it('leaves an earlier entry to show a new one', async () => {
  const firstRow = getLogRows()[0];

  await typeText(LOG_INPUT_LABEL, 'Second alarm');
  await blurInput(LOG_INPUT_LABEL);
  fireEvent(firstRow, 'contentSizeChange');

  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});
