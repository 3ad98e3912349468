import { screen } from '@testing-library/react-native';
import { addMayday } from '../../../src/redux/mayday/thunks';
import { pressControls } from '../../support/renderApp';
import { renderDamagedApp } from './renderDamagedApp';

it('offers recovery from the status of a damaged period', async () => {
  await renderDamagedApp(scene => scene.addUnits({ L7: 4 }));

  await pressControls(/^Warehouse Fire/, 'OP 1 is damaged, Alerts may be missing');

  expect(await screen.findByRole('button', { name: 'Recover incidents' })).toBeOnTheScreen();
});

it('opens the roll call for a shortfall whose records are lost', async () => {
  await renderDamagedApp(scene => {
    scene.addUnits({ L7: 4 });
    scene.callRound({ L7: 3 });
  });

  await pressControls(/^Warehouse Fire/, '1 unit not answered, L7');

  expect(await screen.findByText('Round 1 · Recovered alert')).toBeOnTheScreen();
});

it('opens a Mayday whose record is lost', async () => {
  await renderDamagedApp(scene => scene.dispatch(addMayday('fire')));

  await pressControls(/^Warehouse Fire/, 'Mayday 1, No unit chosen');

  expect(await screen.findByDisplayValue(/^Recovered alert/)).toBeOnTheScreen();
});
