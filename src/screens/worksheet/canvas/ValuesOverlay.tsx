import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { PageCheckMark } from '../../../components/formPage/PageMarks';
import PageText from '../../../components/formPage/PageText';
import { getInputText } from '../../../domain/fields/input';
import type { TemplateField, WorksheetCode } from '../../../domain/template';
import { useAppSelector } from '../../../redux/hooks';
import { selectFieldValues } from '../../../redux/periodContent/selectors';

interface Props {
  periodId: string;
  templateCode: WorksheetCode;
  fields: TemplateField[];
}

/** The entered text and check marks of one row or section. A blank field mounts nothing. */
export default function ValuesOverlay({ periodId, templateCode, fields }: Props): ReactElement {
  const fieldValues = useAppSelector(state => {
    const values = selectFieldValues(state, periodId, templateCode);
    return fields.map(field => values[field.id]);
  }, shallowEqual);

  function renderValue(field: TemplateField, index: number): ReactElement | null {
    const value = fieldValues[index];
    if (value === true) {
      return <PageCheckMark key={field.id} box={field} />;
    }
    return value ? <PageText key={field.id} text={getInputText(field, value)} box={field} /> : null;
  }

  // The view limits the layout that follows a keystroke to these fields.
  return <View style={StyleSheet.absoluteFill}>{fields.map(renderValue)}</View>;
}
