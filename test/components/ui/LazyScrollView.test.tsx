import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { LazyScrollView } from '../../../src/components/ui';
import { layOutLazyList } from '../../support/renderApp';

function createList(rowCount, props = {}) {
  return (
    <LazyScrollView batchSize={2} {...props}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Text key={index}>Row</Text>
      ))}
    </LazyScrollView>
  );
}

const countRows = () => screen.getAllByText('Row').length;

it('mounts one batch before the first layout', () => {
  render(createList(9));

  expect(countRows()).toBe(2);
});

it('mounts initialCount children in place of the first batch', () => {
  render(createList(9, { initialCount: 5 }));

  expect(countRows()).toBe(5);
});

it('mounts another batch while the content is shorter than two viewports', () => {
  render(createList(9));

  layOutLazyList({ contentHeight: 1199 });

  expect(countRows()).toBe(4);
});

it('mounts nothing more while a viewport of content is below the visible part', () => {
  render(createList(9));

  layOutLazyList({ contentHeight: 1500, offset: 300 });

  expect(countRows()).toBe(2);
});

it('mounts another batch when a scroll comes within a viewport of the end', () => {
  render(createList(9));

  layOutLazyList({ contentHeight: 1500, offset: 301 });

  expect(countRows()).toBe(4);
});

it('mounts an added child at once when all others are mounted', () => {
  render(createList(2));

  screen.rerender(createList(3));

  expect(countRows()).toBe(3);
});
