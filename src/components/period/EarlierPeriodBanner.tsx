import type { ReactElement } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectLatestPeriod, selectPeriod } from '../../redux/incidents/selectors';
import ScreenBanner from '../ui/ScreenBanner';
import { useSwitchPeriod } from './useSwitchPeriod';

interface Props {
  periodId: string;
  /** Called once the latest period has become current. */
  onOpenLatest?: (latestPeriodId: string) => void;
}

export default function EarlierPeriodBanner(props: Props): ReactElement | null {
  const { periodId, onOpenLatest } = props;
  const latestPeriod = useAppSelector(state => {
    const period = selectPeriod(state, periodId);
    return period && selectLatestPeriod(state, period.incidentId);
  });
  const switchToPeriod = useSwitchPeriod(onOpenLatest);

  if (!latestPeriod || latestPeriod.id === periodId) {
    return null;
  }
  return (
    <ScreenBanner
      tone="warning"
      icon="clock"
      title="Earlier period"
      action={{
        label: `Go to OP ${latestPeriod.index}`,
        onPress: () => switchToPeriod(latestPeriod),
      }}
    />
  );
}
