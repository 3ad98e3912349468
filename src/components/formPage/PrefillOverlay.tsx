import type { ReactElement } from 'react';
import { getPrefillText } from '../../domain/fields/prefill';
import type { FormTemplate } from '../../domain/template';
import { useAppSelector } from '../../redux/hooks';
import { selectPeriod, selectPeriodIncident } from '../../redux/incidents/selectors';
import PageText from './PageText';

interface Props {
  template: FormTemplate;
  page: number;
  periodId: string;
}

export default function PrefillOverlay({ template, page, periodId }: Props): ReactElement | null {
  const period = useAppSelector(state => selectPeriod(state, periodId));
  const incident = useAppSelector(state => selectPeriodIncident(state, periodId));
  if (!period || !incident) {
    return null;
  }

  return (
    <>
      {template.fields.map(
        field =>
          field.page === page &&
          field.prefillKey && (
            <PageText
              key={field.id}
              text={getPrefillText(field.prefillKey, incident, period)}
              box={field}
            />
          ),
      )}
    </>
  );
}
