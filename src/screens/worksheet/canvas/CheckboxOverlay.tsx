import type { ReactElement } from 'react';
import PageCheckMark from '../../../components/formPage/PageCheckMark';
import { useCheckbox } from '../editing/useCheckbox';
import type { FieldOverlayProps } from './fieldOverlayProps';

export default function CheckboxOverlay(props: FieldOverlayProps): ReactElement | null {
  const { isChecked } = useCheckbox(props.periodId, props.template.code, props.field);
  return isChecked ? <PageCheckMark box={props.field} /> : null;
}
