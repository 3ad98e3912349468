import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVisibleSelector } from '../../../../components/formPage/KeepMountedView';
import { PageCheckMark, PageOutline } from '../../../../components/formPage/PageMarks';
import PageText from '../../../../components/formPage/PageText';
import { getDisplayText, getFieldWarning } from '../../../../domain/fields/displayText';
import { PAPER_COLORS } from '../../../../domain/formModel/paper';
import type { TemplateField, WorksheetCode } from '../../../../domain/formModel/template';
import { selectFieldValues, selectPeriodContext } from '../../../../redux/worksheets/selectors';
import { getWorksheetTemplate } from '../../../../templates/catalog';

interface Props {
  periodId: string;
  templateCode: WorksheetCode;
  fields: TemplateField[];
}

/** The text, totals and check marks of one row or section. A blank field mounts nothing. */
export default function ValuesOverlay({
  periodId,
  templateCode,
  fields,
}: Props): ReactElement | null {
  const template = getWorksheetTemplate(templateCode);
  const displayedValues = useVisibleSelector(state => {
    const values = selectFieldValues(state, periodId, templateCode);
    const period = selectPeriodContext(state, periodId);
    return fields.map(
      field => values[field.id] === true || getDisplayText(template, field, values, period),
    );
  });
  const warnedFields = useVisibleSelector(state => {
    const values = selectFieldValues(state, periodId, templateCode);
    const period = selectPeriodContext(state, periodId);
    return fields.filter(field => getFieldWarning(template, field, values, period));
  });
  return displayedValues && warnedFields ? (
    <PageValues fields={fields} displayedValues={displayedValues} warnedFields={warnedFields} />
  ) : null;
}

interface PageValuesProps {
  fields: TemplateField[];
  /** One for each of `fields`: its text, or `true` for a check mark. */
  displayedValues: (string | true)[];
  warnedFields: TemplateField[];
}

const PageValues = memo(function Values(props: PageValuesProps): ReactElement {
  const { fields, displayedValues, warnedFields } = props;

  function renderValue(field: TemplateField, index: number): ReactElement | null {
    const value = displayedValues[index];
    if (!value) {
      return null;
    }
    if (value === true) {
      return <PageCheckMark key={field.id} box={field} />;
    }
    const hasWarning = warnedFields.includes(field);
    const color = hasWarning ? PAPER_COLORS.warning : PAPER_COLORS.entry;
    return (
      <Fragment key={field.id}>
        {hasWarning && <PageOutline rect={field.cell} color={color} testID="page-warning" />}
        <PageText text={value} box={field} color={color} />
      </Fragment>
    );
  }

  // The view limits the layout that follows a keystroke to these fields.
  return <View style={StyleSheet.absoluteFill}>{fields.map(renderValue)}</View>;
});
