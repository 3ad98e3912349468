import type { ReactElement } from 'react';
import type { ExportForm } from '../../export/exportForm';
import Banner from '../ui/Banner';

const SENSITIVE_FORMS = [
  { code: 'CW-L', details: 'suspect details' },
  { code: 'CW-M', details: 'patient details' },
  { code: 'CS-P', details: 'unreleased information' },
  { code: 'CS-S', details: 'responder injuries' },
];

interface Props {
  forms: ExportForm[];
}

export default function SensitiveDetailsBanner({ forms }: Props): ReactElement {
  const examples = SENSITIVE_FORMS.filter(({ code }) => forms.some(form => form.code === code))
    .map(({ code, details }) => `${details} (${code})`)
    .join(', ');
  return (
    <Banner
      tone="warning"
      icon="lock"
      title="Check who receives it"
      message={`It holds everything entered on these forms, which may include ${
        examples || 'suspect, medical or unreleased details'
      }.`}
    />
  );
}
