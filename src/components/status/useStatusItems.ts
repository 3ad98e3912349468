import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useSyncExternalStore } from 'react';
import type { StatusItem } from '../../domain/status/statusItems';
import { subscribeToTicks } from '../../hooks/useNow';
import { useAppStore } from '../../redux/hooks';
import { selectStatusItems } from '../../redux/status/alarms';
import { useServices } from '../../services/ServicesContext';

/** A PAR falls due at any second of a minute. */
export const STATUS_TICK_MS = 1000;

export type StatusFilter = (item: StatusItem) => boolean;

/** Reads the items at each tick and store change, unless another screen covers this one. */
function useStatusSnapshot<Snapshot>(
  incidentId: string,
  getSnapshot: (items: StatusItem[]) => Snapshot,
  isEnabled = true,
): Snapshot {
  const store = useAppStore();
  const { systemEvents } = useServices();
  const isActive = useIsFocused() && isEnabled;
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = isActive
        ? [store.subscribe(onChange), subscribeToTicks(systemEvents, STATUS_TICK_MS, onChange)]
        : [];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    [store, systemEvents, isActive],
  );
  return useSyncExternalStore(subscribe, () =>
    getSnapshot(selectStatusItems(store.getState(), incidentId, Date.now())),
  );
}

function isSameItem(first: StatusItem, second: StatusItem): boolean {
  return (
    first.title === second.title &&
    first.detail === second.detail &&
    first.record === second.record &&
    first.deadline?.id === second.deadline?.id
  );
}

/** Returns the incident's status, most urgent first. A tick that changes no text renders nothing. */
export function useStatusItems(incidentId: string): StatusItem[] {
  const itemsRef = useRef<StatusItem[]>([]);
  return useStatusSnapshot(incidentId, items => {
    const previousItems = itemsRef.current;
    const isUnchanged =
      items.length === previousItems.length &&
      items.every((item, index) => isSameItem(item, previousItems[index]!));
    itemsRef.current = isUnchanged ? previousItems : items;
    return itemsRef.current;
  });
}

/** Re-renders its component only when the result changes. */
export function useHasStatusItem(incidentId: string, filter: StatusFilter | undefined): boolean {
  const hasFilter = filter !== undefined;
  return useStatusSnapshot(incidentId, items => hasFilter && items.some(filter), hasFilter);
}
