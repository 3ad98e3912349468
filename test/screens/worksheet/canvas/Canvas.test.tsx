import { act, screen } from '@testing-library/react-native';
import { getWorksheetTemplate } from '../../../../src/templates/catalog';
import { pressControl, typeText } from '../../../support/renderApp';
import { renderWorksheet, tapField, tapPage } from '../renderWorksheet';

it('marks text that continues past its box', async () => {
  await renderWorksheet('CW-F', { 'sizeUp.address': 'Dock Street '.repeat(40) });

  expect(screen.getByText('(cont.)')).toBeOnTheScreen();
});

it('shows a typed time as HH:mm after Done', async () => {
  await renderWorksheet('CW-F');
  await tapField('sizeUp.onScene');

  await typeText('On scene', '930');
  await pressControl('Done');

  expect(screen.getByText('09:30')).toBeOnTheScreen();
});

it('keeps the focused input mounted until the next one has focus', async () => {
  await renderWorksheet('CW-F');
  await tapField('sizeUp.address');

  await pressControl('Next');

  expect(screen.getByLabelText('Address', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('shows the warning of a dependent formula in the editor', async () => {
  const values = { 'patients.current.red': '2', 'patients.transported.red': '5' };
  await renderWorksheet('CW-M', values);

  await tapField('patients.transported.red');

  expect(screen.getByText(/More patients have left than were counted/)).toBeOnTheScreen();
});

it('says where to add rows once the last printed row is used', async () => {
  await renderWorksheet('CW-F', { 'assignments.14.unit': 'Engine 14' });

  expect(screen.getByText('Add rows in the Field list')).toBeOnTheScreen();
});

it('opens the Field list from an overflow note', async () => {
  await renderWorksheet('CW-F', { 'assignments.15.unit': 'Engine 15' });

  await tapPage(getWorksheetTemplate('CW-F').tables[0].overflowNote);

  expect(screen.getByRole('tab', { name: 'Field list' })).toBeSelected();
});

it('keeps the page open on Back until pending text is written', async () => {
  const { repository } = await renderWorksheet('CW-F');
  await tapField('sizeUp.address');
  const resumeWrites = repository.pauseWrites();
  await typeText('Address', '410 Dock Street');

  await pressControl('Back');
  await pressControl('Back');
  expect(screen.getByRole('img', { name: /page 1/ })).toBeOnTheScreen();

  await act(async () => resumeWrites());
  expect(await screen.findByRole('button', { name: 'Next OP' })).toBeOnTheScreen();
});

it('opens no sketch when Back is pressed during the write that precedes it', async () => {
  const { repository } = await renderWorksheet('CW-F');
  const resumeWrites = repository.pauseWrites();
  await tapField('strategy.initial.offensive');
  await tapField('sketch.drawing');

  await pressControl('Back');
  await act(async () => resumeWrites());

  expect(await screen.findByRole('button', { name: 'Next OP' })).toBeOnTheScreen();
});

describe('a search result', () => {
  async function openSearchResult(address) {
    await renderWorksheet('CW-F', { 'sizeUp.address': address });
    await pressControl('Back');
    await pressControl('Search');
    await typeText('Search', 'zeppelin');
    await pressControl(/Zeppelin/);
    await screen.findByRole('img', { name: /page 1/, busy: false });
  }

  it('shows a match that lies beyond "(cont.)"', async () => {
    await openSearchResult(`${'Dock Street '.repeat(40)}Zeppelin hangar`);

    expect(screen.getByText('Zeppelin')).toBeOnTheScreen();
  });

  it('shows no excerpt of a value that fits its box', async () => {
    await openSearchResult('Zeppelin hangar');

    expect(screen.queryByText('Address (cont.)')).toBeNull();
  });
});
