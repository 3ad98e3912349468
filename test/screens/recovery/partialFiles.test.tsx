import { screen } from '@testing-library/react-native';
import { waitForSharedFile } from '../../components/share/shareFixture';
import { pressControls } from '../../support/renderApp';
import { renderDamagedApp } from './renderDamagedApp';

let services;

async function saveBackup(shareCount = 1) {
  await pressControls('Save backup');
  await waitForSharedFile(services, shareCount);
}

beforeEach(async () => {
  services = await renderDamagedApp(scene => scene.addUnits({ L7: 4 }));
});

describe('a partial backup', () => {
  beforeEach(() => pressControls('More actions', /^Back up all incidents/));

  it('names what it left out, once however often it is saved', async () => {
    await saveBackup();
    await saveBackup(2);

    expect(
      screen.getByText('Damaged, and so not included: entries of OP 1 in Warehouse Fire.'),
    ).toBeOnTheScreen();
  });

  it('does not count as the last backup', async () => {
    await saveBackup();

    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });
});

it('names what Send incident will leave out', async () => {
  await pressControls(/^Warehouse Fire/, 'More actions', /^Send incident/);

  expect(
    await screen.findByText('Damaged, and so not included: entries of OP 1.'),
  ).toBeOnTheScreen();
});
