import { act, fireEvent, screen } from '@testing-library/react-native';
import FormPageViewer from '../../../../src/components/formPage/FormPageViewer';
import { PageCheckMark } from '../../../../src/components/formPage/PageMarks';
import PageSurface from '../../../../src/components/formPage/PageSurface';
import PageText from '../../../../src/components/formPage/PageText';
import { getEditableFields } from '../../../../src/domain/fields/templateFields';
import EditingBar from '../../../../src/screens/worksheet/editing/EditingBar';
import { getWorksheetTemplate } from '../../../../src/templates/catalog';
import { pressControl } from '../../../support/renderApp';
import { renderWorksheet, tapField } from '../renderWorksheet';

/** The rendered tree holds the `type` of a memoized component. */
const WATCHED_COMPONENTS = [
  FormPageViewer,
  PageSurface,
  EditingBar,
  PageText.type,
  PageCheckMark.type,
];

const filledValues = Object.fromEntries(
  getEditableFields(getWorksheetTemplate('CW-F'))
    .filter(({ page }) => page === 1)
    .map(({ id, type, order }) => [id, type === 'checkbox' || String(order)]),
);

/** Returns the field id, or else the name, of each watched element that the keystroke renders. */
async function getKeystrokeRenders(inputLabel, text) {
  const elements = WATCHED_COMPONENTS.flatMap(component =>
    screen.UNSAFE_root.findAllByType(component),
  );
  // Every render of a parent gives its child elements new props objects.
  const earlierProps = elements.map(({ props }) => props);

  await act(async () => fireEvent.changeText(screen.getByLabelText(inputLabel), text));

  return elements
    .filter(({ props }, index) => props !== earlierProps[index])
    .map(({ props, type }) => props.box?.id ?? type.name);
}

it('renders only the edited field on a keystroke', async () => {
  await renderWorksheet('CW-F', filledValues);
  await tapField('sizeUp.address');

  const renders = await getKeystrokeRenders('Address', '12');

  expect(renders).toEqual(['sizeUp.address']);
});

it('renders only a count and its total on a keystroke', async () => {
  await renderWorksheet('CW-F', filledValues);
  await tapField('assignments.3.crewCount');

  const renders = await getKeystrokeRenders('Assignment 3, Crew', '12');

  expect(renders).toEqual(['assignments.3.crewCount', 'assignments.personnelTotal']);
});

it('does not render the Done button on Next', async () => {
  await renderWorksheet('CW-F');
  await tapField('sizeUp.address');
  const earlierProps = screen.getByRole('button', { name: 'Done' }).props;

  await pressControl('Next');

  expect(screen.getByRole('button', { name: 'Done' }).props === earlierProps).toBe(true);
});
