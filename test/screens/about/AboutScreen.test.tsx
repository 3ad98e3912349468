import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { dependencies, version } from '../../../package.json';
import { LICENSE_NOTICES } from '../../../src/screens/about/licenses';
import { pressControl, renderApp } from '../../support/renderApp';

it('shows the version of package.json', async () => {
  await renderApp();

  await pressControl('More actions');
  await pressControl('About');

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

it('shows the license of Lato when the list is expanded', async () => {
  await renderApp();
  await pressControl('More actions');
  await pressControl('About');

  await pressControl('Open-source licenses');

  expect(screen.getByText('SIL Open Font License 1.1')).toBeOnTheScreen();
});

it('lists every runtime package under the license that it declares', () => {
  const unlistedNames = Object.keys(dependencies).filter(name => {
    const manifest = JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8'));
    const notice = LICENSE_NOTICES.find(({ license }) => license.startsWith(manifest.license));
    return !Object.values(notice?.works ?? {})
      .flat()
      .includes(name);
  });

  expect(unlistedNames).toEqual([]);
});
