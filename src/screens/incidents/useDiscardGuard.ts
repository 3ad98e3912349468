import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

interface DiscardPrompt {
  onDiscard: () => void;
  onClose: () => void;
}

/** Intercepts Close, Back and the back swipe. Returns the prompt while one awaits an answer. */
export function useDiscardGuard(hasChanges: boolean): DiscardPrompt | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && {
      onDiscard: () => navigation.dispatch(blockedAction),
      onClose: () => setBlockedAction(null),
    }
  );
}
