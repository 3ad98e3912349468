export type Fault =
  'databaseWrite' | 'databaseRead' | 'fileWrite' | 'assetRead' | 'viewCapture' | 'share';

/** The phone failures that the stand-ins currently simulate. */
const activeFaults: Partial<Record<Fault, boolean>> = {};

export function setFault(fault: Fault, isActive: boolean): void {
  activeFaults[fault] = isActive;
}

export function throwIfFaultActive(fault: Fault): void {
  if (activeFaults[fault]) {
    throw new Error(`Simulated fault "${fault}"`);
  }
}
