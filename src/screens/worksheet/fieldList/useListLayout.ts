import { useMemo } from 'react';
import { useLayout } from '../../../hooks/useLayout';
import { useAppSelector } from '../../../redux/hooks';
import { selectPeriod, selectPeriodIncident } from '../../../redux/incidents/selectors';
import { createHeaderCard } from './model/headerCard';
import { createListCards, type ListStructure } from './model/listCards';
import { createListLayout, getCardFrame, type ListLayout } from './model/listLayout';

export function useListLayout(
  periodId: string,
  structure: ListStructure,
  listWidth: number,
): ListLayout {
  const { fontScale } = useLayout();
  const period = useAppSelector(state => selectPeriod(state, periodId));
  const incident = useAppSelector(state => selectPeriodIncident(state, periodId));
  const frame = useMemo(() => getCardFrame(listWidth, fontScale), [listWidth, fontScale]);
  const cards = useMemo(() => createListCards(structure), [structure]);

  return useMemo(() => {
    const headerCards = incident && period ? [createHeaderCard(incident, period)] : [];
    return createListLayout([...headerCards, ...cards], frame);
  }, [incident, period, cards, frame]);
}
