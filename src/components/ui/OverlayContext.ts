import { createContext, type ReactNode } from 'react';

export interface OverlayRegistry {
  /** Adds an overlay on top, or updates the one with this `id` in its position. */
  setOverlay(id: string, content: ReactNode): void;
  removeOverlay(id: string): void;
}

export const OverlayContext = createContext<OverlayRegistry | null>(null);
