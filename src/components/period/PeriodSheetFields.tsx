import { useState, type ReactElement } from 'react';
import type { PeriodDraft } from '../../domain/incidentValidation';
import PeriodFields from './PeriodFields';

interface Props {
  initialDraft: PeriodDraft;
  overlapWarning?: string;
  onChange: (draft: PeriodDraft) => void;
}

/** Holds the draft inside the sheet: a value that came through the portal would move the caret. */
export default function PeriodSheetFields(props: Props): ReactElement {
  const { initialDraft, overlapWarning, onChange } = props;
  const [draft, setDraft] = useState(initialDraft);

  function changeDraft(nextDraft: PeriodDraft): void {
    setDraft(nextDraft);
    onChange(nextDraft);
  }

  return <PeriodFields draft={draft} overlapWarning={overlapWarning} onChange={changeDraft} />;
}
