import type { ReactElement } from 'react';
import ActionMenu, { type MenuAction } from '../../../../components/ui/ActionMenu';
import type { RoundUnit } from '../../../../domain/rollCall/rounds';

interface Props {
  unit: RoundUnit;
  onCountChange: (countedCount: number | null) => void;
  onEdit: () => void;
  onClose: () => void;
}

/** A tap on an answered row opens this menu, so a stray tap cannot change the answer. */
export default function AnswerMenu({ unit, onCountChange, onEdit, onClose }: Props): ReactElement {
  const { name, status, expectedCount } = unit;
  const actions: MenuAction[] = [
    { label: 'Mark as not answered', icon: 'undo', onPress: () => onCountChange(null) },
    { label: 'Edit unit', icon: 'pencil', onPress: onEdit },
  ];
  if (status !== 'accounted' && expectedCount !== null) {
    actions.unshift({
      label: `All ${expectedCount} accounted for`,
      icon: 'check',
      onPress: () => onCountChange(expectedCount),
    });
  }
  return <ActionMenu title={name} actions={actions} onClose={onClose} />;
}
