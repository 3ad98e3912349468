import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../support/renderApp';
import { openIncident, waitForSharedFile } from './shareFixture';

const WORKSHEETS = {
  'CW-F': { 'sizeUp.address': '410 Dock Street', 'mayday.1.name': 'FF Okafor' },
  'CW-L': { 'suspects.1.description': 'John Roe' },
};

async function openBriefingSheet() {
  const services = await openIncident(WORKSHEETS);
  await pressControl('More actions');
  await pressControl('Share briefing');
  return services;
}

it('shares only the forms that are checked', async () => {
  const services = await openBriefingSheet();

  await pressControl(/^Law Enforcement/, 'checkbox');
  await pressControl('Share PDF');

  const { text } = await waitForSharedFile(services);
  expect(text).toContain('410 Dock Street');
  expect(text).not.toContain('John Roe');
});

it('warns when an unchecked form holds an open Mayday', async () => {
  await openBriefingSheet();

  await pressControl(/^Fire\/Structural/, 'checkbox');

  expect(screen.getByRole('button', { name: 'Share without 1 open alert' })).toBeTruthy();
});

it('is offered after a transfer of command', async () => {
  const services = await openIncident(WORKSHEETS);
  await pressControl('More actions');
  await pressControl('Transfer of command');
  fireEvent.changeText(await screen.findByLabelText('Who takes over'), 'Deputy 1');
  await pressControl('Transfer command');

  await pressControl('Share briefing');
  await pressControl('Share PDF');

  const { cachePath, text } = await waitForSharedFile(services);
  expect(cachePath).toMatch(/warehouse-fire_27-000412_OP1_briefing\.pdf$/);
  expect(text).toContain('Deputy 1');
});
