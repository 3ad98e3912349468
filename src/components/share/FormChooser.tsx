import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OperationalPeriod } from '../../domain/incident/incident';
import {
  FULL_SELECTION,
  isFormSelected,
  toggleForm,
  togglePeriod,
  type FormSelection,
  type SelectableForm,
} from '../../export/formSelection';
import { spacing } from '../../theme/metrics';
import { AppText, Card, Chip, SectionLabel, Touchable } from '../ui';
import CheckboxRow from '../CheckboxRow';
import { getFormChoices } from './formChoices';

interface Props {
  /** Absent when the export always covers every period. */
  periods?: OperationalPeriod[];
  /** Every selectable form, including those that `selection` excludes. */
  forms: SelectableForm[];
  selection: FormSelection;
  onChange: (selection: FormSelection) => void;
  /** Further ChoiceRows, after those of the forms. */
  children?: ReactNode;
}

/** Chooses the periods and forms of an export. No choice changes the size of a row. */
export default function FormChooser(props: Props): ReactElement {
  const { periods = [], forms, selection, onChange, children } = props;
  const { excludedPeriodIds, excludedCodes } = selection;
  const choices = getFormChoices(forms);
  const isAllSelected = excludedPeriodIds.length === 0 && excludedCodes.length === 0;

  function toggleAll(): void {
    const allCodes = choices.map(choice => choice.code);
    onChange(isAllSelected ? { ...selection, excludedCodes: allCodes } : FULL_SELECTION);
  }

  return (
    <View>
      {periods.length > 1 && (
        <View style={styles.periodSection}>
          <SectionLabel>Periods</SectionLabel>
          <View role="group" aria-label="Periods" style={styles.periods}>
            {periods.map(period => (
              <Chip
                key={period.id}
                label={`OP ${period.index}`}
                isCheckbox
                isOnCard
                isSelected={!excludedPeriodIds.includes(period.id)}
                onPress={() => onChange(togglePeriod(selection, period.id))}
              />
            ))}
          </View>
        </View>
      )}
      <View style={styles.formsHeader}>
        <SectionLabel>Forms</SectionLabel>
        <Touchable onPress={toggleAll} style={styles.selectAll}>
          <AppText color="accent">{isAllSelected ? 'Select none' : 'Select all'}</AppText>
        </Touchable>
      </View>
      <Card style={styles.card}>
        {choices.map(({ code, title, subtitle, warning, periodIds }, index) => (
          <CheckboxRow
            key={code}
            title={title}
            subtitle={subtitle}
            warning={warning}
            hasDivider={index > 0}
            isChecked={periodIds.some(periodId => isFormSelected(selection, periodId, code))}
            isDisabled={periodIds.every(periodId => excludedPeriodIds.includes(periodId))}
            onPress={() => onChange(toggleForm(selection, code))}
          />
        ))}
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  periodSection: { gap: spacing.xs, paddingTop: spacing.md },
  periods: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  formsHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  selectAll: { justifyContent: 'center', paddingHorizontal: spacing.xs },
  card: { gap: 0, paddingVertical: 0 },
});
