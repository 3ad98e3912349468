import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { pressControl } from '../../../support/renderApp';
import { renderFieldList } from './renderFieldList';

const PORTRAIT_SIZE = { width: 390, height: 640 };
const LANDSCAPE_SIZE = { width: 844, height: 200 };
const CONTENT_SIZE = { width: 390, height: 30_000 };

const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');

function getList() {
  return screen.getByTestId('field-list');
}

/** FlatList mounts and unmounts cells in batches, on a timer. */
function runCellBatches() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

function resizeList(layout) {
  fireEvent(getList(), 'layout', { nativeEvent: { layout } });
  fireEvent(screen.getByTestId('field-list-viewport'), 'layout', { nativeEvent: { layout } });
  return runCellBatches();
}

/** Sends the scroll event with which the native view answers the last requested offset. */
function reportScrollOffset() {
  const [{ offset }] = scrollToOffset.mock.lastCall!;
  fireEvent.scroll(getList(), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: CONTENT_SIZE,
      layoutMeasurement: PORTRAIT_SIZE,
    },
  });
  return runCellBatches();
}

it('keeps the cells in view mounted between a rotation and its scroll event', async () => {
  jest.useFakeTimers();
  await renderFieldList('CW-F', null);
  fireEvent(getList(), 'contentSizeChange', CONTENT_SIZE.width, CONTENT_SIZE.height);
  await resizeList(PORTRAIT_SIZE);
  await pressControl('Requests');
  await reportScrollOffset();
  const heading = screen.getByRole('heading', { name: 'Requests' });

  await resizeList(LANDSCAPE_SIZE);

  expect(heading).toBeOnTheScreen();
});
