import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { selectSettings } from '../../../src/redux/settings/slice';
import { useWorksheetViews } from '../../../src/screens/worksheet/useWorksheetViews';
import { createIncidentFixture } from '../../support/incidentFixture';

async function renderViews(targetFieldId?: string) {
  const { store, periodId } = await createIncidentFixture();
  const params = { periodId, templateCode: 'CW-F', targetFieldId } as const;
  const { result } = renderHook(() => useWorksheetViews(params), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  return { result, getSavedMode: () => selectSettings(store.getState()).worksheetMode };
}

it('saves the view that the user chooses', async () => {
  const { result, getSavedMode } = await renderViews();

  await act(async () => result.current.showView('fieldList'));

  expect(getSavedMode()).toBe('fieldList');
});

it('does not save the view that a search result in an added row opens', async () => {
  const { result, getSavedMode } = await renderViews('assignments.40.unit');

  expect([result.current.mode, getSavedMode()]).toEqual(['fieldList', 'form']);
});
