import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { pressControl } from '../../../support/renderApp';
import { renderFieldList } from './renderFieldList';

const PORTRAIT_SIZE = { width: 390, height: 640 };
const LANDSCAPE_SIZE = { width: 844, height: 200 };
const CONTENT_HEIGHT = 30_000;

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

function reportScrollOffset(offset, contentHeight = CONTENT_HEIGHT) {
  fireEvent.scroll(getList(), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { ...PORTRAIT_SIZE, height: contentHeight },
      layoutMeasurement: PORTRAIT_SIZE,
    },
  });
  return runCellBatches();
}

describe('after a jump to Requests', () => {
  let requestedOffset;

  beforeEach(async () => {
    await renderFieldList('CW-F', null);
    fireEvent(getList(), 'contentSizeChange', PORTRAIT_SIZE.width, CONTENT_HEIGHT);
    await resizeList(PORTRAIT_SIZE);
    await pressControl('Requests');
    requestedOffset = scrollToOffset.mock.lastCall![0].offset;
  });

  it('keeps the cells in view mounted between a rotation and its scroll event', async () => {
    await reportScrollOffset(requestedOffset);
    const heading = screen.getByRole('heading', { name: 'Requests' });

    await resizeList(LANDSCAPE_SIZE);

    expect(heading).toBeOnTheScreen();
  });

  it('keeps the position when the native view clamps it to shorter content', async () => {
    const clampedOffset = requestedOffset - 2000;

    await reportScrollOffset(clampedOffset, clampedOffset + PORTRAIT_SIZE.height);

    expect(screen.getByRole('button', { selected: true })).toHaveTextContent('Requests');
  });

  it('follows a scroll by the user', async () => {
    await reportScrollOffset(requestedOffset - 2000);

    expect(screen.getByRole('button', { selected: true })).not.toHaveTextContent('Requests');
  });
});
