import { screen } from '@testing-library/react-native';
import { ConfirmDialog, OverlayHost } from '../../../src/components/ui';
import { createIncidentFixture } from '../../support/incidentFixture';
import { pressControl, pressSystemBack, renderWithStore } from '../../support/renderApp';

async function startDeletion() {
  const fixture = await createIncidentFixture();
  const onClose = jest.fn();
  renderWithStore(
    <OverlayHost>
      <ConfirmDialog
        title="Delete OP 2?"
        message="This cannot be undone."
        confirmLabel="Delete"
        onConfirm={() => new Promise(() => {})}
        onClose={onClose}
      />
    </OverlayHost>,
    fixture,
  );
  await pressControl('Delete');
  return { services: fixture.services, onClose };
}

it('disables Cancel while the action runs', async () => {
  await startDeletion();

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

it('ignores Android Back while the action runs', async () => {
  const { services, onClose } = await startDeletion();

  await pressSystemBack(services);

  expect(onClose).not.toHaveBeenCalled();
});
