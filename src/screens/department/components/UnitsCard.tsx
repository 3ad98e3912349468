import { useState, type ReactElement } from 'react';
import DraftSheet from '../../../components/DraftSheet';
import Icon from '../../../components/icons/Icon';
import { AppText, Button, Card, TileGrid, Touchable } from '../../../components/ui';
import { UNKNOWN_TEXT } from '../../../domain/formulas/quantity';
import {
  addSavedUnits,
  findByName,
  removeSavedUnit,
  type SavedUnit,
} from '../../../domain/settings/department';
import { parseCount } from '../../../domain/text/counts';
import { collapseSpaces, getNameLengthError } from '../../../domain/text/names';
import { upsertById } from '../../../domain/utils/arrays';
import { useStoredDraft } from '../../../hooks/useStoredDraft';
import { radius, spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/useTheme';
import { useDepartment } from '../useDepartment';
import NameListInput from './NameListInput';

export default function UnitsCard(): ReactElement {
  const styles = useStyles();
  const { department, saveDepartment } = useDepartment();
  const [editedUnit, setEditedUnit] = useState<SavedUnit | null>(null);

  function addUnits(names: string[]): void {
    saveDepartment(
      addSavedUnits(
        department,
        names.map(name => ({ name, crewCount: null })),
      ),
    );
  }

  return (
    <Card title="Units">
      <NameListInput noun="units" onAdd={addUnits} />
      <AppText variant="caption" color="textSecondary">
        {department.units.length > 0
          ? 'Tap a unit to set its usual crew.'
          : 'Units that you add at an incident are saved here too.'}
      </AppText>
      {department.units.length > 0 && (
        <TileGrid columnCount={2}>
          {department.units.map(unit => (
            <Touchable
              key={unit.id}
              aria-label={`${unit.name}, crew ${unit.crewCount ?? 'unknown'}`}
              onPress={() => setEditedUnit(unit)}
              style={styles.tile}
            >
              <AppText variant="subheading" numberOfLines={2} style={styles.name}>
                {unit.name}
              </AppText>
              <Icon name="users" size={15} />
              <AppText variant="subheading">{unit.crewCount ?? UNKNOWN_TEXT}</AppText>
            </Touchable>
          ))}
        </TileGrid>
      )}
      {editedUnit && <SavedUnitSheet unit={editedUnit} onClose={() => setEditedUnit(null)} />}
    </Card>
  );
}

function SavedUnitSheet({ unit, onClose }: { unit: SavedUnit; onClose: () => void }): ReactElement {
  const { department, saveDepartment } = useDepartment();
  const draftKey = `department/unit/${unit.id}`;
  const initialDraft = { name: unit.name, crew: String(unit.crewCount ?? '') };
  const { clearDraft } = useStoredDraft(draftKey, initialDraft);

  function getNameError(name: string): string | undefined {
    const otherUnit = findByName(
      department.units.filter(({ id }) => id !== unit.id),
      name,
    );
    if (otherUnit) {
      return `${otherUnit.name} is already saved`;
    }
    return name.trim() ? getNameLengthError(name) : 'Enter the unit’s name';
  }

  function saveUnit({ name, crew }: typeof initialDraft): void {
    const savedUnit = {
      id: unit.id,
      name: collapseSpaces(name),
      crewCount: parseCount(crew) || null,
    };
    saveDepartment({ units: upsertById(department.units, savedUnit) });
  }

  function deleteUnit(): void {
    saveDepartment(removeSavedUnit(department, unit.id));
    clearDraft();
    onClose();
  }

  return (
    <DraftSheet
      title="Saved unit"
      subtitle="Changes nothing in an incident"
      draftKey={draftKey}
      initialDraft={initialDraft}
      fields={[
        { name: 'name', label: 'Unit' },
        {
          name: 'crew',
          label: 'Usual crew',
          keyboardType: 'number-pad',
          autoFocus: unit.crewCount === null,
        },
      ]}
      validateDraft={({ name, crew }) => ({
        name: getNameError(name),
        crew:
          crew.trim() && parseCount(crew) === null
            ? 'Enter a whole number, or leave it blank'
            : undefined,
      })}
      onSubmit={saveUnit}
      onClose={onClose}
    >
      <Button label="Remove unit" variant="dangerTinted" isCompact onPress={deleteUnit} />
    </DraftSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  name: { flex: 1, minWidth: 0 },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.neutralTint,
  },
}));
