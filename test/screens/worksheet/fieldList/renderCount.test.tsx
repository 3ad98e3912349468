import { getHostElements, pressControl, typeText } from '../../../support/renderApp';
import { focusInput, renderFieldList } from './renderFieldList';

/** A host element gets a new props object each time that its component renders. */
async function getRerenderedNames(action) {
  const oldProps = new Set(getHostElements().map(element => element.props));
  await action();
  return getHostElements()
    .filter(element => !oldProps.has(element.props))
    .flatMap(({ props }) => props['aria-label'] ?? props.accessibilityLabel ?? props.testID ?? []);
}

it('re-renders only the typed field', async () => {
  await renderFieldList('CW-F', 'sizeUp.address');
  await focusInput('Address');

  const names = await getRerenderedNames(() => typeText('Address', '4'));

  expect(names).toEqual(['Address']);
});

it('re-renders only the typed count and what depends on it', async () => {
  await renderFieldList('CW-M', 'hospitals.1.name', { 'hospitals.1.redCapacity': '5' });
  await focusInput('Hospital 1, Red sent');

  const names = await getRerenderedNames(() => typeText('Hospital 1, Red sent', '2'));

  expect(names.filter(name => !/Red (sent|open)|3 Red/.test(name))).toEqual([]);
});

it('re-renders only two inputs of the list on Next', async () => {
  await renderFieldList('CW-F', 'sizeUp.address');
  await focusInput('Dispatched');

  const names = await getRerenderedNames(() => pressControl('Next'));

  expect(names.filter(name => !name.startsWith('field-list'))).toEqual(['Dispatched', 'On scene']);
});
