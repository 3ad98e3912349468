import { screen } from '@testing-library/react-native';
import { pressControl } from '../../support/renderApp';
import { openIncident, waitForSharedFile } from './shareFixture';

const VALUES = {
  'statement.text': 'Crews are on scene.',
  'withheld.otherLimits': 'Suspect J. Doe',
};

async function openNewsRelease(values) {
  const services = await openIncident({ 'CS-P': values });
  await pressControl(/, CS-P,/);
  await pressControl('Share');
  await pressControl('News release');
  return services;
}

it('shows the release before anything is shared', async () => {
  const { shareFile } = await openNewsRelease(VALUES);

  expect(screen.getByText('Crews are on scene.')).toBeOnTheScreen();
  expect(shareFile).not.toHaveBeenCalled();
});

it.each([
  ['Share PDF', 'warehouse-fire_27-000412_OP1_news-release-draft.pdf'],
  ['Share text', 'warehouse-fire_27-000412_OP1_news-release-draft.txt'],
])('shares only the public fields with "%s"', async (buttonName, expectedFileName) => {
  const services = await openNewsRelease(VALUES);

  await pressControl(buttonName);

  const { cachePath, text } = await waitForSharedFile(services);
  expect(cachePath).toContain(expectedFileName);
  expect(text).toContain('Crews are on scene.');
  expect(text).not.toContain('Doe');
});

it('says what to fill in when no public field has text', async () => {
  await openNewsRelease({ 'withheld.otherLimits': 'Suspect J. Doe' });

  expect(screen.getByText('Nothing to release yet')).toBeOnTheScreen();
});
