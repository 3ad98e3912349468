import type { ComponentProps, ReactElement } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectPeriod } from '../../redux/incidents/selectors';
import StatusStrip from '../status/StatusStrip';
import EarlierPeriodBanner from './EarlierPeriodBanner';

export default function PeriodBanners(
  props: ComponentProps<typeof EarlierPeriodBanner>,
): ReactElement {
  const incidentId = useAppSelector(state => selectPeriod(state, props.periodId)?.incidentId ?? '');
  return (
    <>
      <StatusStrip incidentId={incidentId} />
      <EarlierPeriodBanner {...props} />
    </>
  );
}
