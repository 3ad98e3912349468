import type { ReactElement, ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectPeriod, selectPeriodIncident } from '../../redux/incidents/selectors';
import TopBar from '../ui/TopBar';
import SaveStatusLine from './SaveStatusLine';

interface Props {
  periodId: string;
  title: string;
  onBack: () => void;
  /** Trailing icon buttons. */
  children?: ReactNode;
}

export default function FormTopBar({ periodId, title, onBack, children }: Props): ReactElement {
  const period = useAppSelector(state => selectPeriod(state, periodId));
  const incident = useAppSelector(state => selectPeriodIncident(state, periodId));
  const subtitle = period && incident && (
    <SaveStatusLine context={incident.name} periodIndex={period.index} />
  );
  return (
    <TopBar title={title} subtitle={subtitle} onBack={onBack}>
      {children}
    </TopBar>
  );
}
