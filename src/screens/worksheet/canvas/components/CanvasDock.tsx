import { useState, type ReactElement } from 'react';
import { isTextField } from '../../../../domain/fields/input';
import { getEditableFields } from '../../../../domain/fields/templateFields';
import type { TemplateField, WorksheetTemplate } from '../../../../domain/formModel/template';
import FieldCaption from '../../editing/components/FieldCaption';
import EditingBar from '../../editing/EditingBar';
import DockedInput from './DockedInput';
import SectionWarning from './SectionWarning';

interface Props {
  periodId: string;
  template: WorksheetTemplate;
  field: TemplateField;
  onEditField: (field: TemplateField) => void;
  onOpenSketch: (fieldId: string) => void;
  onClose: () => void;
}

interface DockedInputsProps extends Pick<Props, 'periodId' | 'template' | 'field'> {
  onSubmit: () => void;
}

/** Holds the focus state itself, so that a focus change does not render the editing bar. */
function DockedInputs({ periodId, template, field, onSubmit }: DockedInputsProps): ReactElement {
  // Each field gets its own input, so that text being composed cannot move to the next field.
  // Unmounting a focused input closes the keyboard, so it stays until its successor has focus.
  const [focusedField, setFocusedField] = useState(field);
  if (!isTextField(field) && focusedField !== field) {
    setFocusedField(field);
  }
  const inputFields = (focusedField === field ? [field] : [focusedField, field]).filter(
    isTextField,
  );

  return (
    <>
      {inputFields.map(inputField => (
        <DockedInput
          key={inputField.id}
          periodId={periodId}
          templateCode={template.code}
          field={inputField}
          isHidden={inputField !== field}
          onFocus={() => setFocusedField(inputField)}
          onSubmit={onSubmit}
        />
      ))}
    </>
  );
}

export default function CanvasDock(props: Props): ReactElement {
  const { periodId, template, field, onEditField, onClose } = props;
  const fields = getEditableFields(template);
  const fieldIndex = fields.indexOf(field);
  const previousField = fields[fieldIndex - 1];
  const nextField = fields[fieldIndex + 1];
  const editNextField = nextField && ((): void => onEditField(nextField));

  return (
    <EditingBar
      periodId={periodId}
      templateCode={template.code}
      field={field}
      onPrevious={previousField && (() => onEditField(previousField))}
      onNext={editNextField}
      onDone={onClose}
      onOpenSketch={props.onOpenSketch}
    >
      <FieldCaption
        periodId={periodId}
        template={template}
        field={field}
        fieldNumber={fieldIndex + 1}
        fieldCount={fields.length}
      />
      <DockedInputs
        periodId={periodId}
        template={template}
        field={field}
        onSubmit={editNextField ?? onClose}
      />
      <SectionWarning periodId={periodId} template={template} field={field} />
    </EditingBar>
  );
}
