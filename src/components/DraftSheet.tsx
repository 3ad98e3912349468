import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { hasErrors, type DraftErrors } from '../domain/incident/validation';
import { useStoredDraft } from '../hooks/useStoredDraft';
import { Button, DiscardDialog, Sheet, TextField } from './ui';

type InputProps = Omit<ComponentProps<typeof TextField>, 'value' | 'onChangeText'>;

interface DraftSource<Draft> {
  draftKey: string;
  initialDraft: Draft;
}

interface DraftField<Draft> extends InputProps {
  /** The key of a text value of the draft. */
  name: keyof Draft & string;
}

/** Reads the draft itself, because props reach a sheet's content one commit late. */
export function DraftTextField<Draft extends object>(
  props: DraftSource<Draft> & DraftField<Draft>,
): ReactElement {
  const { draftKey, initialDraft, name, ...inputProps } = props;
  const { draft, updateDraft } = useStoredDraft(draftKey, initialDraft);
  return (
    <TextField
      autoCapitalize="words"
      autoCorrect={false}
      {...inputProps}
      value={String(draft[name])}
      onChangeText={text => updateDraft({ [name]: text } as Partial<Draft>)}
    />
  );
}

interface Props<Draft> extends DraftSource<Draft> {
  title: string;
  subtitle?: string;
  fields: DraftField<Draft>[];
  submitLabel?: string;
  validateDraft: (draft: Draft) => DraftErrors<Draft>;
  /** Called with a valid draft, after which the sheet closes. */
  onSubmit: (draft: Draft) => void;
  onClose: () => void;
  /** Shown beneath the fields. */
  children?: ReactNode;
}

/** A short form in a sheet. Its draft persists across restarts; discarding it needs confirmation. */
export default function DraftSheet<Draft extends object>(props: Props<Draft>): ReactElement {
  const { title, subtitle, draftKey, initialDraft, fields, submitLabel = 'Save' } = props;
  const { validateDraft, onSubmit, onClose, children } = props;
  const { draft, hasStoredDraft, clearDraft } = useStoredDraft(draftKey, initialDraft);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const errors = validateDraft(draft);

  function closeSheet(): void {
    clearDraft();
    onClose();
  }

  function submitDraft(): void {
    if (hasErrors(errors)) {
      setAreErrorsShown(true);
    } else {
      onSubmit(draft);
      closeSheet();
    }
  }

  return (
    <>
      <Sheet
        title={title}
        subtitle={subtitle}
        footer={<Button label={submitLabel} onPress={submitDraft} />}
        onClose={hasStoredDraft ? () => setIsDiscarding(true) : closeSheet}
      >
        {fields.map(field => (
          <DraftTextField
            key={field.name}
            {...field}
            draftKey={draftKey}
            initialDraft={initialDraft}
            error={areErrorsShown ? errors[field.name] : undefined}
            returnKeyType="done"
            onSubmitEditing={submitDraft}
          />
        ))}
        {children}
      </Sheet>
      {isDiscarding && (
        <DiscardDialog onDiscard={closeSheet} onClose={() => setIsDiscarding(false)} />
      )}
    </>
  );
}
