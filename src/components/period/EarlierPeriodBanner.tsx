import type { ReactElement } from 'react';
import { useLayout } from '../../hooks/useLayout';
import { useAppSelector } from '../../redux/hooks';
import { selectLatestPeriod, selectPeriod } from '../../redux/incidents/selectors';
import { ScreenBanner } from '../ui';
import { useSwitchPeriod } from './useSwitchPeriod';

interface Props {
  periodId: string;
  /** Called once the latest period has become current. */
  onOpenLatest?: (latestPeriodId: string) => void;
}

export default function EarlierPeriodBanner(props: Props): ReactElement | null {
  const { periodId, onOpenLatest } = props;
  const { isLandscape } = useLayout();
  const period = useAppSelector(state => selectPeriod(state, periodId));
  const latestPeriod = useAppSelector(
    state => period && selectLatestPeriod(state, period.incidentId),
  );
  const switchToPeriod = useSwitchPeriod(onOpenLatest);

  if (!latestPeriod || latestPeriod.id === periodId) {
    return null;
  }
  return (
    <ScreenBanner
      tone="warning"
      icon="clock"
      // In landscape the Form view hides the top bar that names the period.
      title={isLandscape ? `Earlier period · OP ${period?.index}` : 'Earlier period'}
      action={{
        label: `Go to OP ${latestPeriod.index}`,
        onPress: () => switchToPeriod(latestPeriod),
      }}
    />
  );
}
