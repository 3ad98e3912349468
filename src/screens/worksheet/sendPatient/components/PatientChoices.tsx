import type { ReactElement } from 'react';
import { Button, TextField } from '../../../../components/ui';
import { hasValue } from '../../../../domain/formModel/worksheet';
import { triageColors } from '../../../../theme/colors';
import { useTheme } from '../../../../theme/useTheme';
import { CATEGORY_LABELS, PATIENT_CATEGORIES, type HospitalOption } from '../patientTransport';
import type { PatientDraft } from '../useSendPatient';
import { Option, OptionGrid } from './OptionGrid';

const OTHER_LABEL = 'Other…';

interface Props {
  draft: PatientDraft;
  onChange: (patch: Partial<PatientDraft>) => void;
}

export function CategoryChoices({ draft, onChange }: Props): ReactElement {
  return (
    <OptionGrid label="Category">
      {PATIENT_CATEGORIES.map(category => (
        <Option
          key={category}
          label={CATEGORY_LABELS[category]}
          columnCount={4}
          colors={triageColors[category]}
          isSelected={category === draft.category}
          onPress={() => onChange({ category })}
        />
      ))}
    </OptionGrid>
  );
}

export function UnitChoices({ draft, names, onChange }: Props & { names: string[] }): ReactElement {
  const selectedName = draft.isUnitTyped ? null : draft.unit;
  return (
    <>
      <OptionGrid label="Unit">
        {names.map(name => (
          <Option
            key={name}
            label={name}
            columnCount={3}
            isSelected={name === selectedName}
            onPress={() => onChange({ unit: name, isUnitTyped: false })}
          />
        ))}
        <Option
          label={OTHER_LABEL}
          accessibleName={`${OTHER_LABEL}, unit`}
          columnCount={3}
          isSelected={draft.isUnitTyped}
          onPress={() => onChange({ unit: draft.isUnitTyped ? draft.unit : '', isUnitTyped: true })}
        />
      </OptionGrid>
      {draft.isUnitTyped && (
        <TextField
          {...nameInputProps}
          label="Unit name"
          value={draft.unit}
          onChangeText={unit => onChange({ unit })}
        />
      )}
    </>
  );
}

interface HospitalProps extends Props {
  hospitals: HospitalOption[];
  error: string | undefined;
  onSend: (destination: string) => void;
}

export function HospitalChoices({
  draft,
  hospitals,
  error,
  onChange,
  onSend,
}: HospitalProps): ReactElement {
  const { colors } = useTheme();
  const { typedDestination } = draft;
  const openColors = { fill: colors.accentTint, text: colors.accent };
  const fullColors = { fill: colors.dangerTint, text: colors.danger };
  return (
    <>
      <OptionGrid label="Send to" hint="Saves with the time" error={error}>
        {hospitals.map(({ name, bedsText, isFull }) => (
          <Option
            key={name}
            label={name}
            caption={bedsText}
            accessibleName={`${name}, ${bedsText}`}
            columnCount={2}
            colors={isFull ? fullColors : openColors}
            onPress={() => onSend(name)}
          />
        ))}
        <Option
          label={OTHER_LABEL}
          accessibleName={`${OTHER_LABEL}, hospital`}
          columnCount={2}
          isSelected={typedDestination !== null}
          onPress={() => onChange({ typedDestination: typedDestination ?? '' })}
        />
      </OptionGrid>
      {typedDestination !== null && (
        <TextField
          {...nameInputProps}
          label="Hospital name"
          value={typedDestination}
          onChangeText={text => onChange({ typedDestination: text })}
          trailing={
            <Button
              label="Send"
              isCompact
              isDisabled={!hasValue(typedDestination)}
              onPress={() => onSend(typedDestination)}
            />
          }
        />
      )}
    </>
  );
}

const nameInputProps = {
  autoFocus: true,
  autoCapitalize: 'words',
  autoCorrect: false,
  returnKeyType: 'done',
} as const;
