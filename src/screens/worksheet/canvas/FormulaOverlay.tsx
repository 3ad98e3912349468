import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { PageOutline } from '../../../components/formPage/PageMarks';
import PageText from '../../../components/formPage/PageText';
import { getDisplayText, getFormulaWarning } from '../../../domain/fields/displayText';
import { PAPER_COLORS } from '../../../domain/paper';
import { useAppSelector } from '../../../redux/hooks';
import { selectFieldValues } from '../../../redux/periodContent/selectors';
import type { FieldOverlayProps } from './fieldOverlayProps';

export default function FormulaOverlay({
  periodId,
  template,
  field,
}: FieldOverlayProps): ReactElement {
  const { text, hasWarning } = useAppSelector(state => {
    const values = selectFieldValues(state, periodId, template.code);
    return {
      text: getDisplayText(template, field, values),
      hasWarning: getFormulaWarning(template, field, values) !== null,
    };
  }, shallowEqual);
  const color = hasWarning ? PAPER_COLORS.warning : PAPER_COLORS.entry;

  return (
    <>
      {hasWarning && <PageOutline rect={field.cell} color={color} testID="page-warning" />}
      {text !== '' && <PageText text={text} box={field} color={color} />}
    </>
  );
}
