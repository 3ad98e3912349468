import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceButton } from '../../../components/ChoiceGrid';
import DraftSheet from '../../../components/DraftSheet';
import Icon from '../../../components/icons/Icon';
import {
  AppText,
  Button,
  Card,
  Divider,
  ListRow,
  SectionLabel,
  TileGrid,
} from '../../../components/ui';
import type { UnitGroup } from '../../../domain/settings/department';
import { collapseSpaces, getNameLengthError } from '../../../domain/text/names';
import { upsertById } from '../../../domain/utils/arrays';
import { createId } from '../../../domain/utils/id';
import { useStoredDraft } from '../../../hooks/useStoredDraft';
import { useDepartment } from '../useDepartment';

type GroupDraft = Omit<UnitGroup, 'id'>;

const BLANK_DRAFT: GroupDraft = { name: '', unitIds: [] };

export default function GroupsCard(): ReactElement {
  const { groups, units } = useDepartment().department;
  const [editedGroup, setEditedGroup] = useState<UnitGroup | 'new' | null>(null);

  function listUnitNames({ unitIds }: UnitGroup): string {
    const names = units.filter(({ id }) => unitIds.includes(id)).map(({ name }) => name);
    return names.join(', ') || 'No units';
  }

  return (
    <Card title="Groups">
      {groups.length > 0 ? (
        <View>
          {groups.map((group, index) => (
            <Fragment key={group.id}>
              {index > 0 && <Divider />}
              <ListRow
                title={group.name}
                subtitle={listUnitNames(group)}
                trailing={<Icon name="chevronRight" size={18} color="textSecondary" />}
                onPress={() => setEditedGroup(group)}
              />
            </Fragment>
          ))}
        </View>
      ) : (
        <AppText variant="caption" color="textSecondary">
          A group of saved units, such as First alarm, goes on the Board in one step.
        </AppText>
      )}
      <Button
        label="New group"
        icon="plus"
        variant="tinted"
        isCompact
        isDisabled={units.length === 0}
        onPress={() => setEditedGroup('new')}
      />
      {editedGroup && (
        <GroupSheet
          group={editedGroup === 'new' ? undefined : editedGroup}
          onClose={() => setEditedGroup(null)}
        />
      )}
    </Card>
  );
}

interface SheetProps {
  /** Undefined for a new group. */
  group?: UnitGroup;
  onClose: () => void;
}

function GroupSheet({ group, onClose }: SheetProps): ReactElement {
  const { department, saveDepartment } = useDepartment();
  const draftKey = `department/group/${group?.id ?? 'new'}`;
  const initialDraft: GroupDraft = group ?? BLANK_DRAFT;
  const { draft, updateDraft, clearDraft } = useStoredDraft(draftKey, initialDraft);
  const { unitIds } = draft;

  function toggleUnit(unitId: string): void {
    updateDraft({
      unitIds: unitIds.includes(unitId)
        ? unitIds.filter(id => id !== unitId)
        : [...unitIds, unitId],
    });
  }

  function saveGroup({ name }: GroupDraft): void {
    const savedGroup = { id: group?.id ?? createId(), name: collapseSpaces(name), unitIds };
    saveDepartment({ groups: upsertById(department.groups, savedGroup) });
  }

  function deleteGroup(): void {
    saveDepartment({ groups: department.groups.filter(({ id }) => id !== group?.id) });
    clearDraft();
    onClose();
  }

  return (
    <DraftSheet
      title={group ? 'Edit group' : 'New group'}
      draftKey={draftKey}
      initialDraft={initialDraft}
      fields={[
        { name: 'name', label: 'Group name', autoFocus: !group, autoCapitalize: 'sentences' },
      ]}
      validateDraft={({ name }) => ({
        name: name.trim() ? getNameLengthError(name) : 'Enter the group’s name',
      })}
      onSubmit={saveGroup}
      onClose={onClose}
    >
      <SectionLabel hint={`${unitIds.length} selected`}>Units</SectionLabel>
      <TileGrid columnCount={3}>
        {department.units.map(({ id, name }) => (
          <ChoiceButton
            key={id}
            label={name}
            isSelected={unitIds.includes(id)}
            onPress={() => toggleUnit(id)}
          />
        ))}
      </TileGrid>
      {group && (
        <Button label="Remove group" variant="dangerTinted" isCompact onPress={deleteGroup} />
      )}
    </DraftSheet>
  );
}
