import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectPeriod } from '../../redux/incidents/selectors';
import { flushChanges } from '../../redux/records/editThunks';
import { MaydayButton } from '../status/StripButtons';
import { ErrorState, LoadingState, TopBar } from '../ui';
import { useOpenPeriod } from './useOpenPeriod';

interface Props {
  periodId: string;
  onBack: () => void;
  children: ReactNode;
}

/** Renders `children` while the period is in the store, and flushes when the screen is left. */
export default function PeriodLoader({ periodId, onBack, children }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { status, retryLoad } = useOpenPeriod(periodId);
  const incidentId = useAppSelector(state => selectPeriod(state, periodId)?.incidentId);

  useFocusEffect(
    useCallback(
      () => () => {
        dispatch(flushChanges());
      },
      [dispatch],
    ),
  );

  if (status === 'loaded') {
    return children;
  }
  if (status === 'deleted') {
    return null;
  }
  return (
    <>
      <TopBar title="Operational period" onBack={onBack}>
        {incidentId !== undefined && <MaydayButton incidentId={incidentId} />}
      </TopBar>
      <PeriodLoadState hasFailed={status === 'failed'} onRetry={retryLoad} />
    </>
  );
}

interface LoadStateProps {
  hasFailed: boolean;
  onRetry: () => void;
}

export function PeriodLoadState({ hasFailed, onRetry }: LoadStateProps): ReactElement {
  return hasFailed ? (
    <ErrorState
      title="Could not open this period"
      message="Its entries could not be read. Nothing was changed or deleted."
      onRetry={onRetry}
    />
  ) : (
    <LoadingState label="Loading the operational period" />
  );
}
