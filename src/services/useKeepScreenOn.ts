import { useEffect } from 'react';
import { useServices } from './ServicesContext';

/** Keeps the screen on while the component is mounted and `isEnabled` is true. */
export function useKeepScreenOn(isEnabled: boolean): void {
  const services = useServices();
  useEffect(() => (isEnabled ? services.keepScreenOn() : undefined), [services, isEnabled]);
}
