import type { ReactElement } from 'react';
import { FieldMessage } from '../../../../components/ui';
import type { TemplateField, WorksheetTemplate } from '../../../../domain/formModel/template';
import { memoizeByIdentity } from '../../../../domain/utils/memoize';
import { useAppSelector } from '../../../../redux/hooks';
import { selectFieldWarning } from '../../../../redux/worksheets/selectors';

const getFormulaFields = memoizeByIdentity((template: WorksheetTemplate) =>
  template.fields.filter(field => field.formula),
);

interface Props {
  periodId: string;
  template: WorksheetTemplate;
  field: TemplateField;
}

/** The field's own warning, or the first of a total in its row or section, which may be hidden. */
export default function SectionWarning(props: Props): ReactElement | null {
  const { periodId, template, field } = props;
  const formulaFields = getFormulaFields(template).filter(
    ({ section, row }) => section === field.section && (!row?.tableId || row.id === field.row?.id),
  );
  const warning = useAppSelector(
    state =>
      selectFieldWarning(state, periodId, template, field) ??
      formulaFields.flatMap(formulaField => {
        const message = selectFieldWarning(state, periodId, template, formulaField);
        return message ? [`${formulaField.label}: ${message}`] : [];
      })[0],
  );
  return warning ? <FieldMessage message={warning} tone="warning" /> : null;
}
