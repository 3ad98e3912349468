import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceButton } from '../../../components/ChoiceGrid';
import { Card, SectionLabel, TextField, TileGrid } from '../../../components/ui';
import { warnIfTooLong } from '../../../components/warnIfTooLong';
import { getBoardSections } from '../../../domain/board/boardSections';
import { hasValue } from '../../../domain/formModel/worksheet';
import { findMaydayUnit, setMaydayUnit, updateMayday } from '../../../domain/records/maydays';
import { readText } from '../../../domain/records/record';
import type { Unit } from '../../../domain/roster/units';
import { useLayout } from '../../../hooks/useLayout';
import { useAppDispatch } from '../../../redux/hooks';
import { flushChanges, saveEdit, saveKeystroke } from '../../../redux/records/editThunks';
import { sizes, spacing } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import type { MaydayProps } from '../useMaydayTimes';

interface UnitPickerProps extends MaydayProps {
  onChosen: () => void;
}

/** Lists the units on scene, working units first, above an input for any other unit. */
export function UnitPicker({ onChosen, ...props }: UnitPickerProps): ReactElement {
  const { incident, data, mayday } = props;
  const dispatch = useAppDispatch();
  const namedUnit = findMaydayUnit(data, mayday);
  const units = getBoardSections(data)
    .filter(({ area }) => area !== 'released')
    .flatMap(({ placements }) => placements.map(({ unit }) => unit));

  function saveUnit(unit: Unit): void {
    dispatch(saveEdit(incident.latestPeriod.id, edit => setMaydayUnit(edit, mayday.id, unit)));
  }

  function linkTypedUnit(): void {
    if (namedUnit && namedUnit.id !== mayday.values.unitId) {
      saveUnit(namedUnit);
    }
  }

  return (
    <Card style={styles.card}>
      {units.length > 0 && (
        <>
          <SectionLabel hint="Fills in its assignment">Who called?</SectionLabel>
          <TileGrid columnCount={3}>
            {units.map(unit => (
              <ChoiceButton
                key={unit.id}
                label={unit.name}
                variant="tinted"
                isSelected={unit === namedUnit}
                onPress={() => {
                  saveUnit(unit);
                  onChosen();
                }}
              />
            ))}
          </TileGrid>
        </>
      )}
      <MaydayInput
        target={props}
        valueKey="unit"
        label="Unit"
        autoCapitalize="words"
        onBlur={linkTypedUnit}
      />
    </Card>
  );
}

/** The rest of LUNAR: location, name, assignment and air, and the resources needed. */
export function DetailsCard(props: MaydayProps): ReactElement {
  const isStacked = useLayout().fontScale > MAX_BAR_FONT_SCALE;
  const rowStyle = isStacked ? styles.stack : styles.row;
  const getFlexStyle = (flex: number): { flex: number } | null => (isStacked ? null : { flex });
  return (
    <Card style={styles.card}>
      <View style={rowStyle}>
        <MaydayInput target={props} valueKey="location" label="Location" style={getFlexStyle(5)} />
        <MaydayInput
          target={props}
          valueKey="name"
          label="Name"
          autoCapitalize="words"
          style={getFlexStyle(4)}
        />
      </View>
      <View style={rowStyle}>
        <MaydayInput
          target={props}
          valueKey="assignment"
          label="Assignment"
          style={getFlexStyle(5)}
        />
        <MaydayInput
          target={props}
          valueKey="air"
          label="Air psi"
          keyboardType="numbers-and-punctuation"
          style={getFlexStyle(2)}
        />
      </View>
      <MaydayInput
        target={props}
        valueKey="problem"
        label="Problem and needs"
        multiline
        inputStyle={styles.problemInput}
      />
    </Card>
  );
}

interface InputProps extends Omit<ComponentProps<typeof TextField>, 'value' | 'onBlur'> {
  target: MaydayProps;
  valueKey: string;
  onBlur?: () => void;
}

/** Saves each keystroke to the Mayday's record. */
function MaydayInput({ target, valueKey, onBlur, ...fieldProps }: InputProps): ReactElement {
  const { incident, mayday } = target;
  const dispatch = useAppDispatch();
  // The store drops a value of only whitespace, which the input must still show.
  const [whitespace, setWhitespace] = useState('');

  function changeText(text: string): void {
    if (!warnIfTooLong('A field', text)) {
      setWhitespace(hasValue(text) ? '' : text);
      dispatch(
        saveKeystroke(incident.latestPeriod.id, `${mayday.id}.${valueKey}`, edit =>
          updateMayday(edit, mayday.id, { [valueKey]: text }),
        ),
      );
    }
  }

  return (
    <TextField
      {...fieldProps}
      autoCorrect={false}
      value={readText(mayday, valueKey) || whitespace}
      onChangeText={changeText}
      onBlur={() => {
        onBlur?.();
        dispatch(flushChanges());
      }}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  stack: { gap: spacing.sm },
  problemInput: { minHeight: sizes.touchTarget },
});
