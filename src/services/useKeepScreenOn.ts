import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from './ServicesContext';

/** Keeps the display on while the component's screen has the focus and `isEnabled` is true. */
export function useKeepScreenOn(isEnabled = true): void {
  const services = useServices();
  useFocusEffect(
    useCallback(() => (isEnabled ? services.keepScreenOn() : undefined), [services, isEnabled]),
  );
}
