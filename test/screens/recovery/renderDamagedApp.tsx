import { render } from '@testing-library/react-native';
import App from '../../../App';
import { createSqliteScene } from '../../storage/support/damagedScene';
import { createFakeServices } from '../../support/fakeServices';
import { pressControl } from '../../support/renderApp';

/** Starts the app with all that `fillFirstPeriod` entered unreadable, and declines to recover. */
export async function renderDamagedApp(fillFirstPeriod) {
  const { scene, damageRecords } = await createSqliteScene();
  fillFirstPeriod(scene);
  await scene.startNextPeriod();
  await damageRecords(`period_id = '${scene.firstPeriodId}'`);
  const services = createFakeServices(scene.repository);
  render(<App services={services} />);
  await pressControl('Go back');
  return services;
}
