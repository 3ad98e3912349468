import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../../../../components/icons/Icon';
import { AppText, Button, Sheet, TextField } from '../../../../components/ui';
import { warnIfTooLong } from '../../../../components/warnIfTooLong';
import type { MissingUnit } from '../../../../domain/incident/incident';
import { getMissingHeadline } from '../../../../domain/rollCall/missingMembers';
import { accountForUnit } from '../../../../domain/rollCall/roundEdits';
import { useStoredDraft } from '../../../../hooks/useStoredDraft';
import { useAppDispatch } from '../../../../redux/hooks';
import { saveEdit } from '../../../../redux/records/editThunks';
import { commonStyles } from '../../../../theme/commonStyles';
import { radius, spacing } from '../../../../theme/metrics';
import { createThemedStyles } from '../../../../theme/useTheme';

const EMPTY_DRAFT = { note: '' };

interface Props {
  incidentId: string;
  periodId: string;
  units: readonly MissingUnit[];
}

export default function MissingUnitsCard({ units, ...ids }: Props): ReactElement | null {
  const styles = useStyles();
  const [foundUnit, setFoundUnit] = useState<MissingUnit | null>(null);
  if (units.length === 0) {
    return null;
  }
  return (
    <View style={styles.card}>
      {units.map(unit => (
        <View key={unit.unitId} style={styles.row}>
          <View accessible style={styles.unit}>
            <Icon name="alert" size={22} color="onFill" strokeWidth={2.2} />
            <View style={commonStyles.fill}>
              <AppText variant="heading" color="onFill">
                {unit.name}
              </AppText>
              <AppText variant="subheading" color="onFill">
                {[unit.missingCount ? getMissingHeadline([unit]) : 'Not answered', unit.location]
                  .filter(Boolean)
                  .join(' · ')}
              </AppText>
            </View>
          </View>
          <Button
            label="Accounted for"
            accessibleName={`Accounted for, ${unit.name}`}
            variant="inverse"
            isCompact
            onPress={() => setFoundUnit(unit)}
          />
        </View>
      ))}
      {foundUnit && (
        <AccountedForSheet {...ids} unit={foundUnit} onClose={() => setFoundUnit(null)} />
      )}
    </View>
  );
}

interface SheetProps extends Omit<Props, 'units'> {
  unit: MissingUnit;
  onClose: () => void;
}

function AccountedForSheet({ incidentId, periodId, unit, onClose }: SheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const draftKey = `${incidentId}/accountedFor/${unit.unitId}`;
  const { draft, clearDraft } = useStoredDraft(draftKey, EMPTY_DRAFT);

  function saveAccounting(): void {
    dispatch(saveEdit(periodId, edit => accountForUnit(edit, periodId, unit.unitId, draft)));
    clearDraft();
    onClose();
  }

  return (
    <Sheet
      title={unit.name}
      footer={<Button label="Accounted for" icon="check" onPress={saveAccounting} />}
      onClose={onClose}
    >
      <AppText color="textSecondary">
        Confirm that you know where the whole crew is. The time is recorded, and the round keeps its
        count.
      </AppText>
      <NoteField draftKey={draftKey} />
    </Sheet>
  );
}

function NoteField({ draftKey }: { draftKey: string }): ReactElement {
  const { draft, updateDraft } = useStoredDraft(draftKey, EMPTY_DRAFT);
  return (
    <TextField
      label="Note (optional)"
      placeholder="Found in rehab"
      value={draft.note}
      onChangeText={note => warnIfTooLong('A note', note) || updateDraft({ note })}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.dangerFill,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  unit: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexBasis: 160,
    gap: spacing.sm,
  },
}));
