import { Fragment, memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useVisibleSelector } from '../../../../components/formPage/KeepMountedView';
import { PageCheckMark, PageOutline } from '../../../../components/formPage/PageMarks';
import PageText from '../../../../components/formPage/PageText';
import { getDisplayText, getFieldWarning } from '../../../../domain/fields/displayText';
import { PAPER_COLORS } from '../../../../domain/formModel/paper';
import type { TemplateField, WorksheetCode } from '../../../../domain/formModel/template';
import { groupItems } from '../../../../domain/utils/arrays';
import { selectFieldValues, selectPeriodContext } from '../../../../redux/worksheets/selectors';
import { getWorksheetTemplate } from '../../../../templates/catalog';

interface Props {
  periodId: string;
  templateCode: WorksheetCode;
  fields: TemplateField[];
}

/** The text, totals and check marks of `fields`, grouped by row or else by section. */
export default function ValuesOverlay({ periodId, templateCode, fields }: Props): ReactNode {
  const worksheet = useVisibleSelector(state => ({
    values: selectFieldValues(state, periodId, templateCode),
    period: selectPeriodContext(state, periodId),
  }));

  // Hiding or showing the page re-renders this component with the same `worksheet`.
  return useMemo(() => {
    if (!worksheet) {
      return null;
    }
    const { values, period } = worksheet;
    const template = getWorksheetTemplate(templateCode);
    const groups = groupItems(fields, field => field.row?.id ?? field.section);
    return Array.from(groups, ([groupId, groupFields]) => (
      <PageValues
        key={groupId}
        fields={groupFields}
        displayedValues={groupFields.map(
          field => values[field.id] === true || getDisplayText(template, field, values, period),
        )}
        warnedFields={groupFields.filter(field => getFieldWarning(template, field, values, period))}
      />
    ));
  }, [worksheet, templateCode, fields]);
}

interface PageValuesProps {
  fields: TemplateField[];
  /** One for each of `fields`: its text, or `true` for a check mark. */
  displayedValues: (string | true)[];
  warnedFields: TemplateField[];
}

function areValuesEqual(previous: PageValuesProps, next: PageValuesProps): boolean {
  return (
    shallowEqual(previous.fields, next.fields) &&
    shallowEqual(previous.displayedValues, next.displayedValues) &&
    shallowEqual(previous.warnedFields, next.warnedFields)
  );
}

/** A blank field mounts nothing. */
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
}, areValuesEqual);
