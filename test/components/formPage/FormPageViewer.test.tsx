import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { PixelRatio, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import FormPageViewer from '../../../src/components/formPage/FormPageViewer';
import { ScreenAppearanceProvider } from '../../../src/components/formPage/screenLifecycle';
import { DOCUMENT_RELEASE_DELAY_MS } from '../../../src/components/formPage/usePageDocuments';
import { setFieldValues } from '../../../src/redux/worksheets/thunks';
import { getErrorLines } from '../../../src/services/errorLog';
import { getWorksheetTemplate } from '../../../src/templates/catalog';
import { createIncidentFixture } from '../../support/incidentFixture';
import { pressControl, renderWithStore } from '../../support/renderApp';

const template = getWorksheetTemplate('CW-F');
const [firstPage, secondPage] = template.pageAssets;

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();

function ViewerScreen() {
  return (
    <ScreenAppearanceProvider>
      <FormPageViewer template={template} />
    </ScreenAppearanceProvider>
  );
}

async function mountViewer() {
  const fixture = await createIncidentFixture();
  const PdfPageView = jest.fn(props => <View testID="pdf" {...props} />);
  renderWithStore(
    <GestureHandlerRootView>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator>
          <Stack.Screen name="Viewer" component={ViewerScreen} />
          <Stack.Screen name="Other">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </GestureHandlerRootView>,
    { ...fixture, services: { ...fixture.services, PdfPageView } },
  );
  return { ...fixture, PdfPageView };
}

function waitForAppearance() {
  return act(() => jest.advanceTimersByTimeAsync(1500));
}

async function renderViewer() {
  const fixture = await mountViewer();
  await waitForAppearance();
  return fixture;
}

function getPdfProps() {
  return screen.queryAllByTestId('pdf').map(({ props }) => props);
}

function getMountedAssets() {
  return getPdfProps().map(({ assetPath }) => assetPath);
}

function finishLoading() {
  act(() => getPdfProps().forEach(({ onLoad }) => onLoad()));
}

function waitForRelease() {
  return act(() => jest.advanceTimersByTimeAsync(DOCUMENT_RELEASE_DELAY_MS));
}

it('mounts no PDF before the screen has appeared', async () => {
  await mountViewer();

  expect(getMountedAssets()).toEqual([]);
});

it('lays the page out at no more than 2,300 physical pixels wide', async () => {
  await renderViewer();

  expect(getPdfProps()[0].width * PixelRatio.get()).toBeLessThanOrEqual(2300);
});

it('renders the PDF view once through loading and zooming', async () => {
  const { PdfPageView } = await renderViewer();

  finishLoading();
  await pressControl('Zoom in');

  expect(PdfPageView).toHaveBeenCalledTimes(1);
});

it('keeps a page mounted for as long as it is loading', async () => {
  await renderViewer();

  await pressControl('Next page');
  await waitForRelease();

  expect(getMountedAssets()).toEqual([firstPage, secondPage]);
});

it('releases an earlier page once it is idle', async () => {
  await renderViewer();
  await pressControl('Next page');

  finishLoading();
  await waitForRelease();

  expect(getMountedAssets()).toEqual([secondPage]);
});

it('releases no page while a change is being written', async () => {
  const { services, store, periodId } = await renderViewer();
  await pressControl('Next page');
  finishLoading();

  services.repository.pauseWrites();
  store.dispatch(setFieldValues(periodId, 'CW-F', { 'sizeUp.address': '410 Dock Street' }));
  await waitForRelease();

  expect(getMountedAssets()).toEqual([firstPage, secondPage]);
});

it('mounts no second PDF view when the screen reappears', async () => {
  const { PdfPageView } = await renderViewer();
  finishLoading();

  act(() => navigationRef.navigate('Other'));
  act(() => navigationRef.goBack());
  await waitForAppearance();

  expect(PdfPageView).toHaveBeenCalledTimes(1);
});

it('explains a page that fails to load', async () => {
  await renderViewer();

  act(() => getPdfProps()[0].onError());

  expect(screen.getByText('Could not show this page')).toBeOnTheScreen();
});

it('logs the cause of a page that fails to load', async () => {
  await renderViewer();

  act(() => getPdfProps()[0].onError(new Error('ENOENT')));

  expect(getErrorLines().at(-1)).toContain('loadPage | Error | ENOENT');
});
