import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { OverlayHost } from '../../../../src/components/ui';
import { selectFieldValues } from '../../../../src/redux/worksheets/selectors';
import { flushChanges } from '../../../../src/redux/records/editThunks';
import { setFieldValues } from '../../../../src/redux/worksheets/thunks';
import FieldList from '../../../../src/screens/worksheet/fieldList/FieldList';
import { createIncidentFixture } from '../../../support/incidentFixture';
import { renderWithStore } from '../../../support/renderApp';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

export function setWindowSize(size) {
  act(() => Dimensions.set({ window: { ...PHONE_WINDOW, ...size } }));
}

/** Opens the list on a phone, at the section and row of `fieldId`. */
export async function renderFieldList(templateCode, fieldId, values = {}, incidentFixture?) {
  setWindowSize(PHONE_WINDOW);
  const fixture = incidentFixture ?? (await createIncidentFixture());
  const { store, periodId } = fixture;
  store.dispatch(setFieldValues(periodId, templateCode, values));
  await store.dispatch(flushChanges());
  const callbacks = {
    onPositionChange: jest.fn(),
    onEditingChange: jest.fn(),
    onEditPeriod: jest.fn(),
    onOpenSketch: jest.fn(),
  };
  const target = fieldId && { fieldId, isHighlighted: false };
  renderWithStore(
    <NavigationContainer>
      <OverlayHost>
        <FieldList periodId={periodId} templateCode={templateCode} target={target} {...callbacks} />
      </OverlayHost>
    </NavigationContainer>,
    fixture,
  );
  await screen.findByTestId('field-list');
  const getValues = () => selectFieldValues(store.getState(), periodId, templateCode);
  return { ...fixture, ...callbacks, getValues };
}

export async function focusInput(name) {
  await act(async () => fireEvent(screen.getByLabelText(name), 'focus'));
}
