import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useAppDispatch } from '../../redux/hooks';
import { flushChanges } from '../../redux/periodContent/thunks';
import TopBar from '../ui/TopBar';
import PeriodLoadState from './PeriodLoadState';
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
      <TopBar title="Operational period" onBack={onBack} />
      <PeriodLoadState hasFailed={status === 'failed'} onRetry={retryLoad} />
    </>
  );
}
