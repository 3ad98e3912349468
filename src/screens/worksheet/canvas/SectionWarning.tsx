import { useMemo, type ReactElement } from 'react';
import FieldMessage from '../../../components/ui/FieldMessage';
import { getFormulaWarning } from '../../../domain/fields/displayText';
import { useAppSelector } from '../../../redux/hooks';
import { selectFieldValues } from '../../../redux/periodContent/selectors';
import type { FieldOverlayProps } from './fieldOverlayProps';

/** The first formula warning in the field's row or section, whose box may be out of view. */
export default function SectionWarning(props: FieldOverlayProps): ReactElement | null {
  const { periodId, template, field } = props;
  const formulaFields = useMemo(
    () =>
      template.fields.filter(
        ({ formula, section, row }) =>
          formula && section === field.section && (!row?.tableId || row.id === field.row?.id),
      ),
    [template, field],
  );
  const warning = useAppSelector(state => {
    const values = selectFieldValues(state, periodId, template.code);
    return formulaFields.flatMap(formulaField => {
      const message = getFormulaWarning(template, formulaField, values);
      return message ? [`${formulaField.label}: ${message}`] : [];
    })[0];
  });
  return warning ? <FieldMessage message={warning} tone="warning" /> : null;
}
